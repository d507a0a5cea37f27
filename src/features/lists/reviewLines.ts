import { firstYearOfUse, type Item, type ItemDetails } from '../../domain/item/item';
import { placeKeyOf } from '../../domain/item/places';
import type { LeftOut, ListRow } from '../../domain/lists/listRow';
import { matchOwned } from '../../domain/lists/matchOwned';

export type LineDetails = Omit<ItemDetails, 'kindId'> & { kindId: string | null };

/** One line of a list, as it stands in the review. */
export interface ReviewLine {
  /** Its position in the list. */
  id: number;
  text: string;
  details: LineDetails;
  ticked: boolean;
  /** Why it started unticked. */
  leftOut: LeftOut | 'owned' | null;
  sharesKind: boolean;
}

export function reviewLines(
  rows: readonly ListRow[],
  owned: readonly Item[],
  chosenPlace: string | null,
): ReviewLine[] {
  const placed = rows.map((row) => ({ ...row, place: row.place ?? chosenPlace }));
  const matches = matchOwned(placed, asTheListWouldPlaceThem(owned, placed, chosenPlace));
  const lines = placed.map(({ text, leftOut, ...details }, id): ReviewLine => {
    const reason = matches[id] === 'same' ? 'owned' : leftOut;
    return {
      id,
      text,
      details,
      ticked: reason === null,
      leftOut: reason,
      sharesKind: matches[id] === 'same-kind',
    };
  });
  // Sorted once, so that no line moves away while the user answers it.
  return lines.sort((a, b) => STANDINGS.indexOf(standingOf(a)) - STANDINGS.indexOf(standingOf(b)));
}

/** A line that names no place may have been added before at any place that was chosen then. */
function asTheListWouldPlaceThem(
  owned: readonly Item[],
  rows: readonly ListRow[],
  chosenPlace: string | null,
) {
  if (chosenPlace !== null)
    return owned.map((item) => ({ ...item, place: item.place ?? chosenPlace }));
  const named = new Set(rows.map(placeKeyOf));
  return owned.map((item) => (named.has(placeKeyOf(item)) ? item : { ...item, place: null }));
}

export const hasKind = (details: LineDetails): details is ItemDetails => details.kindId !== null;

const STANDINGS = ['needsYou', 'ready', 'leftOut'] as const;

export function standingOf({ ticked, details }: ReviewLine): (typeof STANDINGS)[number] {
  if (!ticked) return 'leftOut';
  return hasKind(details) && firstYearOfUse(details) !== null ? 'ready' : 'needsYou';
}

/** In the list's own order. */
export function readyItems(lines: readonly ReviewLine[]): ItemDetails[] {
  return lines
    .filter((line) => standingOf(line) === 'ready')
    .sort((a, b) => a.id - b.id)
    .map(({ details }) => details)
    .filter(hasKind);
}
