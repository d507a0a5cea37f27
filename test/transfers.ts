import { strToU8, zipSync } from 'fflate';
import type { Item } from '../src/domain/item/item';
import { planImport, type ImportMode } from '../src/domain/transfer/planImport';
import type { AppPath } from '../src/services/types';
import { openImportFile, writeBackup, type ImportSource } from '../src/storage/backupFile';
import type { Inventory } from '../src/storage/createInventory';
import { importWithUndo, readImport } from '../src/storage/importing';
import { openInventory } from '../src/storage/openInventory';
import { storedPhotos } from '../src/storage/photoFiles';
import type { UndoCopy } from '../src/storage/undoCopies';
import { catalog, nextId, THIS_YEAR } from './builders';
import { aPhone, type Phone } from './phone';
import { readFile } from './standIns/memoryFiles';

export type RunningPhone = Phone & { inventory: Inventory };

const ignoreProgress = () => undefined;

/** A phone whose data is open, without any screen. */
export async function aRunningPhone(items: Item[] = []): Promise<RunningPhone> {
  return running(await aPhone(items));
}

export async function running(phone: Phone): Promise<RunningPhone> {
  const inventory = await openInventory(phone.services);
  await inventory.sweepPhotos();
  return { ...phone, inventory };
}

export async function backupOf(phone: Phone): Promise<Uint8Array> {
  await writeBackup(phone.services, await phone.storedData(), 'scratch/out.zip', ignoreProgress);
  return readFile(phone.disk, 'scratch/out.zip');
}

export const aBackup = async (items: Item[]) => backupOf(await aPhone(items));

export function aZip(textsByName: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)])),
  );
}

export function importText(phone: RunningPhone, text: string, mode: ImportMode) {
  return importSource(phone, { text, backup: null }, mode);
}

export function importBackup(phone: RunningPhone, zip: Uint8Array, mode: ImportMode) {
  phone.disk.set('scratch/in.zip', zip);
  return importFile(phone, 'scratch/in.zip', mode);
}

export const goBackTo = (phone: RunningPhone, copy: UndoCopy) =>
  importFile(phone, copy.path, 'replace');

async function importFile(phone: RunningPhone, file: AppPath, mode: ImportMode) {
  const source = await openImportFile(phone.services, file, `scratch/${nextId()}`, ignoreProgress);
  if (!source.ok) throw new Error(source.reason);
  return importSource(phone, source, mode);
}

async function importSource(
  { inventory, services }: RunningPhone,
  source: ImportSource,
  mode: ImportMode,
) {
  const pending = readImport(source, catalog.kindIds, THIS_YEAR);
  if (!pending.ok) throw new Error(pending.reason);
  const own = { ...inventory.state.getState(), photos: await storedPhotos(services.files) };
  return importWithUndo(
    services,
    inventory,
    pending,
    planImport(own, pending.incoming, mode),
    ignoreProgress,
  );
}
