import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anExport, anItem, edited, manyItems } from '../builders';
import { aPhone } from '../phone';
import {
  failNextWrite,
  goBack,
  openTransfer,
  restart,
  settle,
  shownTitles,
  tap,
  type,
} from './app';

async function paste(text: string, ontoItems: Item[] = []) {
  const phone = await openTransfer(ontoItems);
  phone.outside.clipboard = text;
  await tap('Paste');
  return phone;
}

test('three exported items are restored on an empty phone, without their photos', async () => {
  const items = ['One', 'Two', 'Three'].map((name) =>
    anItem({ name, photoUri: `photos/${name}.jpg` }),
  );
  const oldPhone = await openTransfer(items);
  await tap('Export 3 items');

  const newPhone = await restart(await aPhone());
  await tap('Moving from another phone?');
  await type('Or paste the text here', oldPhone.outside.clipboard);
  await tap('Check this text');
  expect(screen.getByText('3 items, 3 photos missing')).toBeVisible();

  await tap('Replace');
  await tap('Show my items');
  expect(shownTitles()).toEqual(['One', 'Two', 'Three']);
  expect(await newPhone.storedItems()).toEqual(items.map((item) => ({ ...item, photoUri: null })));
});

test('"hello" is rejected, and the data is unchanged', async () => {
  const items = [anItem()];
  const phone = await paste('hello', items);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This text isn't an export from the app/);
  expect(await phone.storedItems()).toEqual(items);
});

test('a cut-off export is named as such', async () => {
  await paste(anExport(manyItems(2)).slice(0, 500));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /isn't an export from the app\sIt is cut off/,
  );
});

test('an empty clipboard is not a rejection', async () => {
  await paste('');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The clipboard is empty/);
});

test('the preview says what each choice would add, update and remove', async () => {
  const shared = anItem();
  await paste(anExport([edited(shared, { name: 'Newer' }), ...manyItems(2)]), [
    shared,
    ...manyItems(3),
  ]);

  expect(screen.getByText('Add 2, update 1, remove 0')).toBeVisible();
  expect(screen.getByText('Add 2, update 1, remove 3')).toBeVisible();
});

test('the preview names what is skipped, and why', async () => {
  await paste(anExport([anItem(), anItem({ name: 'Bedroom', purchaseYear: null })]));

  expect(screen.getByText('Bedroom: it has no year')).toBeVisible();
});

test('with no usable item, neither Merge nor Replace is offered', async () => {
  await paste(anExport([anItem({ kindId: 'hoverboard' })]), [anItem()]);

  expect(screen.getByText('1 item skipped')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Merge|Replace)$/ })).toBeNull();
});

test('Replace asks first, naming how many items go', async () => {
  const items = manyItems(2);
  const phone = await paste(anExport([anItem()]), items);
  phone.outside.confirms = false;
  await tap('Replace');

  expect(phone.outside.questions[0]?.message).toMatch(/^2 items will be removed/);
  expect(await phone.storedItems()).toEqual(items);
});

test('Undo brings back the items and photos that Replace removed', async () => {
  const items = [anItem({ photoUri: 'photos/own.jpg' })];
  const phone = await paste(anExport([anItem()]), items);
  await tap('Replace');
  await tap('Undo');
  await goBack();

  expect(await phone.itemsWithPhotoContents()).toEqual(items);
});

test('a second import does not take away the first one’s Undo', async () => {
  const items = [anItem()];
  const phone = await paste(anExport([anItem()]), items);
  await tap('Replace');
  await tap('Paste');
  await tap('Merge');
  await tap('Undo');
  await tap('Undo');

  expect(await phone.storedItems()).toEqual(items);
});

test('going back in the middle of an import does not skip its Undo', async () => {
  const phone = await paste(anExport([anItem()]), [anItem()]);
  let finishWriting = () => {};
  jest
    .spyOn(phone.database, 'executeBatch')
    .mockReturnValueOnce(new Promise<void>((resolve) => (finishWriting = resolve)));
  await tap('Replace');
  await goBack();
  finishWriting();
  await settle();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a removed item’s photo is deleted only on leaving the screen', async () => {
  const phone = await paste(anExport([anItem()]), [anItem({ photoUri: 'photos/own.jpg' })]);
  await tap('Replace');
  expect(phone.photoFiles()).toEqual(['own.jpg']);

  await goBack();
  expect(phone.photoFiles()).toEqual([]);
});

test('a failed import says that nothing was changed', async () => {
  const phone = await paste(anExport([anItem()]));
  failNextWrite(phone);
  await tap('Merge');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't import, so nothing was changed/);
});

test.each([
  [40, /chat apps may cut it off. The backup file is safer/],
  [1500, /^Couldn't copy.*use the backup file/],
])('exporting %i items points to the backup file', async (count, message) => {
  await openTransfer(manyItems(count));
  await tap(/^Export/);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});
