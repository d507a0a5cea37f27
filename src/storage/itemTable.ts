import type { Changes } from '../domain/item/changes';
import { ITEM_FIELDS, type Item } from '../domain/item/item';
import type { Database, SqlCommand } from '../services/types';

/** The table is STRICT, so SQLite itself holds each column to this type. */
type ItemRow = Omit<Item, 'purchaseApprox' | 'checksOff' | 'otherPhotos' | 'records'> & {
  purchaseApprox: number;
  checksOff: number;
  otherPhotos: string;
  records: string;
};

const SAVE_ITEM = `
  INSERT INTO items (${ITEM_FIELDS.join(', ')})
  VALUES (${ITEM_FIELDS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${ITEM_FIELDS.map((field) => `${field} = excluded.${field}`).join(', ')}`;

export const rowOf = (item: Item): ItemRow => ({
  ...item,
  purchaseApprox: Number(item.purchaseApprox),
  checksOff: Number(item.checksOff),
  otherPhotos: JSON.stringify(item.otherPhotos),
  records: JSON.stringify(item.records),
});

const itemOf = (row: ItemRow): Item => ({
  ...row,
  purchaseApprox: row.purchaseApprox === 1,
  checksOff: row.checksOff === 1,
  otherPhotos: JSON.parse(row.otherPhotos) as Item['otherPhotos'],
  records: JSON.parse(row.records) as Item['records'],
});

/** In order of entry. */
export async function readItems(database: Pick<Database, 'execute'>): Promise<Item[]> {
  const { rows } = await database.execute('SELECT * FROM items ORDER BY createdAt, rowid');
  return (rows as ItemRow[]).map(itemOf);
}

export function itemCommands({ saved = [], removedIds = [] }: Changes): SqlCommand[] {
  return [
    ...removedIds.map((id): SqlCommand => ['DELETE FROM items WHERE id = ?', [id]]),
    ...saved
      .map(rowOf)
      .map((row): SqlCommand => [SAVE_ITEM, ITEM_FIELDS.map((field) => row[field])]),
  ];
}
