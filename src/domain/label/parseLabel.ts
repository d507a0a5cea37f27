import type { Maker } from '../../catalog/types';
import { findMaker } from './findMaker';
import { findModel } from './findModel';
import { findUseYears } from './findUseYears';
import { findYears } from './findYears';
import { namesLongestFirst } from './makerNames';
import { isOtherPaperwork, looksLikePlate, tidyLines } from './plateText';
import { isSparsePlate } from './sparsePlate';

interface LabelFields {
  makerId: string | null;
  model: string | null;
  /** Every plausible year of manufacture, the earliest first. */
  years: number[];
  /** The 設計上の標準使用期間, where the plate states one. */
  useYears: number | null;
}

/** Reads a nameplate's recognised lines. An empty field beats a guess. */
export function parseLabel(
  recognised: readonly string[],
  makers: readonly Maker[],
  currentYear: number,
): LabelFields {
  const lines = tidyLines(recognised);
  if (isOtherPaperwork(lines)) return { makerId: null, model: null, years: [], useYears: null };

  const names = namesLongestFirst(makers);
  const label = { lines, isPlate: looksLikePlate(lines) || isSparsePlate(lines, names) };
  return {
    makerId: findMaker(label, names),
    model: findModel(label, names),
    years: findYears(label, currentYear),
    useYears: findUseYears(label),
  };
}
