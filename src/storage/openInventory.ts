import { createCatalog, type Catalog } from '../catalog/createCatalog';
import type { UserData } from '../domain/item/changes';
import type { Database, Files, Services } from '../services/types';
import { createInventory, type Inventory } from './createInventory';
import { DamagedDataError, NewerDataError } from './dataErrors';
import { readItems } from './itemTable';
import { migrate, readVersion } from './migrations';
import { storedPhotos } from './photoFiles';
import { loadReferenceTables } from './referenceTables';
import { readSavings } from './savingsTable';
import { hasDataSetAside } from './setAside';
import { INITIAL_SETTINGS, readSettings, type Settings } from './settingsTable';
import { listUndoCopies, pruneUndoCopies } from './undoCopies';

/** Rejects if any of the user's data cannot be read. It never starts afresh: this is the only copy. */
export async function openInventory(services: Services): Promise<Inventory> {
  const { bundledCatalog, files, logError } = services;
  const database = await services.openDatabase();
  await checkFile(database, files);
  await migrate(database);

  const catalog = createCatalog(bundledCatalog);
  // No setting is worth keeping the user from their items.
  const settings = (await readSettings(database).catch(logError)) ?? INITIAL_SETTINGS;
  const data = { items: await readItems(database), savings: await readSavings(database) };
  checkContents(data, catalog, settings);

  // The figures come from the bundle, so no damage to these tables can keep the user out.
  if (settings.catalogVersion !== catalog.version)
    await loadReferenceTables(database, bundledCatalog).catch(logError);

  const inventory = createInventory(services, database, catalog, { ...data, settings });
  inventory.sweepPhotos().catch(logError);
  pruneUndoCopies(services).catch(logError);
  return inventory;
}

async function checkFile(database: Database, files: Files): Promise<void> {
  if ((await readVersion(database)) === 0) {
    if (await hasHeldData(files)) throw new DamagedDataError('Files, but no database');
    return;
  }
  const { rows } = await database.execute('PRAGMA quick_check(items)');
  const [{ quick_check: verdict }] = rows as [{ quick_check: string }];
  if (verdict !== 'ok') throw new DamagedDataError(verdict);
}

async function hasHeldData(files: Files): Promise<boolean> {
  const [photos, copies] = [await storedPhotos(files), await listUndoCopies(files)];
  return photos.size > 0 || copies.length > 0 || hasDataSetAside(files);
}

// SQLite checks the file's structure, not what its cells hold.
function checkContents(
  { items, savings }: UserData,
  catalog: Catalog,
  { catalogVersion }: Settings,
): void {
  if ([...items, ...savings].some(({ updatedAt }) => !updatedAt.endsWith('Z')))
    throw new DamagedDataError('A row is cut short');

  if (items.every(({ kindId }) => catalog.kindIds.has(kindId))) return;
  // Kinds keep their ids for ever, so only a later catalog can have one that this one lacks.
  const isLater =
    (catalogVersion ?? '').localeCompare(catalog.version, 'en', { numeric: true }) > 0;
  throw isLater ? new NewerDataError('Unknown kind') : new DamagedDataError('Unknown kind');
}
