import type { Item } from '../item/item';

export type ReplacedItem = Item & { replacedYear: number };

export const isReplaced = (item: Item): item is ReplacedItem => item.replacedYear !== null;

/** The replaced items, the latest replacement first. */
export function historyOf(items: readonly Item[]): ReplacedItem[] {
  return items.filter(isReplaced).sort((a, b) => b.replacedYear - a.replacedYear);
}

export function successorOf(id: string, items: readonly Item[]): Item | null {
  return items.find(({ predecessorId }) => predecessorId === id) ?? null;
}
