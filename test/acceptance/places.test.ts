import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import {
  beginAdding,
  goBack,
  openApp,
  openItem,
  openTab,
  shownTitles,
  spoken,
  tap,
  type,
} from './app';

async function chooseParents() {
  const phone = await openApp([
    anItem({ name: 'Ours', place: 'Home', budgetYen: 1000 }),
    anItem({ name: 'Theirs', place: 'Parents', budgetYen: 2000 }),
    anItem({ name: 'Loose' }),
    anItem({ name: 'Our old', place: 'Home', replacedYear: 2026 }),
    anItem({ name: 'Their old', place: 'parents', replacedYear: 2026 }),
  ]);
  await tap('Parents');
  return phone;
}

test('a place filters the list', async () => {
  await chooseParents();

  expect(shownTitles()).toEqual(['Theirs']);
});

test('items with no place have a chip', async () => {
  await chooseParents();
  await tap('No place');

  expect(shownTitles()).toEqual(['Loose']);
});

describe.each([
  ['Plan', () => openTab('Plan'), /^2033/, '2033, ¥2,000, Theirs (Refrigerator)'],
  [
    'a year',
    () => openTab('Plan').then(() => tap(/^2033/)),
    /^Plan a year/,
    'Plan a year, Theirs, Replace around 2033',
  ],
  [
    'History',
    () => tap(/^Replaced items/),
    /Lasted/,
    'Their old, Refrigerator, 2020, parents, Replaced in 2026, Lasted 6 years',
  ],
])('%s', (_, open, name, onlyRow) => {
  beforeEach(async () => {
    await chooseParents();
    await open();
  });

  test('follows the chosen place', () => {
    expect(spoken('button', name)).toEqual([onlyRow]);
  });

  test('names the chosen place', () => {
    expect(screen.getByText('Showing: Parents')).toBeVisible();
  });
});

test('Add starts at the chosen place', async () => {
  await chooseParents();
  await beginAdding('TV');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Parents');
});

test('Scan starts at the chosen place', async () => {
  await chooseParents();
  await tap('Scan');
  await tap('Take a photo');
  await tap('Choose a kind');
  await tap('Freezer');
  await tap('Confirm');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Parents');
});

describe.each([
  ['a place', () => tap('Parents')],
  ['the commercial filter', () => tap('Commercial', 'radio')],
  ['a search', () => type(/^Search by/, 'piano')],
])('%s that would hide a saved item', (_, filter) => {
  beforeEach(async () => {
    await openApp([anItem({ place: 'Parents' })]);
    await filter();
    await beginAdding('TV', 2020);
    await type('Place', 'Home');
    await tap('Save');
  });

  test('is lifted', async () => {
    await goBack();
    expect(shownTitles()).toContain('TV');
  });

  test('is said to be lifted', () => {
    expect(
      screen.getByText('Saved. The filter was cleared so that you can see it.'),
    ).toBeOnTheScreen();
  });
});

test('a place stays chosen when its only item is replaced', async () => {
  await chooseParents();
  await openItem('Theirs');
  await tap('Replaced it');
  await tap('2027');
  await tap('Move to history');
  await goBack();

  expect(screen.getByRole('button', { name: 'Parents' })).toBeSelected();
});
