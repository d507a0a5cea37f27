import type { Files, Services } from '../services/types';
import { migrate } from './migrations';
import { photoPath, photosBelow, storedPhotos } from './photoFiles';

export const SET_ASIDE_FOLDER = 'documents/set-aside';

export const setDatabaseFileAside = ({ setDatabaseAside, newId }: Services) =>
  setDatabaseAside(`${SET_ASIDE_FOLDER}/${newId()}`);

/** Moves a damaged database and its photos out of the way, and makes an empty one. */
export async function startAfresh(services: Services): Promise<void> {
  const { files, openDatabase } = services;
  await setDatabaseFileAside(services);

  // A name is one photo for life, so one that is there from an earlier time is the same photo.
  const there = await photosBelow(SET_ASIDE_FOLDER, files);
  for (const photoUri of await storedPhotos(files)) {
    if (there.has(photoUri)) await files.remove(photoPath(photoUri));
    else await files.move(photoPath(photoUri), `${SET_ASIDE_FOLDER}/${photoUri}`);
  }
  // Last, so that a failure above still shows as damage.
  await migrate(await openDatabase());
}

export const hasDataSetAside = async (files: Files) =>
  (await files.list(SET_ASIDE_FOLDER)).length > 0;

export const deleteDataSetAside = (files: Files) => files.remove(SET_ASIDE_FOLDER);
