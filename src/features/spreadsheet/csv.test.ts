import { parse } from 'papaparse';
import { anItem, catalog, THIS_YEAR } from '../../../test/builders';
import type { Item } from '../../domain/item/item';
import { en } from '../../text/en';
import { ja } from '../../text/ja';
import { toCsv } from './csv';
import { itemsTable } from './table';

function rowFor(details: Partial<Item>) {
  const csv = toCsv(itemsTable([anItem(details)], catalog, THIS_YEAR, en));
  return parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('the file starts with the byte order mark that Japanese Excel needs', () => {
  expect(toCsv(itemsTable([anItem()], catalog, THIS_YEAR, ja))).toMatch(/^\uFEFF種類,名前,/);
});

test('a row has both end years, their sources and the status', () => {
  expect(rowFor({ purchaseYear: 2015, customPartsYears: 7.5 })).toMatchObject({
    'Typical replacement: end year': '2028',
    'Typical replacement: source':
      'Government consumer survey, average use · Cabinet Office · March 2023 · as reported by a third party',
    'Repair parts: end year': '2022',
    'Repair parts: source': 'Your manual',
    Status: 'Past',
  });
});

test('a missing figure is an empty cell', () => {
  expect(rowFor({ kindId: 'sofa' })).toMatchObject({
    'Repair parts: end year': '',
    'Repair parts: source': '',
    Status: 'No data',
  });
});

test('a row has the place, the budget and the note', () => {
  expect(rowFor({ place: '2階', budgetYen: 230_000, note: 'One, "two"\nthree' })).toMatchObject({
    Place: '2階',
    'Replacement budget (yen)': '230000',
    Note: 'One, "two"\nthree',
  });
});

test('a replaced item is marked as such', () => {
  expect(rowFor({ replacedYear: 2026 })).toMatchObject({
    Status: 'Replaced',
    'Year replaced': '2026',
  });
});

test.each([
  '=1+1',
  '+81',
  '-1',
  '@SUM(A1)',
  '＝1+1',
  '=1+1\nsecond line',
  '00123',
  '3-1',
  '1E5',
  '(100)',
  'MAR-10',
  'TRUE',
  '19355448107053',
])('the text %j stays text', (note) => {
  expect(rowFor({ note })?.Note).toBe(`'${note}`);
});
