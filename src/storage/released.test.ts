import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { aPhone } from '../../test/phone';
import { createMemoryDatabase } from '../../test/standIns/memoryDatabase';
import { aRunningPhone, importBackup, importText } from '../../test/transfers';
import { openInventory } from './openInventory';

const released = (name: string) => readFileSync(`test/fixtures/released/1/${name}`);
const text = released('export.txt').toString();
const { items } = JSON.parse(text) as { items: { photoUri: string | null }[] };

test('the database of release 1 opens whole', async () => {
  const database = createMemoryDatabase(await initSqlJs(), released('planner.sqlite'));
  const { services } = await aPhone([], { openDatabase: async () => database });

  expect((await openInventory(services)).state.getState().items).toMatchObject(items);
});

test('the export text of release 1 opens whole', async () => {
  const phone = await aRunningPhone();
  await importText(phone, text, 'merge');

  expect(await phone.storedItems()).toMatchObject(
    items.map((item) => ({ ...item, photoUri: null })),
  );
});

test('the backup of release 1 opens with its photos', async () => {
  const phone = await aRunningPhone();
  await importBackup(phone, released('backup.zip'), 'merge');

  expect(await phone.storedItems()).toHaveLength(7);
  expect(phone.photoFiles()).toHaveLength(2);
});
