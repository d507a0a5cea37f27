import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anItem, aPhotoUri, exportOf } from '../builders';
import {
  chooseReplace,
  goBack,
  goToTransfer,
  pasteIntoTransfer,
  restart,
  settle,
  spoken,
  tap,
} from './app';

const photoUri = aPhotoUri();
const ownItems = [anItem({ photoUri })];

async function replaceEverything(items: Item[]) {
  const phone = await pasteIntoTransfer(exportOf([anItem()]), items);
  await chooseReplace();
  return phone;
}

test('Undo brings back the items and photos that Replace removed', async () => {
  const phone = await replaceEverything(ownItems);
  await tap('Undo');
  await tap('Undo');

  expect(await phone.storedItems()).toEqual(ownItems);
  expect(phone.photos()).toEqual([photoUri]);
});

test.each([
  ['its items', ownItems],
  ['being empty', []],
])('after a restart, the phone can still go back to %s', async (_, items) => {
  const phone = await replaceEverything(items);
  await restart(phone);
  await goToTransfer();
  await tap('Go back to 15 June 2027 12:00');
  await tap('Undo');

  expect(await phone.storedItems()).toEqual(items);
});

test('going back in the middle of an import does not skip its result', async () => {
  const phone = await pasteIntoTransfer(exportOf([anItem()]), ownItems);
  let finishWriting = () => {};
  jest
    .spyOn(phone.database, 'executeBatch')
    .mockReturnValueOnce(new Promise<void>((resolve) => (finishWriting = resolve)));
  await chooseReplace();
  await goBack();
  finishWriting();
  await settle();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

describe('deleting the copies', () => {
  test('leaves no file that could hold a removed photo', async () => {
    const phone = await replaceEverything(ownItems);
    await tap('Delete these copies');

    expect([...phone.disk.keys()]).toEqual([]);
  });

  test('takes Undo away', async () => {
    await replaceEverything(ownItems);
    await tap('Delete these copies');

    expect(spoken('button', /^(Undo|Go back to)/)).toEqual([]);
  });
});
