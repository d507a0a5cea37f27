import { dayOf, type Day } from '../domain/days';

/** Days and times as one language writes them. */
export function datesIn(locale: string) {
  // Date reads a day's text as midnight in UTC. Shown in UTC too, it stays the same day.
  const days = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const months = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const day = (value: Day) => days.format(new Date(value));

  return {
    day,
    /** Takes a day, or `YYYY-MM`. */
    month: (value: string) => months.format(new Date(value)),
    moment: (instant: Date) =>
      `${day(dayOf(instant))} ${instant.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`,
  };
}
