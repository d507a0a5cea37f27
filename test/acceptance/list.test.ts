import { screen } from '@testing-library/react-native';
import { anItem, workedExample } from '../builders';
import { beginAdding, card, goBack, openApp, shownTitles, spoken, tap, type } from './app';

const SEARCH = 'Search by name, maker or model';

test('a fresh install shows an empty list with Add and Scan', async () => {
  await openApp();

  expect(screen.getByText('No items yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
});

test('two air conditioners are told apart by their names', async () => {
  await openApp();
  for (const name of ['Living', 'Bedroom']) {
    await beginAdding('Air conditioner', 2020);
    await type('Name', name);
    await tap('Save');
    await goBack();
  }

  expect(shownTitles()).toEqual(['Living', 'Bedroom']);
});

test('cards are grouped by status, the worst first', async () => {
  await openApp([
    anItem({ kindId: 'sofa' }),
    anItem({ purchaseYear: 2026 }),
    anItem({ purchaseYear: 2019 }),
    anItem({ purchaseYear: 2000 }),
  ]);

  expect(spoken('heading', /, 1 item$/)).toEqual([
    'Past, 1 item',
    'Consider soon, 1 item',
    'OK, 1 item',
    'No data, 1 item',
  ]);
});

test('a card without bars shows the item’s age', async () => {
  await openApp([anItem({ kindId: 'fryer', purchaseYear: 2019 })]);

  expect(screen.getByText('8 years old')).toBeVisible();
});

test('an approximate purchase year shows as "about"', async () => {
  await openApp([anItem({ purchaseYear: 2015, purchaseApprox: true })]);

  expect(card('Refrigerator')).toHaveTextContent(/about 2015/);
});

test.each([
  ['Household', 'Refrigerator'],
  ['Commercial', 'Commercial fryer'],
])('the %s filter leaves only the %s', async (filter, title) => {
  await openApp([anItem(), anItem({ kindId: 'fryer' })]);
  await tap(filter, 'radio');

  expect(shownTitles()).toEqual([title]);
});

test('the list opens with a line on this year', async () => {
  await openApp(workedExample());

  expect(spoken('button', /this year/)).toEqual(['2 to replace this year, ¥370,000']);
});

test('that line does not pass off items with no date as nothing to do', async () => {
  await openApp([anItem({ kindId: 'fryer' })]);

  expect(spoken('button', /this year/)).toEqual([
    'Nothing to replace this year, 1 item with no date yet',
  ]);
});

test('search narrows the list', async () => {
  await openApp([anItem({ kindId: 'tv', note: 'Serial 4471' }), anItem()]);
  await type(SEARCH, '４４７１');

  expect(shownTitles()).toEqual(['TV']);
});

test('a search that finds nothing offers the way back', async () => {
  await openApp([anItem()]);
  await type(SEARCH, 'piano');
  await tap('Show all items');

  expect(shownTitles()).toEqual(['Refrigerator']);
});

test('a Japanese phone gets the list in Japanese', async () => {
  await openApp([anItem({ makerId: 'panasonic', purchaseYear: 2015 })], { language: () => 'ja' });

  expect(spoken('button', /^冷蔵庫/)).toEqual([
    '冷蔵庫、パナソニック、2015年、買い替えの目安、そろそろ検討、あと1年、修理部品の保有、目安超過、3年超過',
  ]);
});
