import { anItem, aRecord, aSaving, catalog, NOW, workedExample } from '../../../test/builders';
import { NO_DATA } from '../../domain/item/changes';
import type { Item } from '../../domain/item/item';
import { ALL_PLACES } from '../../domain/item/places';
import { en } from '../../text/en';
import { ja } from '../../text/ja';
import { PRINT_PARTS, printoutHtml, type PrintOptions } from './printout';

function print(items: Item[], options: Partial<PrintOptions> = {}) {
  const all = { place: ALL_PLACES, parts: PRINT_PARTS, withPrices: true, ...options };
  return printoutHtml({ items, savings: [aSaving()] }, all, catalog, en, NOW);
}

test('users’ text prints as text, in every part', () => {
  const hostile = '<img src=x>';
  const item = anItem({
    purchaseYear: 2000,
    name: hostile,
    place: hostile,
    model: hostile,
    makerFree: hostile,
    records: [aRecord({ text: hostile })],
  });

  expect(new Set(print([item], { place: hostile }).match(/(<|&#60;)img/g))).toEqual(
    new Set(['&#60;img']),
  );
});

test.each([
  ['its date', '15 June 2027'],
  ['the disclaimer', 'do not guarantee or predict failure'],
  ['its sources', 'Cabinet Office, March 2023, as reported by a third party'],
  ['a year’s total', '¥370,000'],
  ['the monthly amount', '¥22,100'],
  ['an old item’s signs', 'The water temperature jumps'],
  ['the signs’ source', 'Sources: Ono City'],
])('the printout has %s', (_, words) => {
  expect(print(workedExample())).toContain(words);
});

test('without prices, no amount is anywhere on it', () => {
  const items = [...workedExample(), anItem({ records: [aRecord({ costYen: 28_000 })] })];

  expect(print(items, { withPrices: false })).not.toContain('¥');
});

test('only the ticked parts are printed', () => {
  expect(print(workedExample(), { parts: ['budget'] }).match(/(?<=<h2>)[^<]+/g)).toEqual([
    'Budget by year',
  ]);
});

test('a sign that was found is printed, even with checks off', () => {
  expect(
    print([anItem({ checksOff: true, records: [aRecord({ type: 'sign' })] })], {
      parts: ['signs'],
    }),
  ).toContain('A sign was found');
});

test('another place’s items are left off', () => {
  expect(print([anItem({ name: 'Theirs', place: 'Parents' })], { place: 'Home' })).not.toContain(
    'Theirs',
  );
});

test('a replaced machine’s records are still printed', () => {
  const machine = anItem({
    kindId: 'ice-machine',
    replacedYear: 2026,
    records: [aRecord({ type: 'check', day: '2024-02-29' })],
  });

  expect(print([machine], { parts: ['records'] })).toContain('29 February 2024');
});

test('a Japanese printout says so, for the right glyphs', () => {
  expect(
    printoutHtml(NO_DATA, { place: ALL_PLACES, parts: [], withPrices: true }, catalog, ja, NOW),
  ).toContain('<html lang="ja">');
});
