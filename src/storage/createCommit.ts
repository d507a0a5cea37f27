import type { StoreApi } from 'zustand';
import { applyChanges, type Changes, type UserData } from '../domain/item/changes';
import { photoUrisOf } from '../domain/item/photos';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, Database, OnProgress, Services } from '../services/types';
import { itemCommands } from './itemTable';
import { photoPath, PICKED_FOLDER, removeUnnamed } from './photoFiles';
import { savingsCommands } from './savingsTable';
import type { Settings } from './settingsTable';

export interface InventoryState extends UserData {
  settings: Settings;
}

/** Photo files to copy in. Each lies at its `photoUri` below `folder`. */
export interface NewPhotos {
  folder: AppPath;
  photoUris: string[];
  onProgress?: OnProgress;
}

/**
 * Makes the one function that changes the user's data. New photos go in first and old ones go
 * last, and memory follows the database, so a failure at any point leaves the old data whole.
 */
export function createCommit(
  services: Services,
  database: Database,
  state: StoreApi<InventoryState>,
) {
  async function copyIn({ folder, photoUris, onProgress }: NewPhotos) {
    for (const [index, photoUri] of photoUris.entries()) {
      await services.files.copy(`${folder}/${photoUri}`, photoPath(photoUri));
      onProgress?.((index + 1) / photoUris.length);
    }
  }

  /** Without `imported`, any photo that the items gain is one that the user has just picked. */
  return async function commit(changes: Changes, imported?: NewPhotos): Promise<void> {
    const { gained, dropped } = photoChanges(state.getState(), changes);
    const newPhotos = imported ?? { folder: PICKED_FOLDER, photoUris: gained };
    try {
      await copyIn(newPhotos);
      await database.executeBatch([...itemCommands(changes), ...savingsCommands(changes)]);
    } catch (error) {
      for (const photoUri of newPhotos.photoUris) await tidyUp(services, photoPath(photoUri));
      throw error;
    }
    state.setState((data) => applyChanges(data, changes));
    await removeUnnamed(services, dropped, state.getState().items);
  };
}

function photoChanges({ items }: UserData, { saved = [], removedIds = [] }: Changes) {
  const touchedIds = new Set([...saved.map(({ id }) => id), ...removedIds]);
  const before = photoUrisOf(items.filter(({ id }) => touchedIds.has(id)));
  const after = photoUrisOf(saved);
  return {
    gained: [...after].filter((photoUri) => !before.has(photoUri)),
    dropped: [...before].filter((photoUri) => !after.has(photoUri)),
  };
}
