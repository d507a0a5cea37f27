import { strToU8, zipSync } from 'fflate';
import type { Item } from '../src/domain/item/item';
import type { ImportMode } from '../src/domain/transfer/planImport';
import { unpackBackup, writeBackup, type ImportSource } from '../src/storage/backupFile';
import type { Inventory } from '../src/storage/createInventory';
import { applyImport, previewImport } from '../src/storage/importing';
import { openInventory } from '../src/storage/openInventory';
import { nextId, THIS_YEAR } from './builders';
import { aPhone, type Phone } from './phone';
import { readFile } from './standIns/memoryFiles';

export type RunningPhone = Phone & { inventory: Inventory };

const ignoreProgress = () => undefined;

/** A phone whose data is open, without any screen. */
export async function aRunningPhone(items: Item[] = []): Promise<RunningPhone> {
  const phone = await aPhone(items);
  const inventory = await openInventory(phone.services);
  await inventory.sweepPhotos();
  return { ...phone, inventory };
}

export async function backupOf(phone: Phone): Promise<Uint8Array> {
  await writeBackup(phone.services, await phone.storedItems(), 'scratch/out.zip', ignoreProgress);
  return readFile(phone.disk, 'scratch/out.zip');
}

export function aZip(textsByName: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)])),
  );
}

export function importText(phone: RunningPhone, text: string, mode: ImportMode) {
  return importSource(phone, { text, photos: new Map() }, mode);
}

export async function importBackup(phone: RunningPhone, zip: Uint8Array, mode: ImportMode) {
  phone.disk.set('scratch/in.zip', zip);
  const backup = await unpackBackup(
    phone.services,
    'scratch/in.zip',
    `scratch/${nextId()}`,
    ignoreProgress,
  );
  if (!backup.ok) throw new Error(backup.reason);
  return importSource(phone, backup, mode);
}

async function importSource(
  { inventory, services }: RunningPhone,
  source: ImportSource,
  mode: ImportMode,
) {
  const outcome = await previewImport(source, inventory, services.files, THIS_YEAR);
  if (!outcome.ok) throw new Error(outcome.reason);
  return applyImport(outcome.preview, mode, inventory, ignoreProgress);
}
