import { groupByStatus, type StatusGroup } from '../../domain/timing/order';
import type { Timed } from '../../domain/timing/timing';

export type ListRow = StatusGroup | Timed;

export const isHeading = (row: ListRow): row is StatusGroup => 'items' in row;

/** Each status's heading, followed by its items. */
export function listRows(items: readonly Timed[]): ListRow[] {
  // concat copies whole arrays at once, where flatMap would visit each item at every keystroke.
  return groupByStatus(items).reduce<ListRow[]>(
    (rows, group) => rows.concat(group, group.items),
    [],
  );
}
