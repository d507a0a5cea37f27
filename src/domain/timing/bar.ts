import type { Figure } from '../../catalog/types';

export type BarStatus = 'past' | 'soon' | 'ok';
type Basis = 'purchase' | 'manufacture';

export interface Bar {
  figure: Figure;
  baseYear: number;
  /** Which of the item's years `baseYear` is. */
  basis: Basis;
  endYear: number;
  /** Years left, to a tenth. Negative once the end has passed. */
  remaining: number;
  status: BarStatus;
}

const SOON_WITHIN_YEARS = 1;

export function createBar(
  figure: Figure,
  baseYear: number,
  basis: Basis,
  currentYear: number,
): Bar {
  const end = baseYear + figure.years;
  const remaining = Math.round((end - currentYear) * 10) / 10;
  return {
    figure,
    baseYear,
    basis,
    endYear: Math.floor(end),
    remaining,
    status: statusOf(remaining),
  };
}

function statusOf(remaining: number): BarStatus {
  if (remaining < 0) return 'past';
  return remaining <= SOON_WITHIN_YEARS ? 'soon' : 'ok';
}

export function elapsedYears(bar: Bar, currentYear: number): number {
  return Math.max(0, currentYear - bar.baseYear);
}

/** How full the bar is, from 0 to 1. */
export function fillOf(bar: Bar, currentYear: number): number {
  return Math.min(1, elapsedYears(bar, currentYear) / bar.figure.years);
}

/** The year in which the bar turns Consider soon, and the year in which it turns Past. */
export function turningYears(bar: Bar): [number, number] {
  return [Math.ceil(bar.baseYear + bar.figure.years) - SOON_WITHIN_YEARS, bar.endYear + 1];
}
