import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Catalog } from '../catalog/createCatalog';
import { editTime } from '../domain/editTimes';
import type { Changes } from '../domain/item/changes';
import type { Item, ItemDetails, Photo, RecordDetails } from '../domain/item/item';
import { keepPhotos } from '../domain/item/photos';
import type { PlaceChoice } from '../domain/item/places';
import { successorOf } from '../domain/plan/history';
import { withSaving } from '../domain/plan/savings';
import { createQueue } from '../services/createQueue';
import type { Database, Services } from '../services/types';
import { createCommit, type InventoryState, type NewPhotos } from './createCommit';
import { removeUnnamed, storedPhotos } from './photoFiles';
import { settingsCommands, type Settings } from './settingsTable';

export type Inventory = ReturnType<typeof createInventory>;

/**
 * The user's data, and every way to change it. Changes take turns, and each reads its item when
 * its turn comes, so a screen that holds an older copy can never write that copy back.
 */
export function createInventory(
  services: Services,
  database: Database,
  catalog: Catalog,
  initial: InventoryState,
) {
  const { files, newId, now, logError } = services;
  const state = createStore(() => initial);
  const writeData = createCommit(services, database, state);
  const inTurn = createQueue();

  async function writeSettings(changed: Partial<Settings>) {
    await database.executeBatch(settingsCommands(changed));
    state.setState(({ settings }) => ({ settings: { ...settings, ...changed } }));
  }

  async function commit(changes: Changes, photos?: NewPhotos) {
    await writeData(changes, photos);
    if (state.getState().settings.backupWaitingSince === null)
      await writeSettings({ backupWaitingSince: now().toISOString() }).catch(logError);
  }

  function current(ids: readonly string[]): Item[] {
    const wanted = new Set(ids);
    const items = state.getState().items.filter(({ id }) => wanted.has(id));
    if (items.length < wanted.size) throw new Error('The item has been deleted');
    return items;
  }

  const rewrite = (ids: readonly string[], change: (item: Item) => Item) =>
    inTurn(() => commit({ saved: current(ids).map(change) }));

  /** Saving what is already there is no edit, which would win the next merge. */
  function edited<Value extends { updatedAt: string }>(
    value: Value,
    changes: Partial<NoInfer<Value>>,
  ): Value {
    const changed = { ...value, ...changes };
    return shallow(changed, value) ? value : { ...changed, updatedAt: editTime(now(), value) };
  }

  function newItem(details: ItemDetails): Item {
    const createdAt = editTime(now());
    return {
      ...details,
      id: newId(),
      otherPhotos: [],
      records: [],
      createdAt,
      updatedAt: createdAt,
    };
  }

  return {
    catalog,
    state,

    async add(details: ItemDetails): Promise<Item> {
      const item = newItem(details);
      await inTurn(() => commit({ saved: [item] }));
      return item;
    },

    async addAll(details: readonly ItemDetails[]): Promise<Item[]> {
      const items = details.map(newItem);
      await inTurn(() => commit({ saved: items }));
      return items;
    },

    update: (id: string, changes: Partial<ItemDetails>) =>
      rewrite([id], (item) => edited(item, changes)),

    remove: (ids: readonly string[]) => inTurn(() => commit({ removedIds: ids })),

    /** Returns an item from the history. Its successor is deleted, or stays as an item of its own. */
    bringBack: (id: string, successorFate: 'keep' | 'delete') =>
      inTurn(() => {
        const restored = current([id]).map((item) => edited(item, { replacedYear: null }));
        const successor = successorOf(id, state.getState().items);
        if (successor === null) return commit({ saved: restored });
        return successorFate === 'delete'
          ? commit({ saved: restored, removedIds: [successor.id] })
          : commit({ saved: [...restored, edited(successor, { predecessorId: null })] });
      }),

    /** Gives each of the items a record of its own, in one transaction. */
    addRecord: (ids: readonly string[], details: RecordDetails) =>
      rewrite(ids, (item) => ({
        ...item,
        records: [...item.records, { id: newId(), ...details, updatedAt: editTime(now()) }],
      })),

    updateRecord: (id: string, recordId: string, details: RecordDetails) =>
      rewrite([id], (item) => ({
        ...item,
        records: item.records.map((record) =>
          record.id === recordId ? edited(record, details) : record,
        ),
      })),

    removeRecord: (id: string, recordId: string) =>
      rewrite([id], (item) => ({
        ...item,
        records: item.records.filter((record) => record.id !== recordId),
      })),

    addPhoto: (id: string, photo: Photo) =>
      rewrite([id], (item) =>
        photo.type === 'product' && item.photoUri === null
          ? edited(item, { photoUri: photo.uri })
          : { ...item, otherPhotos: [...item.otherPhotos, photo] },
      ),

    removePhoto: (id: string, photoUri: string) =>
      rewrite([id], (item) => keepPhotos(item, (uri) => uri !== photoUri)),

    setSaving: (place: PlaceChoice, yen: number) =>
      inTurn(() => commit({ savings: withSaving(state.getState().savings, place, yen, now()) })),

    applyImport: (changes: Changes, photos?: NewPhotos) => inTurn(() => commit(changes, photos)),

    /** Deletes the photo files that no item names. */
    sweepPhotos: () =>
      inTurn(async () =>
        removeUnnamed(services, [...(await storedPhotos(files))], state.getState().items),
      ),

    changeSettings: (changed: Partial<Settings>) => inTurn(() => writeSettings(changed)),
  };
}
