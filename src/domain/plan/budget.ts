import { MAX_YEARS_AHEAD } from '../item/limits';
import type { Timed } from '../timing/timing';
import { yearsBetween } from '../years';
import { amountOf, totalOf } from './amount';
import { nextReplacement } from './nextReplacement';
import { monthlyPayments, type Payments } from './payments';

const YEARS_SHOWN = 10;

export interface BudgetYear {
  year: number;
  totalYen: number;
  /** Everything that falls due in this year, with an amount or without. */
  items: Timed[];
}

export interface Budget extends Payments {
  /** This year and the nine after it, or as many as reach every item's next replacement. */
  years: BudgetYear[];
  undated: Timed[];
  undatedYen: number;
  withoutAmount: Timed[];
}

export function planBudget(timedItems: readonly Timed[], savedYen: number, now: Date): Budget {
  const thisYear = now.getFullYear();
  const years = budgetYears(timedItems, thisYear, lastYearShown(timedItems, thisYear));
  const undated = timedItems.filter(isUndated);
  const undatedYen = totalOf(undated);
  return {
    years,
    undated,
    undatedYen,
    withoutAmount: timedItems.filter(({ item }) => amountOf(item) === null),
    ...monthlyPayments(years, undatedYen, savedYen, now),
  };
}

/** Gives what the payments would be if one item were planned for a year, or for none. */
export function whatIfPlanned(
  timed: Timed,
  timedItems: readonly Timed[],
  savedYen: number,
  now: Date,
) {
  const thisYear = now.getFullYear();
  // The others are added up once, as far ahead as any choice can reach.
  const others = timedItems.filter(({ item }) => item.id !== timed.item.id);
  const theirLastYear = lastYearShown(others, thisYear);
  const theirYears = budgetYears(
    others,
    thisYear,
    Math.max(theirLastYear, thisYear + MAX_YEARS_AHEAD),
  );
  const theirUndatedYen = totalOf(others.filter(isUndated));

  return (plannedYear: number | null): Payments => {
    const own = [
      { ...timed, next: nextReplacement({ ...timed.item, plannedYear }, timed.use, thisYear) },
    ];
    const lastYear = Math.max(theirLastYear, lastYearShown(own, thisYear));
    const years = budgetYears(own, thisYear, lastYear).map(({ year, totalYen }, index) => ({
      year,
      totalYen: totalYen + (theirYears[index]?.totalYen ?? 0),
    }));
    return monthlyPayments(years, theirUndatedYen + totalOf(own.filter(isUndated)), savedYen, now);
  };
}

export const dueIn = (year: number, timedItems: readonly Timed[]) =>
  timedItems.filter(({ next }) => next?.year === year);

export const isUndated = ({ next }: Timed) => next === null;

function lastYearShown(timedItems: readonly Timed[], thisYear: number): number {
  return timedItems.reduce(
    (last, { next }) => Math.max(last, next?.year ?? last),
    thisYear + YEARS_SHOWN - 1,
  );
}

function budgetYears(
  timedItems: readonly Timed[],
  thisYear: number,
  lastYear: number,
): BudgetYear[] {
  const itemsByYear = new Map<number, Timed[]>(
    yearsBetween(thisYear, lastYear).map((year) => [year, []]),
  );
  for (const timed of timedItems) {
    for (const year of replacementYears(timed, lastYear)) itemsByYear.get(year)?.push(timed);
  }
  return [...itemsByYear].map(([year, items]) => ({ year, items, totalYen: totalOf(items) }));
}

/** An item with a use bar comes again every so many of that bar's years. Others come once. */
function replacementYears({ next, use }: Timed, lastYear: number): number[] {
  if (next === null) return [];
  if (use === null) return [next.year];

  // Whole tenths, so that adding leaves no floating-point tail.
  const step = Math.round(use.figure.years * 10);
  const years = [];
  for (let tenths = Math.round(next.time * 10); tenths < (lastYear + 1) * 10; tenths += step) {
    years.push(Math.floor(tenths / 10));
  }
  return years;
}
