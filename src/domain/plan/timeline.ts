import type { Bar } from '../timing/bar';

/** The axis reaches this far to each side of the current year. */
export const AXIS_REACH_YEARS = 12;

/** Where a bar lies on the axis, from 0 at its left end to 1 at its right. */
interface Span {
  start: number;
  end: number;
  startsEarlier: boolean;
  endsLater: boolean;
}

export function spanOf(bar: Bar, currentYear: number): Span {
  const positionOf = (year: number) =>
    (year - currentYear + AXIS_REACH_YEARS) / (2 * AXIS_REACH_YEARS);
  const start = positionOf(bar.baseYear);
  const end = positionOf(bar.baseYear + bar.figure.years);
  return {
    start: ontoAxis(start),
    end: ontoAxis(end),
    startsEarlier: start < 0,
    endsLater: end > 1,
  };
}

const ontoAxis = (position: number) => Math.min(1, Math.max(0, position));
