import { groupByStatus, type StatusGroup } from '../../domain/timing/order';
import type { Timed } from '../../domain/timing/timing';

export type ListRow = StatusGroup | Timed;

export const isHeading = (row: ListRow): row is StatusGroup => 'items' in row;

/** Each status's heading, followed by its items. */
export function listRows(items: readonly Timed[]): ListRow[] {
  return groupByStatus(items).flatMap((group) => [group, ...group.items]);
}
