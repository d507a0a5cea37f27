import type { Day } from '../days';
import type { Item, ItemRecord } from '../item/item';
import { latestRecord } from '../item/records';

/** The day of the last check, whatever it found. */
export function lastCheckDay({ records }: Item): Day | null {
  return latestRecord(records, ['check', 'sign'])?.day ?? null;
}

/** A sign that was found, with no repair or check since. */
export function openSign({ records }: Item): ItemRecord | null {
  const latest = latestRecord(records, ['sign', 'repair', 'check']);
  return latest?.type === 'sign' ? latest : null;
}
