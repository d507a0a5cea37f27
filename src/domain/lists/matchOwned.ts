import { groupBy } from '../groupBy';
import { placeKey } from '../item/places';
import type { ListRow } from './listRow';

type Compared = Pick<ListRow, 'kindId' | 'name' | 'place' | 'model' | 'mfgYear' | 'purchaseYear'>;

export type Match = 'same' | 'same-kind' | null;

const hasNoKind = (row: Compared) => row.kindId === null;
const hasNoYears = (row: Compared) => row.mfgYear === null && row.purchaseYear === null;

// A row that lacks its kind or years was given them in its first review, so they are not compared.
// Whole rows go first, so that a vaguer one cannot take their item.
const PASSES = [
  { withoutKind: false, withoutYears: false },
  { withoutKind: true, withoutYears: false },
  { withoutKind: false, withoutYears: true },
  { withoutKind: true, withoutYears: true },
];

/** For each row, whether it is here already. An item answers for one row only. */
export function matchOwned(rows: readonly Compared[], items: readonly Compared[]): Match[] {
  const ownedKindIds = new Set(items.map((item) => item.kindId));
  const matches = rows.map((row): Match => (ownedKindIds.has(row.kindId) ? 'same-kind' : null));
  let unmatched = items;

  for (const { withoutKind, withoutYears } of PASSES) {
    const isInPass = (row: Compared) =>
      hasNoKind(row) === withoutKind && hasNoYears(row) === withoutYears && isIdentified(row);
    if (!rows.some(isInPass)) continue;

    const keyOf = ({ kindId, name, place, model, mfgYear, purchaseYear }: Compared) =>
      [
        name,
        placeKey(place),
        model,
        withoutKind || kindId,
        withoutYears || [mfgYear, purchaseYear],
      ].join('\n');
    const itemsByKey = groupBy(unmatched, keyOf);
    rows.forEach((row, index) => {
      if (isInPass(row) && itemsByKey.get(keyOf(row))?.pop()) matches[index] = 'same';
    });
    unmatched = [...itemsByKey.values()].flat();
  }
  return matches;
}

/** A row with no kind, name or model could be anything. */
const isIdentified = ({ kindId, name, model }: Compared) => (kindId ?? name ?? model) !== null;
