import { bundledCatalog } from '../src/catalog/bundledCatalog';
import { createCatalog } from '../src/catalog/createCatalog';
import {
  BLANK_DETAILS,
  type Item,
  type ItemRecord,
  type Photo,
  type PhotoType,
} from '../src/domain/item/item';
import { photoUriFor } from '../src/domain/item/photos';
import { ALL_PLACES } from '../src/domain/item/places';
import { blankRecord } from '../src/domain/item/records';
import type { Saving } from '../src/domain/plan/savings';
import { timeItem } from '../src/domain/timing/timing';
import { exportText } from '../src/domain/transfer/exportText';

export const THIS_YEAR = 2027;
export const TODAY = '2027-06-15';
export const NOW = new Date(THIS_YEAR, 5, 15, 12);

export const catalog = createCatalog(bundledCatalog);

const EARLIER = '2026-04-01T00:00:00.000Z';
const LATER = '2026-10-01T00:00:00.000Z';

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
    otherPhotos: [],
    records: [],
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...overrides,
  };
}

export const aTimedItem = (overrides: Partial<Item> = {}) =>
  timeItem(anItem(overrides), catalog, THIS_YEAR);

export function aRecord(overrides: Partial<ItemRecord> = {}): ItemRecord {
  return { id: nextId(), ...blankRecord('repair', '2026-04-01'), updatedAt: EARLIER, ...overrides };
}

export const aPhotoUri = () => photoUriFor(nextId());
export const aPhoto = (type: PhotoType = 'receipt'): Photo => ({ uri: aPhotoUri(), type });

export const aSaving = (overrides: Partial<Saving> = {}): Saving => ({
  place: ALL_PLACES,
  yen: 200_000,
  updatedAt: EARLIER,
  ...overrides,
});

/** The same item, record or saving after a later edit. */
export function edited<Value extends { updatedAt: string }>(
  value: Value,
  changes: Partial<NoInfer<Value>>,
): Value {
  return { ...value, updatedAt: LATER, ...changes };
}

/** An export of revision 1, which has no checksum, holding anything at all as its items. */
export function anExport(items: unknown[], exportedAt = NOW.toISOString()): string {
  return JSON.stringify({ format: 'item-timing-v1', exportedAt, items });
}

/** The export that the app writes today. */
export const exportOf = (items: readonly Item[], savings: Saving[] = []) =>
  exportText({ items, savings }, NOW);

export const manyItems = (count: number) => Array.from({ length: count }, () => anItem());

/** With ¥200,000 saved, in June 2027, these need ¥22,100 a month. */
export const workedExample = () => [
  anItem({ kindId: 'gas-water-heater', purchaseYear: 2016, budgetYen: 240_000 }),
  anItem({ kindId: 'refrigerator', purchaseYear: 2015, budgetYen: 230_000 }),
  anItem({ kindId: 'smartphone', purchaseYear: 2023, budgetYen: 130_000 }),
  anItem({ kindId: 'air-conditioner', purchaseYear: 2018, budgetYen: 180_000 }),
  anItem({ kindId: 'rice-cooker', purchaseYear: 2024, plannedYear: 2030, budgetYen: 40_000 }),
  anItem({ kindId: 'iron', purchaseYear: 2015, budgetYen: 8000 }),
  anItem({ kindId: 'dishwasher', purchaseYear: 2015, budgetYen: 112_000 }),
  anItem({ kindId: 'drum-washer', purchaseYear: 2023, pricePaidYen: 250_000 }),
];
