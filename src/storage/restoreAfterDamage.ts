import { NO_DATA } from '../domain/item/changes';
import { planImport } from '../domain/transfer/planImport';
import type { OnProgress, Services } from '../services/types';
import { applyImport, type PendingImport } from './importing';
import { openInventory } from './openInventory';
import { setDataAside } from './setAside';

/** Sets the damaged data aside, and fills a new database from a backup that has already been read. */
export async function restoreAfterDamage(
  services: Services,
  pending: PendingImport,
  onProgress: OnProgress,
): Promise<void> {
  await setDataAside(services);
  const inventory = await openInventory(services);
  const plan = planImport({ ...NO_DATA, photos: new Set() }, pending.incoming, 'replace');
  await applyImport(inventory, pending, plan, onProgress);
}
