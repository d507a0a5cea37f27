import { useMemo } from 'react';
import { planBudget } from '../../domain/plan/budget';
import { atPlace } from '../../domain/search/filters';
import { useCurrentYear, useItemsInUse } from '../../storage/InventoryProvider';
import { usePlaceFilter } from '../item/PlaceFilter';

/** The items at the chosen place, soonest first, and their budget. */
export function usePlan() {
  const itemsInUse = useItemsInUse();
  const { place } = usePlaceFilter();
  const currentYear = useCurrentYear();

  return useMemo(() => {
    const items = atPlace(itemsInUse, place);
    return { items, budget: planBudget(items, currentYear) };
  }, [itemsInUse, place, currentYear]);
}
