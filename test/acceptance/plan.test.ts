import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anItem } from '../builders';
import {
  card,
  openApp,
  openItem,
  openTab,
  shownTitles,
  spoken,
  tap,
  tapLabelled,
  type,
} from './app';

const household = [
  anItem({ kindId: 'gas-water-heater', purchaseYear: 2016, budgetYen: 240_000 }),
  anItem({ kindId: 'refrigerator', purchaseYear: 2015, budgetYen: 230_000 }),
  anItem({ kindId: 'smartphone', purchaseYear: 2023, budgetYen: 130_000, place: 'Pocket' }),
  anItem({ kindId: 'air-conditioner', name: 'Living', purchaseYear: 2018, budgetYen: 180_000 }),
  anItem({ kindId: 'air-conditioner', name: 'Bedroom', purchaseYear: 2021, budgetYen: 90_000 }),
  anItem({ kindId: 'drum-washer', name: 'Washer', purchaseYear: 2023, budgetYen: 250_000 }),
];

async function openPlan(items: Item[]) {
  const phone = await openApp(items);
  await openTab('Plan');
  return phone;
}

describe('the worked example', () => {
  beforeEach(() => openPlan(household));

  test('sums the budgets by year for ten years', () => {
    expect(spoken('button', /^20\d\d, ¥/)).toEqual([
      '2027, ¥370,000, 2 items',
      '2028, ¥230,000, 1 item',
      '2029, ¥0, 0 items',
      '2030, ¥0, 0 items',
      '2031, ¥180,000, 1 item',
      '2032, ¥0, 0 items',
      '2033, ¥250,000, 1 item',
      '2034, ¥90,000, 1 item',
      '2035, ¥0, 0 items',
      '2036, ¥0, 0 items',
    ]);
  });

  test('shows the monthly amount beside this year’s total', () => {
    expect(screen.getByLabelText('Set aside monthly, ¥9,571')).toBeVisible();
    expect(screen.getByLabelText('Due this year, ¥370,000')).toBeVisible();
  });

  test('puts every item on the timeline, soonest first', () => {
    expect(shownTitles()).toEqual([
      'Gas water heater',
      'Mobile phone',
      'Refrigerator',
      'Living',
      'Washer',
      'Bedroom',
    ]);
  });

  test('speaks both bars of a timeline row', () => {
    expect(spoken('button', /^Refrigerator/)).toEqual([
      'Refrigerator, Typical replacement, Consider soon, around 2028, Repair parts, Past, around 2024',
    ]);
  });

  test('opens an item from its row', async () => {
    await openItem('Washer');

    expect(screen.getByRole('heading', { name: 'Washer' })).toBeVisible();
  });

  test('lists a year’s items when it is tapped', async () => {
    await tap(/^2027, ¥/);

    expect(spoken('button', /¥/)).toEqual([
      'Gas water heater, 2016, around 2026, ¥240,000',
      'Mobile phone, 2023, Pocket, around 2027, ¥130,000',
    ]);
  });

  test('narrows to one place', async () => {
    await tapLabelled('Pocket');

    expect(shownTitles()).toEqual(['Mobile phone']);
    expect(screen.getByLabelText('Due this year, ¥130,000')).toBeVisible();
  });
});

test('the plan counts the items that it leaves out, and leads to what each lacks', async () => {
  await openPlan([
    ...household,
    anItem({ kindId: 'tv' }),
    anItem({ kindId: 'sofa', budgetYen: 80_000 }),
  ]);
  await tap(/^2 items left out/);

  expect(spoken('button', /^Enter/)).toEqual(['Enter a budget, TV', 'Enter the years, Sofa']);
});

test('a budget typed as ２３万 is kept in whole yen', async () => {
  await openPlan([anItem()]);
  await tap(/^1 item left out/);
  await tap(/^Enter a budget/);
  await type('Replacement budget (yen)', '２３万');
  await tap('Save');

  expect(screen.getByText('¥230,000')).toBeVisible();
});

test('only a bar that starts before the axis gets an arrow', async () => {
  await openPlan([anItem({ name: 'Old', purchaseYear: 2010 }), anItem({ name: 'New' })]);
  const hasArrow = (title: string) =>
    card(title).findAllByProps({ name: 'chevron-double-left' }).length > 0;

  expect(['Old', 'New'].filter(hasArrow)).toEqual(['Old']);
});

test('an empty plan offers Add', async () => {
  await openPlan([]);

  expect(screen.getByText('Nothing to plan yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});
