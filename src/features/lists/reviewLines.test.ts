import { anItem, catalog, THIS_YEAR } from '../../../test/builders';
import type { Item } from '../../domain/item/item';
import { parseList } from '../../domain/lists/parseList';
import { readyItems, reviewLines } from './reviewLines';

const rows = parseList('冷蔵庫 2015年\nエアコン(寝室) 2018年', catalog, THIS_YEAR);

const addedTo = (owned: Item[], chosenPlace: string | null) =>
  readyItems(reviewLines(rows, owned, chosenPlace)).map((details) => anItem(details));

test('a line that names no place takes the chosen one', () => {
  expect(addedTo([], '実家').map(({ place }) => place)).toEqual(['実家', '寝室']);
});

test.each([
  [null, null],
  ['実家', '実家'],
  ['実家', null],
  [null, '実家'],
])('a list brought at %s and again at %s adds nothing the second time', (first, second) => {
  expect(addedTo(addedTo([], first), second)).toEqual([]);
});

test('the same line for another chosen place is another item', () => {
  expect(addedTo(addedTo([], '自宅'), '実家')).toMatchObject([
    { kindId: 'refrigerator', place: '実家' },
  ]);
});

test('a shop’s cell that holds no phone number goes to the note', () => {
  const table = '種類,購入年,販売店の電話番号\n冷蔵庫,2015,駅前の店';

  expect(parseList(table, catalog, THIS_YEAR).at(-1)).toMatchObject({
    shopPhone: null,
    note: '駅前の店',
  });
});
