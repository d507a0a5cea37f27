import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

/** `YYYY-MM-DD`. As text, no time zone can move it, and it sorts as the days do. */
export type Day = string;

/** The day on which an instant falls, where the phone is. */
export const dayOf = (instant: Date): Day => formatISO(instant, { representation: 'date' });

/** Noon where the phone is, since summer time can skip a midnight. */
export const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

export const yearOfDay = (day: Day) => Number(day.slice(0, 4));

export const daysAfter = (day: Day, count: number) => dayOf(addDays(noonOf(day), count));

/** A day that the month lacks becomes its last: three months after 30 November is in February. */
export const monthsAfter = (day: Day, count: number) => dayOf(addMonths(noonOf(day), count));

/** False for 2027-02-30, which Date would move into March. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}
