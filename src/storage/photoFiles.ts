import type { Item } from '../domain/item/item';
import type { AppPath, Files } from '../services/types';

export const photoPath = (photoUri: string): AppPath => `documents/${photoUri}`;

export const photoUriFor = (fileId: string) => `photos/${fileId}.jpg`;

/** The `photoUri` of every photo file on this phone. */
export async function storedPhotos(files: Files): Promise<Set<string>> {
  const names = await files.list('documents/photos');
  return new Set(names.map((name) => `photos/${name}`));
}

export async function removeUnusedPhotos(files: Files, items: readonly Item[]): Promise<void> {
  const used = new Set(items.map((item) => item.photoUri));
  for (const photoUri of await storedPhotos(files)) {
    if (!used.has(photoUri)) await files.remove(photoPath(photoUri));
  }
}
