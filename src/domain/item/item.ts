import type { Day } from '../days';

/** What the user says about a thing they own. */
export interface ItemDetails {
  kindId: string;
  name: string | null;
  makerId: string | null;
  /** A maker that the catalog does not list. */
  makerFree: string | null;
  model: string | null;
  mfgYear: number | null;
  purchaseYear: number | null;
  purchaseApprox: boolean;
  customUseYears: number | null;
  customPartsYears: number | null;
  place: string | null;
  note: string | null;
  budgetYen: number | null;
  pricePaidYen: number | null;
  plannedYear: number | null;
  /** Set once the item has moved to the history. */
  replacedYear: number | null;
  /** The item that this one replaced, which may since have been deleted. */
  predecessorId: string | null;
  /** The last day on which the warranty holds. */
  warrantyEnd: Day | null;
  shopPhone: string | null;
  checksOff: boolean;
  /** The main photo, which stands for the item in lists. */
  photoUri: string | null;
}

export const PHOTO_TYPES = ['receipt', 'warranty', 'product'] as const;
export type PhotoType = (typeof PHOTO_TYPES)[number];

export interface Photo {
  uri: string;
  type: PhotoType;
}

/** `sign` is a check that found a sign of trouble. */
export const RECORD_TYPES = ['repair', 'check', 'sign', 'note'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordDetails {
  type: RecordType;
  day: Day;
  costYen: number | null;
  text: string | null;
}

export interface ItemRecord extends RecordDetails {
  id: string;
  updatedAt: string;
}

export interface Item extends ItemDetails {
  id: string;
  otherPhotos: readonly Photo[];
  /** In order of entry. */
  records: readonly ItemRecord[];
  createdAt: string;
  /** When its details last changed. A new record or other photo leaves it alone. */
  updatedAt: string;
}

export const BLANK_DETAILS: Omit<ItemDetails, 'kindId'> = {
  name: null,
  makerId: null,
  makerFree: null,
  model: null,
  mfgYear: null,
  purchaseYear: null,
  purchaseApprox: false,
  customUseYears: null,
  customPartsYears: null,
  place: null,
  note: null,
  budgetYen: null,
  pricePaidYen: null,
  plannedYear: null,
  replacedYear: null,
  predecessorId: null,
  warrantyEnd: null,
  shopPhone: null,
  checksOff: false,
  photoUri: null,
};

export type DetailField = keyof ItemDetails;

export const DETAIL_FIELDS = ['kindId', ...Object.keys(BLANK_DETAILS)] as DetailField[];

export const ITEM_FIELDS: (keyof Item)[] = [
  'id',
  ...DETAIL_FIELDS,
  'otherPhotos',
  'records',
  'createdAt',
  'updatedAt',
];

export function differingFields(
  a: Record<DetailField, unknown>,
  b: Record<DetailField, unknown>,
): DetailField[] {
  return DETAIL_FIELDS.filter((field) => a[field] !== b[field]);
}

export function pickFields(details: ItemDetails, fields: DetailField[]): Partial<ItemDetails> {
  return Object.fromEntries(fields.map((field) => [field, details[field]]));
}

type ItemYears = Pick<ItemDetails, 'purchaseYear' | 'mfgYear'>;

export function firstYearOfUse(item: ItemYears): number | null {
  return item.purchaseYear ?? item.mfgYear;
}

export function ageIn(year: number, item: ItemYears): number {
  return Math.max(0, year - (firstYearOfUse(item) ?? year));
}

export function isMadeAfterPurchase({ mfgYear, purchaseYear }: ItemYears): boolean {
  return mfgYear !== null && purchaseYear !== null && mfgYear > purchaseYear;
}

/** Most often the successor's label, scanned into the item that it replaced. */
export function isReplacedBeforeItsYears(
  item: ItemYears & Pick<ItemDetails, 'replacedYear'>,
): boolean {
  const latestYear = Math.max(item.mfgYear ?? 0, item.purchaseYear ?? 0);
  return item.replacedYear !== null && item.replacedYear < latestYear;
}
