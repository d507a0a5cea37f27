import { str as crc32 } from 'crc-32';
import { stringify as withSortedKeys } from 'safe-stable-stringify';
import type { UserData } from '../item/changes';
import { ITEM_FIELDS, type Item } from '../item/item';

export const EXPORT_FORMAT = 'item-timing-v1';

/** Goes up whenever an export can hold something that an earlier app would drop. */
export const EXPORT_REVISION = 2;

/** LINE is reported to cut a longer message without saying so. */
export const SAFE_MESSAGE_LENGTH = 10_000;

// Mail breaks lines at spaces and quotes them with >, and an editor that curls quotes hides the
// user's own. As JSON escapes, these characters survive all that.
const FRAGILE = /[\s>“”]/g;

export function exportText({ items, savings }: UserData, now: Date): string {
  const data = {
    exportedAt: exportTime(items, now),
    items: items.map(exported),
    ...withoutEmpty({ savings: savings.map(withoutEmpty) }),
  };
  const json = JSON.stringify({
    format: EXPORT_FORMAT,
    revision: EXPORT_REVISION,
    checksum: checksumOf(data),
    ...data,
  });
  return json.replace(FRAGILE, (character) => `\\u${hex(character.charCodeAt(0), 4)}`);
}

/** Taken from the values, so that neither layout nor the order of keys matters. */
export function checksumOf({ exportedAt, items, savings }: Record<string, unknown>): string {
  return hex(crc32(withSortedKeys({ exportedAt, items, savings }) ?? '') >>> 0, 8);
}

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');

// An importer accepts years up to the export's own. If this phone's clock has been set back,
// dating the export by its newest item keeps every item importable.
function exportTime(items: readonly Item[], now: Date): string {
  const latest = items.reduce(
    (time, item) => Math.max(time, Date.parse(item.updatedAt)),
    now.getTime(),
  );
  return new Date(latest).toISOString();
}

function exported(item: Item): object {
  const fields = Object.fromEntries(ITEM_FIELDS.map((field) => [field, item[field]]));
  return withoutEmpty({ ...fields, records: item.records.map(withoutEmpty) });
}

function withoutEmpty(fields: object): object {
  const isEmpty = (value: unknown) =>
    value === null || value === false || (Array.isArray(value) && value.length === 0);
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => !isEmpty(value)));
}
