import { parseExport, type Rejection } from '../domain/transfer/parseExport';
import type { ImportPlan, Incoming } from '../domain/transfer/planImport';
import { inHalves } from '../services/inHalves';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, OnProgress, Services } from '../services/types';
import type { ImportSource } from './backupFile';
import type { Inventory } from './createInventory';
import { pruneUndoCopies, writeUndoCopy, type UndoCopy } from './undoCopies';

/** An export that has been read and checked, and waits for the user's choice. */
export interface PendingImport {
  incoming: Incoming;
  /** Where its photos lie, if it is a backup. */
  folder: AppPath | null;
}

export function readImport(
  { text, backup }: ImportSource,
  kindIds: ReadonlySet<string>,
  currentYear: number,
): ({ ok: true } & PendingImport) | { ok: false; reason: Rejection } {
  const parsed = parseExport(text, kindIds, currentYear);
  if (!parsed.ok) return parsed;

  const { items, savings, skipped } = parsed;
  return {
    ok: true,
    incoming: { items, savings, skipped, photos: backup?.photos ?? null },
    folder: backup?.folder ?? null,
  };
}

/** Writes the very plan that the preview showed, so the two cannot disagree. */
export function applyImport(
  inventory: Inventory,
  { folder }: PendingImport,
  { changes, newPhotos }: ImportPlan,
  onProgress: OnProgress,
): Promise<void> {
  return inventory.applyImport(
    changes,
    folder ? { folder, photoUris: newPhotos, onProgress } : undefined,
  );
}

/** Imports only once there is a copy to go back to, and gives that copy. */
export async function importWithUndo(
  services: Services,
  inventory: Inventory,
  pending: PendingImport,
  plan: ImportPlan,
  onProgress: OnProgress,
): Promise<UndoCopy> {
  const [onCopying, onImporting] = inHalves(onProgress);
  const copy = await writeUndoCopy(services, inventory.state.getState(), onCopying);
  try {
    await applyImport(inventory, pending, plan, onImporting);
  } catch (error) {
    // Nothing changed, and a needless copy would push out one that matters.
    await tidyUp(services, copy.path);
    throw error;
  }
  await pruneUndoCopies(services).catch(services.logError);
  return copy;
}
