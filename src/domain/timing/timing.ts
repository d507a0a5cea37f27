import type { Catalog, KindFigures } from '../../catalog/createCatalog';
import type { Figure } from '../../catalog/types';
import { firstYearOfUse, type Item, type ItemDetails } from '../item/item';
import { createBar, type Bar, type BarStatus } from './bar';

export const BAR_NAMES = ['use', 'parts'] as const;

export type BarName = (typeof BAR_NAMES)[number];
export type ItemStatus = BarStatus | 'noData';

/** An item with its two bars. A bar is null where no figure exists. */
export interface Timed<Subject extends ItemDetails = Item> {
  item: Subject;
  use: Bar | null;
  parts: Bar | null;
  /** The bar that purchases are planned by. */
  planning: Bar | null;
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
    planning: use ?? parts,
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
  const figure = ownFigure(item.customUseYears) ?? figures.use;
  const baseYear = firstYearOfUse(item);
  if (figure === null || baseYear === null) return null;
  const basis = item.purchaseYear === null ? 'manufacture' : 'purchase';
  return createBar(figure, baseYear, basis, currentYear);
}

function barOfParts(item: ItemDetails, figures: KindFigures, currentYear: number): Bar | null {
  const makerFigure = item.makerId === null ? null : figures.partsByMaker.get(item.makerId);
  const figure = ownFigure(item.customPartsYears) ?? makerFigure ?? figures.defaultParts;
  // Parts periods run from the end of production, which the manufacture year approximates.
  const baseYear = item.mfgYear ?? item.purchaseYear;
  if (figure === null || baseYear === null) return null;
  const basis = item.mfgYear === null ? 'purchase' : 'manufacture';
  return createBar(figure, baseYear, basis, currentYear);
}

function ownFigure(years: number | null): Figure | null {
  return years === null ? null : { years, source: null, note: null };
}

function worseStatus(a: BarStatus | undefined, b: BarStatus | undefined): ItemStatus {
  if (a === 'past' || b === 'past') return 'past';
  if (a === 'soon' || b === 'soon') return 'soon';
  return a ?? b ?? 'noData';
}
