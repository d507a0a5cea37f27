import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';
import type { Item } from '../../src/domain/item/item';
import { anExport, anItem, aPhotoUri, exportOf, manyItems } from '../builders';
import { aPhone } from '../phone';
import { aBackup, aZip } from '../transfers';
import { goBack, openTransfer, restart, tap } from './app';

async function openFile(file: Uint8Array, ontoItems: Item[] = []) {
  const phone = await openTransfer(ontoItems);
  phone.outside.fileToPick = file;
  await tap('Open a backup file');
  return phone;
}

test('items arrive on a new phone with their photos', async () => {
  const photoUri = aPhotoUri();
  const items = [anItem({ photoUri }), anItem({ replacedYear: 2026 })];
  const oldPhone = await openTransfer(items);
  await tap('Save backup');

  const newPhone = await restart(await aPhone());
  newPhone.outside.fileToPick = oldPhone.outside.savedFiles[0]?.bytes ?? null;
  await tap('Moving from another phone?');
  await tap('Open a backup file');
  await tap('Merge');
  await goBack();

  expect(await newPhone.storedItems()).toEqual(items);
  expect(newPhone.photos()).toEqual([photoUri]);
});

test('Replace with a backup of this very phone is no change', async () => {
  const items = [anItem({ photoUri: aPhotoUri() })];
  await openFile(await aBackup(items), items);
  await tap('Replace', 'radio');

  expect(screen.getByText('No change')).toBeVisible();
});

test('an export that was saved as a text file imports', async () => {
  const items = [anItem({ name: '台所' })];
  const phone = await openFile(strToU8(`\uFEFF${exportOf(items)}\r\n`));
  await tap('Merge');

  expect(await phone.storedItems()).toEqual(items);
});

test.each([
  ['Save backup', 'Last saved 15 June 2027'],
  ['Share backup', 'Shared on 15 June 2027'],
])('after "%s" the screen says "%s"', async (button, words) => {
  await openTransfer([anItem()]);
  await tap(button);

  expect(screen.getByText(words)).toBeVisible();
});

test('cancelling the folder picker does not count as saving', async () => {
  const phone = await openTransfer([anItem()]);
  phone.outside.picksAFolder = false;
  await tap('Save backup');

  expect(screen.getByText('No backup saved yet')).toBeVisible();
});

test('no working copy is left after saving one and opening it', async () => {
  const phone = await openTransfer([anItem({ photoUri: aPhotoUri() })]);
  await tap('Save backup');
  phone.outside.fileToPick = phone.outside.savedFiles[0]?.bytes ?? null;
  await tap('Open a backup file');
  await tap('Cancel');
  await goBack();

  expect(phone.scratchFiles()).toEqual([]);
});

test.each([
  ['another app’s zip', aZip({ 'notes.txt': 'hello' }), /isn't a backup from the app/],
  ['a zip with another items.json', aZip({ 'items.json': '[]' }), /isn't a backup from the app/],
  [
    'a JPEG',
    readFileSync('test/fixtures/released/1/photos/578921b7-a7af-46f3-9818-80485ffe75ce.jpg'),
    /isn't a backup from the app/,
  ],
  ['some other text', strToU8('hello'), /isn't a backup from the app/],
  ['half a backup', aZip({ 'items.json': anExport(manyItems(3)) }).slice(0, 150), /damaged/],
])('%s gets a clear message and changes nothing', async (_, file, message) => {
  const items = [anItem()];
  const phone = await openFile(file, items);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await phone.storedItems()).toEqual(items);
});

test('the Excel file is shared under a name with the date and time', async () => {
  const phone = await openTransfer([anItem()]);
  await tap('Share Excel file');

  expect(phone.outside.sharedFiles).toMatchObject([
    { name: 'replacement-planner-20270615-120000.xlsx' },
  ]);
});

test('the CSV is saved with a row for each item', async () => {
  const phone = await openTransfer(manyItems(3));
  await tap('As CSV');
  await tap('Save CSV');

  const lineCounts = phone.outside.savedFiles.map(
    ({ bytes }) => strFromU8(bytes).split('\r\n').length,
  );
  expect(lineCounts).toEqual([1 + 3]);
});
