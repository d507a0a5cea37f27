import { dayOf, daysAfter, type Day } from '../days';

const FEWEST_ITEMS = 5;
const DAYS_OF_GRACE = 30;

/** Whether to suggest a backup, given since when changes have been waiting for one. */
export function isBackupDue(itemCount: number, waitingSince: string | null, today: Day): boolean {
  if (itemCount < FEWEST_ITEMS || waitingSince === null) return false;
  return daysAfter(dayOf(new Date(waitingSince)), DAYS_OF_GRACE) <= today;
}
