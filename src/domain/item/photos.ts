import type { Item, Photo } from './item';

// A photo keeps its name for life, on every phone. The name is relative to the document
// directory, whose own path changes when iOS updates the app.
const PHOTO_URI = /^photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.jpg$/;

export const photoUriFor = (uuid: string) => `photos/${uuid}.jpg`;

export const isPhotoUri = (path: string) => PHOTO_URI.test(path);

/** The main one first. */
export function photosOf({ photoUri, otherPhotos }: Item): readonly Photo[] {
  return photoUri === null ? otherPhotos : [{ uri: photoUri, type: 'product' }, ...otherPhotos];
}

export const hasPhoto = (item: Item, photoUri: string | null) =>
  photosOf(item).some(({ uri }) => uri === photoUri);

export function photoUrisOf(items: readonly Item[]): Set<string> {
  return new Set(items.flatMap(photosOf).map(({ uri }) => uri));
}

/** The item with only those photos for which `isKept` holds. */
export function keepPhotos(item: Item, isKept: (uri: string) => boolean): Item {
  return {
    ...item,
    photoUri: item.photoUri !== null && isKept(item.photoUri) ? item.photoUri : null,
    otherPhotos: item.otherPhotos.filter(({ uri }) => isKept(uri)),
  };
}
