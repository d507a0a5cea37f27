import {
  differingFields,
  type DetailField,
  type Item,
  type ItemRecord,
  type Photo,
} from '../item/item';
import { hasPhoto, photosOf } from '../item/photos';
import type { Side } from './mergeItems';

export type RecordChange =
  | { change: 'added' | 'removed'; record: ItemRecord }
  | { change: 'corrected'; record: ItemRecord; before: ItemRecord };

export interface PhotoChange {
  change: 'added' | 'removed' | 'madeMain';
  photo: Photo;
}

/** How an item differs between this phone and the export, and what the import does about it. */
export interface ItemDifference {
  own: Item;
  theirs: Item;
  winner: Side;
  fields: DetailField[];
  records: RecordChange[];
  photos: PhotoChange[];
}

export function differenceOf(own: Item, theirs: Item, winner: Side, result: Item): ItemDifference {
  const fields = differingFields(own, theirs).filter((field) => field !== 'photoUri');
  const records = recordChanges(own.records, result.records);
  const photos = photoChanges(own, result);
  return { own, theirs, winner, fields, records, photos };
}

export const isWorthTelling = ({ fields, records, photos }: ItemDifference) =>
  fields.length + records.length + photos.length > 0;

/** False where this phone's item wins, and gains nothing from the other. */
export function changesThisPhone({ winner, records, photos }: ItemDifference): boolean {
  return winner === 'theirs' || records.length + photos.length > 0;
}

function recordChanges(own: readonly ItemRecord[], result: readonly ItemRecord[]): RecordChange[] {
  const removed = own.filter(({ id }) => !result.some((record) => record.id === id));
  return [
    ...removed.map((record): RecordChange => ({ change: 'removed', record })),
    ...result.flatMap((record): RecordChange[] => {
      const before = own.find(({ id }) => id === record.id);
      if (!before) return [{ change: 'added', record }];
      return before.updatedAt === record.updatedAt ? [] : [{ change: 'corrected', record, before }];
    }),
  ];
}

function photoChanges(own: Item, result: Item): PhotoChange[] {
  const removed = photosOf(own).filter(({ uri }) => !hasPhoto(result, uri));
  return [
    ...removed.map((photo): PhotoChange => ({ change: 'removed', photo })),
    ...photosOf(result).flatMap((photo): PhotoChange[] => {
      if (!hasPhoto(own, photo.uri)) return [{ change: 'added', photo }];
      const isMadeMain = photo.uri === result.photoUri && photo.uri !== own.photoUri;
      return isMadeMain ? [{ change: 'madeMain', photo }] : [];
    }),
  ];
}
