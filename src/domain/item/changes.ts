import type { Saving } from '../plan/savings';
import type { Item } from './item';

/** All that is the user's, and all that an export carries. */
export interface UserData {
  /** In order of entry, replaced items included. */
  items: readonly Item[];
  savings: readonly Saving[];
}

export const NO_DATA: UserData = { items: [], savings: [] };

/** One all-or-nothing write. */
export interface Changes {
  saved?: readonly Item[];
  removedIds?: readonly string[];
  /** Takes the place of all the savings. */
  savings?: readonly Saving[];
}

export function applyChanges(data: UserData, changes: Changes): UserData {
  const { saved = [], removedIds = [], savings = data.savings } = changes;
  const itemsById = new Map(data.items.map((item) => [item.id, item]));
  for (const id of removedIds) itemsById.delete(id);
  for (const item of saved) itemsById.set(item.id, item);
  return { items: [...itemsById.values()].sort(byEntry), savings };
}

// Stored timestamps are all in UTC, so their text sorts as their instants do.
function byEntry(a: Item, b: Item): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt < b.createdAt ? -1 : 1;
}
