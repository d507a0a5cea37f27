import type { Item } from '../domain/item/item';
import { photoUrisOf } from '../domain/item/photos';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, Files, Services } from '../services/types';

/** Where a picture waits, under the name that it will keep, until an item is saved with it. */
export const PICKED_FOLDER = 'scratch/picked';

export const photoPath = (photoUri: string): AppPath => `documents/${photoUri}`;
export const pickedPath = (photoUri: string): AppPath => `${PICKED_FOLDER}/${photoUri}`;

/** The `photoUri` of every photo file below the folder. */
export async function photosBelow(
  folder: 'documents' | AppPath,
  files: Files,
): Promise<Set<string>> {
  const names = await files.list(`${folder}/photos`);
  return new Set(names.map((name) => `photos/${name}`));
}

export const storedPhotos = (files: Files) => photosBelow('documents', files);

/** Deletes those of the photos that none of the items names. */
export async function removeUnnamed(
  services: Services,
  photoUris: string[],
  items: readonly Item[],
): Promise<void> {
  if (photoUris.length === 0) return;
  const named = photoUrisOf(items);
  for (const photoUri of photoUris) {
    if (!named.has(photoUri)) await tidyUp(services, photoPath(photoUri));
  }
}
