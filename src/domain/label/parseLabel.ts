import type { Maker } from '../../catalog/types';
import { findMaker } from './findMaker';
import { findModel } from './findModel';
import { findYears } from './findYears';
import { isOtherPaperwork, tidyLines } from './plateText';

interface LabelFields {
  makerId: string | null;
  model: string | null;
  /** Every plausible year of manufacture, the earliest first. */
  years: number[];
}

/** Reads a nameplate's recognised lines. An empty field beats a guess. */
export function parseLabel(
  lines: readonly string[],
  makers: readonly Maker[],
  currentYear: number,
): LabelFields {
  const plate = tidyLines(lines);
  if (isOtherPaperwork(plate)) return { makerId: null, model: null, years: [] };
  return {
    makerId: findMaker(plate, makers),
    model: findModel(plate),
    years: findYears(plate, currentYear),
  };
}
