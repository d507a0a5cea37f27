import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';
import { anExport, anItem, manyItems } from '../builders';
import { aPhone } from '../phone';
import { aZip } from '../transfers';
import { goBack, openTransfer, restart, tap } from './app';

test('items arrive on a new phone with their photos', async () => {
  const items = [anItem({ photoUri: 'photos/fridge.jpg' }), anItem({ replacedYear: 2026 })];
  const oldPhone = await openTransfer(items);
  await tap('Save backup');

  const newPhone = await restart(await aPhone());
  newPhone.outside.fileToPick = oldPhone.outside.savedFiles[0]?.bytes ?? null;
  await tap('Moving from another phone?');
  await tap('Open a backup file');
  await tap('Merge');
  await goBack();

  expect(await newPhone.itemsWithPhotoContents()).toEqual(items);
});

test('the screen shows when a backup was last saved', async () => {
  await openTransfer([anItem()]);
  await tap('Save backup');

  expect(screen.getByText('Last saved 15 June 2027')).toBeVisible();
});

test('cancelling the folder picker does not count as saving', async () => {
  const phone = await openTransfer([anItem()]);
  phone.outside.picksAFolder = false;
  await tap('Save backup');

  expect(screen.getByText('No backup saved yet')).toBeVisible();
});

test('sharing does not count as saving', async () => {
  const phone = await openTransfer([anItem()]);
  await tap('Share backup');

  expect(phone.outside.sharedFiles).toMatchObject([
    { name: 'replacement-planner-20270615-120000.zip' },
  ]);
  expect(screen.getByText('No backup saved yet')).toBeVisible();
});

test('no working copy is left after saving one and opening it', async () => {
  const phone = await openTransfer([anItem({ photoUri: 'photos/own.jpg' })]);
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
  ['half a backup', aZip({ 'items.json': anExport(manyItems(3)) }).slice(0, 150), /damaged/],
  ['a file that is no zip', strToU8('hello'), /not a zip file/],
])('%s gets a clear message and changes nothing', async (_, file, message) => {
  const items = [anItem()];
  const phone = await openTransfer(items);
  phone.outside.fileToPick = file;
  await tap('Open a backup file');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await phone.storedItems()).toEqual(items);
});

test('the CSV is saved with a row for each item', async () => {
  const phone = await openTransfer(manyItems(3));
  await tap('Save CSV');

  const lineCounts = phone.outside.savedFiles.map(
    ({ bytes }) => strFromU8(bytes).split('\r\n').length,
  );
  expect(lineCounts).toEqual([1 + 3]);
});
