import type { Timed } from '../timing/timing';
import { yearsBetween } from '../years';

const BUDGET_YEARS = 10;

export interface BudgetYear {
  year: number;
  totalYen: number;
  /** Everything that falls due in this year, with a budget or without. */
  items: Timed[];
}

export interface Budget {
  /** This year and the nine after it. */
  years: BudgetYear[];
  thisYearYen: number;
  /** A steady rate over each item's whole life. It does not catch up on what is already due. */
  monthlyYen: number;
  /** Items without a budget or without a bar. */
  leftOut: Timed[];
}

export function planBudget(items: readonly Timed[], currentYear: number): Budget {
  const years = yearsBetween(currentYear, currentYear + BUDGET_YEARS - 1).map(
    (year): BudgetYear => ({ year, totalYen: 0, items: [] }),
  );
  const leftOut: Timed[] = [];
  let yearlyYen = 0;

  for (const timed of items) {
    const { planning } = timed;
    const { budgetYen } = timed.item;

    if (planning === null || budgetYen === null) leftOut.push(timed);
    else yearlyYen += budgetYen / planning.figure.years;

    const due = planning && years[Math.max(0, planning.endYear - currentYear)];
    if (due) {
      due.items.push(timed);
      due.totalYen += budgetYen ?? 0;
    }
  }

  return {
    years,
    thisYearYen: years[0]?.totalYen ?? 0,
    monthlyYen: Math.round(yearlyYen / 12),
    leftOut,
  };
}
