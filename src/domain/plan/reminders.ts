import { turningYears } from '../timing/bar';
import type { Timed } from '../timing/timing';
import { yearsBetween } from '../years';

const REMINDER_YEARS = 10;

interface Reminder {
  date: Date;
  itemCount: number;
}

// Mid-morning on 5 January, local time: just after the New Year holidays.
const reminderDate = (year: number) => new Date(year, 0, 5, 10);

/** One reminder for each of the next ten Januaries in which a bar turns Consider soon or Past. */
export function planReminders(items: readonly Timed[], now: Date): Reminder[] {
  const itemCounts = new Map<number, number>();
  for (const { use, parts } of items) {
    const years = new Set([
      ...(use ? turningYears(use) : []),
      ...(parts ? turningYears(parts) : []),
    ]);
    for (const year of years) itemCounts.set(year, (itemCounts.get(year) ?? 0) + 1);
  }

  const thisYear = now.getFullYear();
  const firstYear = reminderDate(thisYear) > now ? thisYear : thisYear + 1;
  return yearsBetween(firstYear, firstYear + REMINDER_YEARS - 1)
    .map((year) => ({ date: reminderDate(year), itemCount: itemCounts.get(year) ?? 0 }))
    .filter(({ itemCount }) => itemCount > 0);
}
