import { groupByStatus, type StatusGroup } from '../../domain/timing/order';
import type { Timed } from '../../domain/timing/timing';

export type ListEntry = StatusGroup | Timed;

export const isHeading = (entry: ListEntry): entry is StatusGroup => 'items' in entry;

/** Each status's heading, followed by its items. */
export function listRows(items: readonly Timed[]): ListEntry[] {
  return groupByStatus(items).flatMap((group) => [group, ...group.items]);
}
