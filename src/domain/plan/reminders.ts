import { nextRefrigerantCheck } from '../checks/refrigerant';
import { dayOf, daysAfter, type Day } from '../days';
import { groupBy } from '../groupBy';
import { turningYears } from '../timing/bar';
import type { Timed } from '../timing/timing';

const MOST_THAT_IOS_KEEPS = 64;
const YEARS_AHEAD = 10;
const WARRANTY_NOTICE_DAYS = 30;

export type ReminderType = 'yearly' | 'warranty' | 'refrigerant';

export interface Reminder {
  type: ReminderType;
  day: Day;
  itemCount: number;
}

/** Mid-morning, where the phone is. */
export const timeOf = ({ day }: Reminder) => new Date(`${day}T10:00:00`);

/** The soonest first. Today's stays in after its hour, because Android's alarms can come late. */
export function planReminders(items: readonly Timed[], now: Date): Reminder[] {
  const today = dayOf(now);
  const years = items
    .flatMap(eventfulYears)
    .filter((year) => year <= now.getFullYear() + YEARS_AHEAD);
  const warrantyEnds = items.flatMap(({ item }) => item.warrantyEnd ?? []);
  const checkDays = items.flatMap(({ item }) => nextRefrigerantCheck(item) ?? []);

  return [
    // Just after the New Year holidays.
    ...counted('yearly', years, (year) => `${year}-01-05`),
    ...counted('warranty', warrantyEnds, (end) => daysAfter(end, -WARRANTY_NOTICE_DAYS)),
    ...counted('refrigerant', checkDays, (day) => day),
  ]
    .filter(({ day }) => day >= today)
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day))
    .slice(0, MOST_THAT_IOS_KEEPS);
}

function counted<Event>(
  type: ReminderType,
  events: Event[],
  dayFor: (event: Event) => Day,
): Reminder[] {
  return [...groupBy(events, (event) => event)].map(([event, alike]) => ({
    type,
    day: dayFor(event),
    itemCount: alike.length,
  }));
}

/** The years in which the item's status changes, or its replacement falls due. */
function eventfulYears({ use, parts, next }: Timed): number[] {
  const turns = [use, parts].filter((bar) => bar !== null).map(turningYears);
  // An item takes the worse of its two statuses, so only the first bar to turn changes it.
  const statusChanges =
    turns.length === 0
      ? []
      : [Math.min(...turns.map(([soon]) => soon)), Math.min(...turns.map(([, past]) => past))];
  const fallsDue = next && !next.isOverdue ? [next.year] : [];
  return [...new Set([...statusChanges, ...fallsDue])];
}
