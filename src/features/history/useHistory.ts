import { useMemo } from 'react';
import { isAt } from '../../domain/item/places';
import { historyOf, type ReplacedItem } from '../../domain/plan/history';
import { useItems } from '../../storage/InventoryProvider';
import { useChosenPlace } from '../filter/FilterProvider';

/** The replaced items at the chosen place. */
export function useHistory(): ReplacedItem[] {
  const items = useItems();
  const place = useChosenPlace();
  return useMemo(() => historyOf(items).filter(isAt(place)), [items, place]);
}
