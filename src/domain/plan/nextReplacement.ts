import type { ItemDetails } from '../item/item';
import type { Bar } from '../timing/bar';

export interface NextReplacement {
  /** The user's planned year, or the end of the use bar. */
  reason: 'planned' | 'typical';
  /** Never before this year. */
  year: number;
  /** The year with its tenths, from which repeats are counted. */
  time: number;
  /** Its own time had passed before this year began. */
  isOverdue: boolean;
}

/** Null for an item with no date: a parts period is no lifespan. */
export function nextReplacement(
  { plannedYear }: ItemDetails,
  use: Bar | null,
  currentYear: number,
): NextReplacement | null {
  const ownTime = plannedYear ?? (use && use.baseYear + use.figure.years);
  if (ownTime === null) return null;

  const time = Math.max(ownTime, currentYear);
  return {
    reason: plannedYear === null ? 'typical' : 'planned',
    year: Math.floor(time),
    time,
    isOverdue: ownTime < currentYear,
  };
}
