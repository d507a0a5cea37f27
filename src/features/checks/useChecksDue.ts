import { useMemo } from 'react';
import { checksDue, type ChecksDue } from '../../domain/checks/checksDue';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item/item';
import { isAt } from '../../domain/item/places';
import { useToday } from '../../services/Clock';
import { useCatalog, useItemsInUse } from '../../storage/InventoryProvider';
import { useChosenPlace } from '../filter/FilterProvider';

/** At the chosen place, with a count of those elsewhere: a filter must not hide a danger. */
export function useChecksDue(): ChecksDue & { countElsewhere: number } {
  const timed = useItemsInUse();
  const place = useChosenPlace();
  const catalog = useCatalog();
  const today = useToday();

  return useMemo(() => {
    const byIsHere = groupBy(
      timed.map(({ item }) => item),
      isAt(place),
    );
    const dueAmong = (items: Item[] = []) => checksDue(items, catalog, today);
    return { ...dueAmong(byIsHere.get(true)), countElsewhere: dueAmong(byIsHere.get(false)).count };
  }, [timed, place, catalog, today]);
}
