import type { Item } from '../item/item';

export const EXPORT_VERSION = 1;
export const EXPORT_FORMAT = `item-timing-v${EXPORT_VERSION}`;

/** LINE is reported to cut a longer message without saying so. */
export const SAFE_MESSAGE_LENGTH = 10_000;

export function exportText(items: readonly Item[], now: Date): string {
  // An importer accepts years up to the export's own. If this phone's clock has been set back,
  // dating the export by its newest item keeps every item importable.
  const latest = items.reduce(
    (time, item) => Math.max(time, Date.parse(item.updatedAt)),
    now.getTime(),
  );
  const exportedAt = new Date(latest).toISOString();
  return escapeFragile(JSON.stringify({ format: EXPORT_FORMAT, exportedAt, items }));
}

// Mail swaps a space for a line break, and an editor that curls quotes hides the user's own.
// As JSON escapes, these characters survive both.
function escapeFragile(json: string): string {
  return json.replaceAll(' ', '\\u0020').replaceAll('“', '\\u201c').replaceAll('”', '\\u201d');
}
