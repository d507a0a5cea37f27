import { differingFields, type DetailField, type Item } from '../item/item';
import { photosOf } from '../item/photos';
import type { Side } from './mergeItems';

export interface Tally {
  added: number;
  changed: number;
  removed: number;
}

/** How an item differs between this phone and the export, and what the import does about it. */
export interface ItemDifference {
  own: Item;
  theirs: Item;
  winner: Side;
  fields: DetailField[];
  records: Tally;
  photos: Tally;
}

/** Null where there is nothing to tell the user. */
export function differenceOf(
  own: Item,
  theirs: Item,
  winner: Side,
  result: Item,
): ItemDifference | null {
  const fields = differingFields(own, theirs).filter((field) => field !== 'photoUri');
  const records = tally(recordVersions(own), recordVersions(result));
  const photos = tally(photoRoles(own), photoRoles(result));
  const differs = fields.length > 0 || hasAny(records) || hasAny(photos);
  return differs ? { own, theirs, winner, fields, records, photos } : null;
}

export const hasAny = ({ added, changed, removed }: Tally) => added + changed + removed > 0;

/** False where this phone's item wins, and gains nothing from the other. */
export function changesThisPhone({ winner, records, photos }: ItemDifference): boolean {
  return winner === 'theirs' || hasAny(records) || hasAny(photos);
}

type Version = [key: string, state: unknown];

const recordVersions = (item: Item) =>
  item.records.map(({ id, updatedAt }): Version => [id, updatedAt]);

const photoRoles = (item: Item) =>
  photosOf(item).map(({ uri }): Version => [uri, uri === item.photoUri]);

function tally(before: Version[], after: Version[]): Tally {
  const statesBefore = new Map(before);
  const kept = after.filter(([key]) => statesBefore.has(key));
  return {
    added: after.length - kept.length,
    changed: kept.filter(([key, state]) => statesBefore.get(key) !== state).length,
    removed: before.length - kept.length,
  };
}
