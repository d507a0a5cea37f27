import { parseExport, type Rejection, type SkippedItem } from '../domain/transfer/parseExport';
import { planImport, type ImportMode, type ImportPlan } from '../domain/transfer/planImport';
import type { Files, OnProgress } from '../services/types';
import type { ImportSource } from './backupFile';
import type { Inventory } from './createInventory';
import { storedPhotos } from './photoFiles';

/** What the preview shows is what `applyImport` writes, so the two cannot disagree. */
export interface ImportPreview {
  itemCount: number;
  skipped: SkippedItem[];
  plans: Record<ImportMode, ImportPlan>;
  photos: ImportSource['photos'];
}

export async function previewImport(
  { text, photos }: ImportSource,
  { catalog, state }: Pick<Inventory, 'catalog' | 'state'>,
  files: Files,
  currentYear: number,
): Promise<{ ok: true; preview: ImportPreview } | { ok: false; reason: Rejection }> {
  const parsed = parseExport(text, catalog.kindIds, currentYear);
  if (!parsed.ok) return parsed;

  const { items, skipped } = parsed;
  const incoming = { items, skipped, photos: new Set(photos.keys()) };
  const phone = { items: state.getState().items, photos: await storedPhotos(files) };
  const plans = {
    merge: planImport(phone, incoming, 'merge'),
    replace: planImport(phone, incoming, 'replace'),
  };
  return { ok: true, preview: { itemCount: items.length, skipped, plans, photos } };
}

export function applyImport(
  { plans, photos }: ImportPreview,
  mode: ImportMode,
  inventory: Inventory,
  onProgress: OnProgress,
) {
  const { added, updated, removed } = plans[mode];
  const writes = [...added, ...updated].map(({ item, incomingPhoto }) => ({
    item,
    newPhoto: incomingPhoto === null ? null : (photos.get(incomingPhoto) ?? null),
  }));
  const removedIds = removed.map((item) => item.id);
  return inventory.importItems(writes, removedIds, onProgress);
}
