import type { Catalog, KindFigures } from '../../catalog/createCatalog';
import type { Figure } from '../../catalog/types';
import type { Item, ItemDetails } from '../item/item';
import { nextReplacement, type NextReplacement } from '../plan/nextReplacement';
import { createBar, type Bar, type BarStatus } from './bar';

export const BAR_NAMES = ['use', 'parts'] as const;

export type BarName = (typeof BAR_NAMES)[number];
export type ItemStatus = BarStatus | 'noData';

/** An item with its two bars. A bar is null where no figure exists. */
export interface Timed<Subject extends ItemDetails = Item> {
  item: Subject;
  use: Bar | null;
  parts: Bar | null;
  next: NextReplacement | null;
  status: ItemStatus;
}

export function timeItem<Subject extends ItemDetails>(
  item: Subject,
  catalog: Catalog,
  currentYear: number,
): Timed<Subject> {
  const figures = catalog.figures(item.kindId);
  const use = barOfUse(item, figures, currentYear);
  const parts = barOfParts(item, figures, currentYear);
  return {
    item,
    use,
    parts,
    next: nextReplacement(item, use, currentYear),
    status: worseStatus(use?.status, parts?.status),
  };
}

/** The items that List and Plan show: those not yet replaced. */
export function timeItemsInUse(
  items: readonly Item[],
  catalog: Catalog,
  currentYear: number,
): Timed[] {
  return items
    .filter((item) => item.replacedYear === null)
    .map((item) => timeItem(item, catalog, currentYear));
}

function barOfUse(item: ItemDetails, figures: KindFigures, currentYear: number): Bar | null {
  const own = ownFigure(item.customUseYears);
  const figure = own ?? figures.use;
  const start =
    own === null && figures.useFromManufacture
      ? (manufacture(item) ?? purchase(item))
      : (purchase(item) ?? manufacture(item));
  return figure && start && createBar(figure, start.year, start.basis, currentYear);
}

function barOfParts(item: ItemDetails, figures: KindFigures, currentYear: number): Bar | null {
  // Parts periods run from the end of production, which the manufacture year approximates.
  const start = manufacture(item) ?? purchase(item);
  if (start === null) return null;
  const figure =
    ownFigure(item.customPartsYears) ??
    figures.makerParts(item.makerId, start.year) ??
    figures.defaultParts;
  return figure && createBar(figure, start.year, start.basis, currentYear);
}

const manufacture = ({ mfgYear }: ItemDetails) =>
  mfgYear === null ? null : { year: mfgYear, basis: 'manufacture' as const };

const purchase = ({ purchaseYear }: ItemDetails) =>
  purchaseYear === null ? null : { year: purchaseYear, basis: 'purchase' as const };

function ownFigure(years: number | null): Figure | null {
  return years === null ? null : { years, source: null, note: null };
}

function worseStatus(a: BarStatus | undefined, b: BarStatus | undefined): ItemStatus {
  if (a === 'past' || b === 'past') return 'past';
  if (a === 'soon' || b === 'soon') return 'soon';
  return a ?? b ?? 'noData';
}
