import { bundledCatalog } from '../src/catalog/bundledCatalog';
import { createCatalog } from '../src/catalog/createCatalog';
import { BLANK_DETAILS, type Item } from '../src/domain/item/item';
import { timeItem } from '../src/domain/timing/timing';

export const THIS_YEAR = 2027;
export const NOW = new Date(THIS_YEAR, 5, 15, 12);

export const catalog = createCatalog(bundledCatalog);

let idCount = 0;

export function nextId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** A refrigerator bought in 2020, unless told otherwise. */
export function anItem(overrides: Partial<Item> = {}): Item {
  return {
    id: nextId(),
    kindId: 'refrigerator',
    ...BLANK_DETAILS,
    purchaseYear: 2020,
    photoUri: null,
    createdAt: '2026-04-01T00:00:00.000Z',
    updatedAt: '2026-04-01T00:00:00.000Z',
    ...overrides,
  };
}

export const aTimedItem = (overrides: Partial<Item> = {}) =>
  timeItem(anItem(overrides), catalog, THIS_YEAR);

/** The same item after a later edit. */
export const edited = (item: Item, changes: Partial<Item>): Item => ({
  ...item,
  updatedAt: '2026-10-01T00:00:00.000Z',
  ...changes,
});

/** An export's text, holding anything at all as its items. */
export function anExport(items: unknown[], exportedAt = NOW.toISOString()): string {
  return JSON.stringify({ format: 'item-timing-v1', exportedAt, items });
}

export const manyItems = (count: number) => Array.from({ length: count }, () => anItem());
