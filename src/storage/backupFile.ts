import type { UserData } from '../domain/item/changes';
import { photoUrisOf } from '../domain/item/photos';
import {
  EXPORT_FILE_NAME,
  inspectBackup,
  MAX_EXPORT_BYTES,
  type BackupRejection,
} from '../domain/transfer/backupLayout';
import { exportText } from '../domain/transfer/exportText';
import { inHalves } from '../services/inHalves';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, OnProgress, Services } from '../services/types';
import { photoPath, storedPhotos } from './photoFiles';

export interface ImportSource {
  text: string;
  /** The photos that came with it, each at its `photoUri` below `folder`. Null for a bare text. */
  backup: { folder: AppPath; photos: ReadonlySet<string> } | null;
}

type OpenedFile = ({ ok: true } & ImportSource) | { ok: false; reason: BackupRejection };

const ZIP_SIGNATURE = 'PK';
const HEAD_BYTES = 64;

export async function writeBackup(
  services: Services,
  data: UserData,
  target: AppPath,
  onProgress: OnProgress,
): Promise<void> {
  const { files, archives, newId, now } = services;
  const folder: AppPath = `scratch/${newId()}`;
  const [onGathering, onZipping] = inHalves(onProgress);
  try {
    await files.writeText(`${folder}/${EXPORT_FILE_NAME}`, exportText(data, now()));

    const stored = await storedPhotos(files);
    const photos = [...photoUrisOf(data.items)].filter((photoUri) => stored.has(photoUri));
    for (const [index, photoUri] of photos.entries()) {
      await files.copy(photoPath(photoUri), `${folder}/${photoUri}`);
      onGathering(index / photos.length);
    }
    await archives.zip(folder, target, onZipping);
  } finally {
    await tidyUp(services, folder);
  }
}

/** Opens a backup, or an export that was saved as a text file. Its name says nothing reliable. */
export async function openImportFile(
  services: Services,
  file: AppPath,
  unpackTo: AppPath,
  onProgress: OnProgress,
): Promise<OpenedFile> {
  const { files, logError } = services;
  const read = async (maxBytes: number) =>
    new TextDecoder().decode(await files.readBytes(file, maxBytes));

  const head = await read(HEAD_BYTES);
  if (head.startsWith(ZIP_SIGNATURE)) {
    return unpackBackup(services, file, unpackTo, onProgress).catch((error) => {
      logError(error);
      return { ok: false, reason: 'damaged' };
    });
  }
  // No text holds a zero byte, so a photo or a video is turned away unread.
  if (head.includes('\0')) return { ok: false, reason: 'not-an-export' };
  if ((await files.size(file)) > MAX_EXPORT_BYTES) return { ok: false, reason: 'too-large' };
  return { ok: true, text: await read(MAX_EXPORT_BYTES), backup: null };
}

/** Unpacks the export and its photos into `target`, and nothing else that the zip may hold. */
async function unpackBackup(
  { files, archives }: Services,
  archive: AppPath,
  target: AppPath,
  onProgress: OnProgress,
): Promise<OpenedFile> {
  const layout = inspectBackup(await archives.list(archive));
  if (!layout.ok) return layout;

  // The folder, not each photo: the zip library compares every entry with every name given.
  const entries = [EXPORT_FILE_NAME, 'photos'].map((name) => layout.folder + name);
  await archives.unzip(archive, target, entries, onProgress);

  const folder: AppPath = layout.folder === '' ? target : `${target}/${layout.folder.slice(0, -1)}`;
  return {
    ok: true,
    text: await files.readText(`${folder}/${EXPORT_FILE_NAME}`),
    backup: { folder, photos: new Set(layout.photos) },
  };
}
