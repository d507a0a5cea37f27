import type { Check } from '../../catalog/checks';
import type { Catalog } from '../../catalog/createCatalog';
import { monthsAfter, type Day } from '../days';
import type { Item } from '../item/item';
import { lastCheckDay } from './signs';

// The app's own prompt, not a published figure, so it gives no bar.
const FIRST_CHECK_AGE = 10;
const MONTHS_BETWEEN_CHECKS = 12;

/** A product ages from when it was made, however late it was bought. */
export function ageSinceMade({ mfgYear, purchaseYear }: Item, currentYear: number): number {
  return Math.max(0, currentYear - (mfgYear ?? purchaseYear ?? currentYear));
}

/** From ten years, or sooner by a replacement guide or the user's own years. Not by an average. */
export function isOldEnoughToCheck(item: Item, catalog: Catalog, currentYear: number): boolean {
  const { use } = catalog.figures(item.kindId);
  const guideYears = use?.source?.measure === 'replacement-guide' ? use.years : Infinity;
  const firstAge = Math.min(FIRST_CHECK_AGE, guideYears, item.customUseYears ?? Infinity);
  return ageSinceMade(item, currentYear) >= firstAge;
}

/** For an item that is old enough. */
export function isDueAgain(item: Item, check: Check, today: Day): boolean {
  // With no signs to look for, as on a smoke alarm, only replacing it helps.
  if (check.signs.length === 0) return true;

  const lastDay = lastCheckDay(item);
  return lastDay === null || monthsAfter(lastDay, MONTHS_BETWEEN_CHECKS) <= today;
}
