import type { Day } from '../days';
import type { ItemRecord, RecordDetails, RecordType } from './item';

export const blankRecord = (type: RecordType, day: Day): RecordDetails => ({
  type,
  day,
  costYen: null,
  text: null,
});

/** By day, and within a day the last written first, on whichever phone. */
export function newestFirst(records: readonly ItemRecord[]): ItemRecord[] {
  return [...records]
    .reverse()
    .sort(
      (a, b) =>
        Date.parse(b.day) - Date.parse(a.day) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
}

export function latestRecord(
  records: readonly ItemRecord[],
  types: readonly RecordType[],
): ItemRecord | null {
  return newestFirst(records).find(({ type }) => types.includes(type)) ?? null;
}
