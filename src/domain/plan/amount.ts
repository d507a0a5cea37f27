import type { ItemDetails } from '../item/item';

/** What replacing the item is planned to cost. The app never suggests a price. */
export const amountOf = (item: ItemDetails): number | null => item.budgetYen ?? item.pricePaidYen;

/** Whether that amount is only what the item once cost. */
export const isPricePaid = (item: ItemDetails) =>
  item.budgetYen === null && item.pricePaidYen !== null;

export function totalOf(entries: readonly { item: ItemDetails }[]): number {
  return entries.reduce((total, { item }) => total + (amountOf(item) ?? 0), 0);
}
