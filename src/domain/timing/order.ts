import { firstYearOfUse } from '../item/item';
import type { ItemStatus, Timed } from './timing';

const STATUS_ORDER: readonly ItemStatus[] = ['past', 'soon', 'ok', 'noData'];

export interface StatusGroup {
  status: ItemStatus;
  items: Timed[];
}

/**
 * Items with a use bar, by its years left; then by the parts bar's, so that an old iron does not
 * outrank the water heater; then those with no bar, the oldest first. Ties keep their order.
 */
export function soonestFirst(items: readonly Timed[]): Timed[] {
  return [...items].sort((a, b) => tierOf(a) - tierOf(b) || timeLeft(a) - timeLeft(b));
}

function tierOf({ use, parts }: Timed): number {
  if (use) return 0;
  return parts ? 1 : 2;
}

const timeLeft = ({ use, parts, item }: Timed) =>
  (use ?? parts)?.remaining ?? firstYearOfUse(item) ?? 0;

/** The worst status first. Items keep their order, and empty groups are left out. */
export function groupByStatus(items: readonly Timed[]): StatusGroup[] {
  return STATUS_ORDER.map((status) => ({
    status,
    items: items.filter((timed) => timed.status === status),
  })).filter((group) => group.items.length > 0);
}
