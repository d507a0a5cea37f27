import type { Day } from '../days';
import type { Item, ItemRecord } from '../item/item';
import { latestRecord } from '../item/records';

/** The last check, whatever it found. */
export const lastCheck = ({ records }: Item) => latestRecord(records, ['check', 'sign']);

export const lastCheckDay = (item: Item): Day | null => lastCheck(item)?.day ?? null;

/** A sign that was found, with no repair or check since. */
export function openSign({ records }: Item): ItemRecord | null {
  const latest = latestRecord(records, ['sign', 'repair', 'check']);
  return latest?.type === 'sign' ? latest : null;
}
