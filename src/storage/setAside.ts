import type { AppPath, Files, Services } from '../services/types';
import { photoPath, storedPhotos } from './photoFiles';

const SET_ASIDE_FOLDER = 'documents/set-aside';

/** Moves a damaged database and its photos out of the way, so that the app can start empty. */
export async function setDataAside({ files, newId, setDatabaseAside }: Services): Promise<void> {
  const folder: AppPath = `${SET_ASIDE_FOLDER}/${newId()}`;
  // The database first: if this stops halfway, the photos that are left still show the damage.
  await setDatabaseAside(folder);
  for (const photoUri of await storedPhotos(files))
    await files.move(photoPath(photoUri), `${folder}/${photoUri}`);
}

export const hasDataSetAside = async (files: Files) =>
  (await files.list(SET_ASIDE_FOLDER)).length > 0;

export const deleteDataSetAside = (files: Files) => files.remove(SET_ASIDE_FOLDER);
