import { readFileSync } from 'node:fs';
import { strFromU8 } from 'fflate';
import { anItem } from '../../test/builders';
import { aPhone, type Phone } from '../../test/phone';
import { aRunningPhone, importBackup, importText, running } from '../../test/transfers';
import type { Item } from '../domain/item/item';
import { photoUrisOf } from '../domain/item/photos';
import { photoPath } from './photoFiles';
import { settingsCommands } from './settingsTable';

const released = (name: string) => new Uint8Array(readFileSync(`test/fixtures/released/1/${name}`));
const text = strFromU8(released('export.txt'));
const items = (JSON.parse(text) as { items: Partial<Item>[] }).items.map((fields) =>
  anItem(fields),
);
const photoUris = [...photoUrisOf(items)];
const photosOn = ({ disk }: Phone) => photoUris.map((photoUri) => disk.get(photoPath(photoUri)));

async function aPhoneOfRelease1() {
  const phone = await aPhone();
  phone.changeDatabaseFile(() => released('planner.sqlite'));
  for (const photoUri of photoUris) phone.disk.set(photoPath(photoUri), released(photoUri));
  return phone;
}

describe.each([
  ['database', async () => running(await aPhoneOfRelease1())],
  [
    'backup',
    async () => {
      const phone = await aRunningPhone();
      await importBackup(phone, released('backup.zip'), 'merge');
      return phone;
    },
  ],
])('the %s of release 1', (_, open) => {
  test('opens with every item whole', async () => {
    expect((await open()).inventory.state.getState().items).toEqual(items);
  });

  test('opens with both photos', async () => {
    expect(photosOn(await open())).toEqual(photoUris.map(released));
  });
});

test('the export text of release 1 opens with every item whole', async () => {
  const phone = await aRunningPhone();
  await importText(phone, text, 'merge');

  expect(await phone.storedItems()).toEqual(items.map((item) => ({ ...item, photoUri: null })));
});

test.each([
  [null, '2027-01-07T01:01:00.000Z'],
  ['2027-01-07T01:05:30.000Z', '2027-01-07T01:06:00.000Z'],
  ['2027-01-08T00:00:00.000Z', null],
])(
  'with its last backup at %s, release 1’s changes have waited since %s',
  async (lastBackupAt, backupWaitingSince) => {
    const phone = await aPhoneOfRelease1();
    await phone.database.executeBatch(
      lastBackupAt
        ? settingsCommands({ lastBackupAt })
        : [["DELETE FROM settings WHERE key = 'lastBackupAt'"]],
    );

    expect((await running(phone)).inventory.state.getState().settings).toMatchObject({
      backupWaitingSince,
    });
  },
);
