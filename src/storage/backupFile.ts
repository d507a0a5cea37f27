import type { Item } from '../domain/item/item';
import {
  EXPORT_FILE_NAME,
  inspectBackup,
  type BackupRejection,
} from '../domain/transfer/backupLayout';
import { exportText } from '../domain/transfer/exportText';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, OnProgress, Services } from '../services/types';
import { photoPath, storedPhotos } from './photoFiles';

/** An export text, and where each photo that came with it lies, by its `photoUri`. */
export interface ImportSource {
  text: string;
  photos: ReadonlyMap<string, AppPath>;
}

type UnpackedBackup =
  ({ ok: true } & ImportSource) | { ok: false; reason: BackupRejection | 'too-large' };

export async function writeBackup(
  { files, archives, newId, now }: Services,
  items: readonly Item[],
  target: AppPath,
  onProgress: OnProgress,
): Promise<void> {
  const folder: AppPath = `scratch/${newId()}`;
  try {
    await files.writeText(`${folder}/${EXPORT_FILE_NAME}`, exportText(items, now()));

    // Gathering the photos counts as the first half of the progress, and zipping as the second.
    const stored = await storedPhotos(files);
    const photos = items
      .flatMap((item) => item.photoUri ?? [])
      .filter((photoUri) => stored.has(photoUri));
    for (const [index, photoUri] of photos.entries()) {
      await files.copy(photoPath(photoUri), `${folder}/${photoUri}`);
      onProgress(index / photos.length / 2);
    }
    await archives.zip(folder, target, (fraction) => onProgress(0.5 + fraction / 2));
  } finally {
    await tidyUp(files.remove(folder));
  }
}

/** Unpacks the export and its photos into `target`, and nothing else that the zip may hold. */
export async function unpackBackup(
  { files, archives, logError }: Services,
  archive: AppPath,
  target: AppPath,
  onProgress: OnProgress,
): Promise<UnpackedBackup> {
  try {
    const layout = inspectBackup(await archives.list(archive));
    if (!layout.ok) return layout;

    // The folder, not each photo: the zip library compares every entry with every name given.
    const entries = [EXPORT_FILE_NAME, 'photos'].map((name) => layout.folder + name);
    await archives.unzip(archive, target, entries, onProgress);

    const unpacked = (name: string): AppPath => `${target}/${layout.folder}${name}`;
    return {
      ok: true,
      text: await files.readText(unpacked(EXPORT_FILE_NAME)),
      photos: new Map(layout.photos.map((photoUri) => [photoUri, unpacked(photoUri)])),
    };
  } catch (error) {
    logError(error);
    return { ok: false, reason: 'damaged' };
  }
}
