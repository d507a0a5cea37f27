import { useMemo } from 'react';
import { checksDue, type ChecksDue } from '../../domain/checks/checksDue';
import { useToday } from '../../services/Clock';
import { useCatalog, useItemsInUse } from '../../storage/InventoryProvider';

/** At every place: a filter must not hide a danger. */
export function useChecksDue(): ChecksDue {
  const items = useItemsInUse();
  const catalog = useCatalog();
  const today = useToday();
  return useMemo(
    () =>
      checksDue(
        items.map(({ item }) => item),
        catalog,
        today,
      ),
    [items, catalog, today],
  );
}
