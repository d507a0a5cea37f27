import type { Item } from '../item/item';

/** False on a tie. */
export function isNewer(item: Item, other: Item): boolean {
  return Date.parse(item.updatedAt) > Date.parse(other.updatedAt);
}
