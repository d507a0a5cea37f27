import type { Bar } from '../timing/bar';
import type { Timed } from '../timing/timing';

// The axis reaches this far to each side of the current year.
const AXIS_REACH_YEARS = 12;
const MARKED_OFFSETS = [-10, -5, 0, 5, 10];

export const axisMarks = (currentYear: number) =>
  MARKED_OFFSETS.map((offset) => currentYear + offset);

/** Where a year lies on the axis, from 0 at its left end to 1 at its right, or at the nearer end. */
export function positionOf(year: number, currentYear: number): number {
  const position = (year - currentYear + AXIS_REACH_YEARS) / (2 * AXIS_REACH_YEARS);
  return Math.min(1, Math.max(0, position));
}

interface Span {
  start: number;
  end: number;
  startsEarlier: boolean;
  endsLater: boolean;
}

export function spanOf({ baseYear, figure }: Bar, currentYear: number): Span {
  const end = baseYear + figure.years;
  return {
    start: positionOf(baseYear, currentYear),
    end: positionOf(end, currentYear),
    startsEarlier: baseYear < currentYear - AXIS_REACH_YEARS,
    endsLater: end > currentYear + AXIS_REACH_YEARS,
  };
}

/** By next replacement, then the items with no date. */
export function inOrderOfReplacement(items: readonly Timed[]): Timed[] {
  const timeOf = ({ next }: Timed) => next?.time ?? Number.MAX_SAFE_INTEGER;
  return [...items].sort((a, b) => timeOf(a) - timeOf(b));
}
