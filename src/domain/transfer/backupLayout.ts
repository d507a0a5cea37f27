import { isPhotoUri } from '../item/photos';
import { MAX_EXPORT_LENGTH, type Rejection } from './parseExport';

export const EXPORT_FILE_NAME = 'items.json';

export const MAX_BACKUP_BYTES = 4_000_000_000;
// UTF-8 spends at most three bytes on what JavaScript counts as one character.
export const MAX_EXPORT_BYTES = MAX_EXPORT_LENGTH * 3;

export interface ArchiveEntry {
  path: string;
  /** In bytes, once unpacked. */
  size: number;
}

export type BackupRejection = Rejection | 'several-backups' | 'damaged' | 'backup-too-large';

type BackupLayout =
  { ok: true; folder: string; photos: string[] } | { ok: false; reason: BackupRejection };

const depthOf = ({ path }: ArchiveEntry) => path.split('/').length;

function isExportFile({ path }: ArchiveEntry): boolean {
  const names = path.split('/');
  return names.at(-1) === EXPORT_FILE_NAME && !names.includes('..') && !names.includes('');
}

/** Decides from a zip's table of contents what may be unpacked. Photos are relative to `folder`. */
export function inspectBackup(entries: readonly ArchiveEntry[]): BackupLayout {
  const unpackedBytes = entries.reduce((sum, { size }) => sum + size, 0);
  if (unpackedBytes > MAX_BACKUP_BYTES) return { ok: false, reason: 'backup-too-large' };

  // A backup that was unpacked and zipped again on a computer has gained folders.
  const [topmost, another] = entries.filter(isExportFile).sort((a, b) => depthOf(a) - depthOf(b));
  if (!topmost) return { ok: false, reason: 'not-an-export' };
  if (another && depthOf(another) === depthOf(topmost))
    return { ok: false, reason: 'several-backups' };
  if (topmost.size > MAX_EXPORT_BYTES) return { ok: false, reason: 'too-large' };

  const folder = topmost.path.slice(0, -EXPORT_FILE_NAME.length);
  const photos = entries
    .filter(({ path, size }) => path.startsWith(folder) && size > 0)
    .map(({ path }) => path.slice(folder.length))
    .filter(isPhotoUri);
  return { ok: true, folder, photos };
}
