import { aTimedItem, catalog } from '../../../test/builders';
import type { Item } from '../item/item';
import { indexItems } from './indexItems';
import { search } from './matching';

const wanted = aTimedItem({
  name: 'リビング',
  makerId: 'panasonic',
  model: 'NR-F507T',
  place: '実家',
  note: 'ほしょうは5年',
});
const other = aTimedItem({ kindId: 'sofa', makerFree: '町の工房' });
const index = indexItems([wanted, other], catalog);

test.each([
  ['name, in hiragana', 'りびんぐ'],
  ['kind, by a search word', 'FRIDGE'],
  ['maker, by an older name', 'ﾅｼｮﾅﾙ'],
  ['model, in full width', 'ｎｒーｆ５０７'],
  ['model, without its hyphen', 'nrf507'],
  ['place', '実家'],
  ['note, in katakana', 'ホショウ'],
  ['place and kind together', '実家\u3000冷蔵庫'],
])('search finds an item by its %s', (_, query) => {
  expect(search(index, query)).toEqual([wanted]);
});

test('search finds a maker that was typed', () => {
  expect(search(index, '工房')).toEqual([other]);
});

test('ー is a letter, so ソニー does not find パナソニック', () => {
  expect(search(index, 'ソニー')).toEqual([]);
});

test.each(['.', '(', '[a-z]', '\\', '*', '^', 'x|'])('the query %s is only text', (query) => {
  expect(search(index, query)).toEqual([]);
});

function finds(query: string, details: Partial<Item>): boolean {
  return search(indexItems([aTimedItem(details)], catalog), query).length > 0;
}

test.each([
  ['creme', { name: 'Crème' }],
  ["mum's", { name: 'Mum’s' }],
  ['ひたち', { makerId: 'hitachi' }],
  ['iPhone', { kindId: 'smartphone', makerId: 'apple' }],
])('%s finds %j', (query, details) => {
  expect(finds(query, details)).toBe(true);
});

test.each([
  ['iPhone', { kindId: 'smartphone', makerId: 'samsung' }],
  ['iPhone', { kindId: 'computer', makerId: 'apple' }],
  ['テレビ', { kindId: 'intercom' }],
  ['カス', { kindId: 'gas-stove' }],
])('%s does not find %j', (query, details) => {
  expect(finds(query, details)).toBe(false);
});

test('a very long word finds nothing, without an error', () => {
  expect(search(index, 'あ'.repeat(100_000))).toEqual([]);
});

test('every word of a search has to match', () => {
  expect(search(index, '実家 sofa')).toEqual([]);
});
