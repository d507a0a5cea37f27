import { useMemo } from 'react';
import { noonOf } from '../../domain/days';
import { planBudget } from '../../domain/plan/budget';
import { savingFor } from '../../domain/plan/savings';
import { useToday } from '../../services/Clock';
import { useSavings } from '../../storage/InventoryProvider';
import { useChosenPlace, useItemsAtPlace } from '../filter/FilterProvider';

/** The items at the chosen place, what is saved for it, and their budget. */
export function usePlan() {
  const items = useItemsAtPlace();
  const place = useChosenPlace();
  const today = useToday();
  const saving = savingFor(useSavings(), place);
  const budget = useMemo(
    () => planBudget(items, saving?.yen ?? 0, noonOf(today)),
    [items, saving, today],
  );
  return { items, place, saving, budget };
}
