import { firstYearOfUse } from '../item/item';
import type { ItemStatus, Timed } from './timing';

const STATUS_ORDER: readonly ItemStatus[] = ['past', 'soon', 'ok', 'noData'];

export interface StatusGroup {
  status: ItemStatus;
  items: Timed[];
}

/** By years left on the planning bar, then the items without a bar, oldest first. */
export function soonestFirst(items: readonly Timed[]): Timed[] {
  const withBar = items.filter(({ planning }) => planning !== null);
  const withoutBar = items.filter(({ planning }) => planning === null);
  return [
    ...sortBy(withBar, ({ planning }) => planning?.remaining ?? 0),
    ...sortBy(withoutBar, ({ item }) => firstYearOfUse(item) ?? 0),
  ];
}

/** The worst status first. Items keep their order, and empty groups are left out. */
export function groupByStatus(items: readonly Timed[]): StatusGroup[] {
  const groups: Record<ItemStatus, Timed[]> = { past: [], soon: [], ok: [], noData: [] };
  for (const timed of items) groups[timed.status].push(timed);
  return STATUS_ORDER.map((status) => ({ status, items: groups[status] })).filter(
    (group) => group.items.length > 0,
  );
}

// Thousands of items share a few hundred keys, so only the keys are sorted. Ties keep their order.
function sortBy(items: readonly Timed[], keyOf: (timed: Timed) => number): Timed[] {
  const itemsByKey = new Map<number, Timed[]>();
  for (const timed of items) {
    const key = keyOf(timed);
    const tied = itemsByKey.get(key);
    if (tied) tied.push(timed);
    else itemsByKey.set(key, [timed]);
  }
  return [...itemsByKey.keys()].sort((a, b) => a - b).flatMap((key) => itemsByKey.get(key) ?? []);
}
