import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { dayOf, yearOfDay, type Day } from '../domain/days';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';
import { useReadOnOpen } from './useReadOnOpen';

const TodayContext = createContext<Day | null>(null);

/** Keeps today's date right: on a return to the foreground, and at midnight while the app is open. */
export function ClockProvider({ children }: { children: ReactNode }) {
  const { now } = useServices();
  const openedAt = useReadOnOpen(now);
  const [midnightsPassed, setMidnightsPassed] = useState(0);

  useEffect(() => {
    const untilMidnight = startOfDay(addDays(now(), 1)).getTime() - now().getTime();
    const timer = setTimeout(() => setMidnightsPassed(midnightsPassed + 1), untilMidnight);
    return () => clearTimeout(timer);
  }, [now, openedAt, midnightsPassed]);

  return <TodayContext value={dayOf(now())}>{children}</TodayContext>;
}

export const useToday = () => useProvided(TodayContext);
export const useCurrentYear = () => yearOfDay(useToday());
