import { MAX_EXPORT_LENGTH } from './parseExport';

export const EXPORT_FILE_NAME = 'items.json';

const MAX_UNPACKED_BYTES = 4_000_000_000;
// UTF-8 spends at most three bytes on what JavaScript counts as one character.
const MAX_EXPORT_BYTES = MAX_EXPORT_LENGTH * 3;

// A backup that was unpacked and zipped again on a computer has gained one folder.
const EXPORT_PATH = /^([^./\\][^/\\]*\/)?items\.json$/;
const PHOTO_PATH = /^photos\/[\w-]+\.jpg$/;

export interface ArchiveEntry {
  path: string;
  /** In bytes, once unpacked. */
  size: number;
}

export type BackupRejection = 'not-a-backup' | 'damaged' | 'backup-too-large';

type BackupLayout =
  | { ok: true; folder: string; photos: string[] }
  | { ok: false; reason: BackupRejection | 'too-large' };

/** Decides from a zip's table of contents what may be unpacked. Photos are relative to `folder`. */
export function inspectBackup(entries: readonly ArchiveEntry[]): BackupLayout {
  const unpackedBytes = entries.reduce((sum, { size }) => sum + size, 0);
  if (unpackedBytes > MAX_UNPACKED_BYTES) return { ok: false, reason: 'backup-too-large' };

  const exportEntry = entries.find(({ path }) => EXPORT_PATH.test(path));
  if (!exportEntry) return { ok: false, reason: 'not-a-backup' };
  if (exportEntry.size > MAX_EXPORT_BYTES) return { ok: false, reason: 'too-large' };

  const folder = exportEntry.path.slice(0, -EXPORT_FILE_NAME.length);
  const photos = entries
    .filter(({ path }) => path.startsWith(folder))
    .map(({ path }) => path.slice(folder.length))
    .filter((path) => PHOTO_PATH.test(path));
  return { ok: true, folder, photos };
}
