import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anItem } from '../builders';
import { openApp, pasteIntoTransfer, spoken, tap, tapLabelled, type } from './app';

const NOTE = ['冷蔵庫 2015/4/6 23万円', 'ブラビア 8年前 約13万', '合計 360,000円'].join('\n');

async function openBringAList(items: Item[] = []) {
  const phone = await openApp(items);
  await tap('Add');
  await tap('Add several');
  await tapLabelled('Bring a list that you already keep');
  return phone;
}

async function pasteList(text: string, ontoItems?: Item[]) {
  const phone = await openBringAList(ontoItems);
  phone.outside.clipboard = text;
  await tap('Paste');
  return phone;
}

test('the review accounts for every line', async () => {
  await pasteList(`${NOTE}\n象印の炊飯器 3万2千円`);

  expect(screen.getByText('4 lines: 2 ready, 1 to answer, 1 left out')).toBeVisible();
});

test('a line that is left out shows why, above its own text', async () => {
  await pasteList(NOTE);

  expect(spoken('button', /合計/)).toEqual([
    expect.stringMatching(/Looks like a total, 合計 360,000円$/),
  ]);
});

test('the ready lines are added as they were read', async () => {
  const phone = await pasteList(NOTE);
  await tap('Add 2 items');

  expect(await phone.storedItems()).toMatchObject([
    { kindId: 'refrigerator', purchaseYear: 2015, pricePaidYen: 230_000 },
    { kindId: 'tv', makerId: 'sony', purchaseYear: 2019, purchaseApprox: true },
  ]);
});

test('a missing age is asked right there', async () => {
  const phone = await pasteList('炊飯器 3万2千円');
  await tap('Rice cooker, about 3 years old');
  await tap('Add 1 item');

  expect(await phone.storedItems()).toMatchObject([{ kindId: 'rice-cooker', purchaseYear: 2024 }]);
});

test('a missing kind is asked right there', async () => {
  const phone = await pasteList('おばあちゃんのあれ 2015年 3万円');
  await tap('Choose a kind');
  await tap('Freezer');
  await tap('Add 1 item');

  expect(await phone.storedItems()).toMatchObject([{ kindId: 'freezer', purchaseYear: 2015 }]);
});

test('an unanswered line is not dropped without a question', async () => {
  const { outside } = await pasteList(`${NOTE}\n炊飯器 3万円`);
  await tap('Add 2 items');

  expect(outside.questions).toMatchObject([{ title: '1 line without a kind or an age' }]);
});

test('a line that counts several offers one more', async () => {
  const phone = await pasteList('テレビ 2台 2016年');
  await tap('One more');
  await tap('Add 2 items');

  expect(await phone.storedItems()).toMatchObject([{ kindId: 'tv' }, { kindId: 'tv' }]);
});

test('a line can be corrected', async () => {
  const phone = await pasteList(NOTE);
  await tap(/^Edit this line, Refrigerator/);
  await type('Price paid (yen)', '19万');
  await tap('Done');
  await tap('Add 2 items');

  expect(await phone.storedItems()).toMatchObject([{ pricePaidYen: 190_000 }, {}]);
});

describe('a line that is already here', () => {
  const owned = [anItem({ purchaseYear: 2015 })];

  test('starts unticked', async () => {
    await pasteList(NOTE, owned);

    expect(screen.getByRole('checkbox', { name: 'Refrigerator' })).not.toBeChecked();
  });

  test('can be included all the same', async () => {
    const phone = await pasteList(NOTE, owned);
    await tap('Refrigerator', 'checkbox');
    await tap('Add 2 items');

    expect(await phone.storedItems()).toHaveLength(3);
  });
});

test('a line that only shares its kind gets a hint', async () => {
  await pasteList(NOTE, [anItem({ purchaseYear: 2001 })]);

  expect(screen.getByText('You already have one of this kind')).toBeVisible();
});

test('Undo removes only what was added', async () => {
  const owned = [anItem()];
  const phone = await pasteList(NOTE, owned);
  await tap('Add 2 items');
  await tap('Undo');

  expect(await phone.storedItems()).toEqual(owned);
});

test.each(['lists/excel-shift-jis.csv', 'lists/sheet.xlsx', 'released/1/items-ja.csv'])(
  'the file %s opens',
  async (path) => {
    const { outside } = await openBringAList();
    outside.fileToPick = new Uint8Array(readFileSync(`test/fixtures/${path}`));
    await tap('Open a file');

    expect(screen.getByRole('checkbox', { name: 'Refrigerator' })).toBeChecked();
  },
);

test('a list past 2,000 lines is refused', async () => {
  await pasteList('冷蔵庫 2015年\n'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 2,000 lines or 5 MB/);
});

test('a list pasted into Transfer has a way here from its rejection', async () => {
  const phone = await pasteIntoTransfer(NOTE);
  await tap('Read it as a list of things');
  await tap('Add 2 items');

  expect(await phone.storedItems()).toHaveLength(2);
});
