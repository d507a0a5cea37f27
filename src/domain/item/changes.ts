import type { Item } from './item';

/** One all-or-nothing write. */
export interface Changes {
  saved: readonly Item[];
  removedIds: readonly string[];
}

/** The items after the write, in order of entry. */
export function applyChanges(items: readonly Item[], { saved, removedIds }: Changes): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const id of removedIds) itemsById.delete(id);
  for (const item of saved) itemsById.set(item.id, item);
  return [...itemsById.values()].sort(byEntry);
}

/** The write that leads back to `before` once `changes` have been applied. */
export function reverseChanges(before: readonly Item[], changes: Changes): Changes {
  const idsBefore = new Set(before.map((item) => item.id));
  const savedIds = changes.saved.map((item) => item.id);
  const touchedIds = new Set([...savedIds, ...changes.removedIds]);
  return {
    saved: before.filter((item) => touchedIds.has(item.id)),
    removedIds: savedIds.filter((id) => !idsBefore.has(id)),
  };
}

// Stored timestamps are all in UTC, so their text sorts as their instants do.
function byEntry(a: Item, b: Item): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt < b.createdAt ? -1 : 1;
}
