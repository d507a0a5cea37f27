import { NO_DATA } from '../domain/item/changes';
import { photoUrisOf } from '../domain/item/photos';
import { planImport } from '../domain/transfer/planImport';
import type { AppPath, OnProgress, Services } from '../services/types';
import { applyImport, type PendingImport } from './importing';
import { openInventory } from './openInventory';
import { photosBelow } from './photoFiles';
import { SET_ASIDE_FOLDER, setDatabaseFileAside, startAfresh } from './setAside';

/** Sets the damaged data aside, and fills a new database from an export that has already been read. */
export async function restoreAfterDamage(
  services: Services,
  pending: PendingImport,
  onProgress: OnProgress,
): Promise<void> {
  await startAfresh(services);
  try {
    const whole = await withSurvivingPhotos(services, pending);
    const plan = planImport({ ...NO_DATA, photos: new Set() }, whole.incoming, 'replace');
    await applyImport(await openInventory(services), whole, plan, onProgress);
  } catch (error) {
    // Or the next start would show an empty app, which the user did not ask for.
    await setDatabaseFileAside(services).catch(services.logError);
    throw error;
  }
}

/** Adds the photos that the export names but does not carry, where this phone still has them. */
async function withSurvivingPhotos(
  { files, newId }: Services,
  { incoming, folder: unpacked }: PendingImport,
): Promise<PendingImport> {
  const folder: AppPath = unpacked ?? `scratch/${newId()}`;
  const surviving = await photosBelow(SET_ASIDE_FOLDER, files);
  const photos = new Set(incoming.photos);
  for (const photoUri of photoUrisOf(incoming.items)) {
    if (photos.has(photoUri) || !surviving.has(photoUri)) continue;
    await files.copy(`${SET_ASIDE_FOLDER}/${photoUri}`, `${folder}/${photoUri}`);
    photos.add(photoUri);
  }
  return { incoming: { ...incoming, photos }, folder };
}
