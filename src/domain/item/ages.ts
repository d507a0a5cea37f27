import type { ItemDetails } from './item';

/** How old an item is, as far as the user can say. */
export type Age = Pick<ItemDetails, 'purchaseYear' | 'purchaseApprox'>;

export const ROUGH_AGES = [1, 3, 5, 10, 15, 20];

export const NO_AGE: Age = { purchaseYear: null, purchaseApprox: false };

export const roughAge = (years: number, currentYear: number): Age => ({
  purchaseYear: currentYear - years,
  purchaseApprox: true,
});

export const exactAge = (purchaseYear: number): Age => ({ purchaseYear, purchaseApprox: false });

export const isSameAge = (a: Age, b: Age) =>
  a.purchaseYear === b.purchaseYear && a.purchaseApprox === b.purchaseApprox;
