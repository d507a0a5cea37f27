import { createCatalog } from '../catalog/createCatalog';
import { tidyUp } from '../services/tidyUp';
import type { Services } from '../services/types';
import { createInventory, type Inventory } from './createInventory';
import { readItems } from './itemTable';
import { migrate, NewerDataError } from './migrations';
import { loadReferenceTables, readReferenceTables } from './referenceTables';
import { readSettings } from './settingsTable';

/** Rejects if anything cannot be read. It never starts afresh: this is the user's only copy. */
export async function openInventory(services: Services): Promise<Inventory> {
  const { bundledCatalog, files } = services;
  await tidyUp(files.emptyScratch());

  const database = await services.openDatabase();
  await migrate(database);

  const { version } = bundledCatalog;
  const settings = await readSettings(database);
  if (settings.catalogVersion !== version) await loadReferenceTables(database, bundledCatalog);
  const catalog = createCatalog({ version, ...(await readReferenceTables(database)) });

  const items = await readItems(database);
  // Kinds keep their ids for ever, so only a later catalog can have one that this one lacks.
  if (items.some((item) => !catalog.kindIds.has(item.kindId)))
    throw new NewerDataError('Unknown kind');

  const inventory = createInventory(services, database, catalog, {
    items,
    settings: { ...settings, catalogVersion: version },
  });
  void inventory.sweepPhotos();
  return inventory;
}
