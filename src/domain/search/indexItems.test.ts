import { aTimedItem, catalog } from '../../../test/builders';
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

test('every word of a search has to match', () => {
  expect(search(index, '実家 sofa')).toEqual([]);
});
