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
  /** Set once the item has moved to the history. */
  replacedYear: number | null;
}

export interface Item extends ItemDetails {
  id: string;
  /** Relative to the document directory, whose own path changes when iOS updates the app. */
  photoUri: string | null;
  createdAt: string;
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
  replacedYear: null,
};

export const ITEM_FIELDS = [
  'id',
  'kindId',
  'name',
  'makerId',
  'makerFree',
  'model',
  'mfgYear',
  'purchaseYear',
  'purchaseApprox',
  'customUseYears',
  'customPartsYears',
  'place',
  'note',
  'budgetYen',
  'replacedYear',
  'photoUri',
  'createdAt',
  'updatedAt',
] as const satisfies readonly (keyof Item)[];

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

/** Later than the last edit even if the clock was set back, so that a merge keeps this edit. */
export function nextUpdatedAt(item: Item, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(item.updatedAt) + 1)).toISOString();
}
