import { createStore, type StoreApi } from 'zustand';
import type { Catalog } from '../catalog/createCatalog';
import { applyChanges, reverseChanges, type Changes } from '../domain/item/changes';
import { nextUpdatedAt, type Item, type ItemDetails } from '../domain/item/item';
import { createQueue } from '../services/createQueue';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, Database, OnProgress, Services } from '../services/types';
import { writeItems } from './itemTable';
import { photoPath, photoUriFor, removeUnusedPhotos } from './photoFiles';
import { settingsCommands, type Settings } from './settingsTable';

export interface InventoryState {
  /** In order of entry, replaced items included. */
  items: readonly Item[];
  settings: Settings;
}

/** An item to save, and the picture to copy in as its photo, if it gets a new one. */
interface ItemWrite {
  item: Item;
  newPhoto: AppPath | null;
}

export type PhotoChoice = 'unchanged' | 'removed' | { picked: AppPath };

/** The user's data. Memory changes only after the database has, so a rejection changes nothing. */
export interface Inventory {
  catalog: Catalog;
  state: StoreApi<InventoryState>;
  /** Gives the new item's id. */
  add: (details: ItemDetails, photo: PhotoChoice) => Promise<string>;
  update: (item: Item, details: Partial<ItemDetails>, photo: PhotoChoice) => Promise<void>;
  remove: (item: Item) => Promise<void>;
  /** Deletes no photo of this phone's, so that `undo` can bring every item back whole. */
  importItems: (
    writes: ItemWrite[],
    removedIds: string[],
    onProgress: OnProgress,
  ) => Promise<{ undo: () => Promise<void> }>;
  /** Deletes the photo files that no item names. Never rejects. */
  sweepPhotos: () => Promise<void>;
  changeSettings: (changed: Partial<Settings>) => Promise<void>;
}

export function createInventory(
  { files, newId, now }: Services,
  database: Database,
  catalog: Catalog,
  initial: InventoryState,
): Inventory {
  const state = createStore(() => initial);
  // Without turns, a sweep could delete a photo between its copy and the write that names it.
  const inTurn = createQueue();

  async function commit(changes: Changes) {
    await writeItems(database, changes);
    state.setState(({ items }) => ({ items: applyChanges(items, changes) }));
  }

  async function removePhoto(photoUri: string | null) {
    if (photoUri !== null) await tidyUp(files.remove(photoPath(photoUri)));
  }

  // Photos go in first, under new names, so a failure at any point leaves the old data whole.
  async function commitWithPhotos(
    writes: ItemWrite[],
    removedIds: string[],
    onProgress?: OnProgress,
  ): Promise<Changes> {
    const saved: Item[] = [];
    const copied: string[] = [];
    try {
      for (const { item, newPhoto } of writes) {
        if (newPhoto === null) {
          saved.push(item);
          continue;
        }
        const photoUri = photoUriFor(newId());
        copied.push(photoUri);
        await files.copy(newPhoto, photoPath(photoUri));
        saved.push({ ...item, photoUri });
        onProgress?.(saved.length / writes.length);
      }
      await commit({ saved, removedIds });
      return { saved, removedIds };
    } catch (error) {
      await Promise.all(copied.map(removePhoto));
      throw error;
    }
  }

  async function save(item: Item, photo: PhotoChoice) {
    if (photo === 'unchanged') return commit({ saved: [item], removedIds: [] });

    const newPhoto = photo === 'removed' ? null : photo.picked;
    await commitWithPhotos([{ item: { ...item, photoUri: null }, newPhoto }], []);
    await removePhoto(item.photoUri);
  }

  return {
    catalog,
    state,

    add: (details, photo) =>
      inTurn(async () => {
        const id = newId();
        const createdAt = now().toISOString();
        await save({ id, ...details, photoUri: null, createdAt, updatedAt: createdAt }, photo);
        return id;
      }),

    update: (item, details, photo) =>
      inTurn(() => save({ ...item, ...details, updatedAt: nextUpdatedAt(item, now()) }, photo)),

    remove: (item) =>
      inTurn(async () => {
        await commit({ saved: [], removedIds: [item.id] });
        await removePhoto(item.photoUri);
      }),

    importItems: (writes, removedIds, onProgress) =>
      inTurn(async () => {
        const before = state.getState().items;
        const changes = await commitWithPhotos(writes, removedIds, onProgress);
        return { undo: () => inTurn(() => commit(reverseChanges(before, changes))) };
      }),

    sweepPhotos: () => tidyUp(inTurn(() => removeUnusedPhotos(files, state.getState().items))),

    changeSettings: (changed) =>
      inTurn(async () => {
        await database.executeBatch(settingsCommands(changed));
        state.setState(({ settings }) => ({ settings: { ...settings, ...changed } }));
      }),
  };
}
