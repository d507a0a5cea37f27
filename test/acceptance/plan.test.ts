import { screen } from '@testing-library/react-native';
import { noonOf } from '../../src/domain/days';
import type { Item } from '../../src/domain/item/item';
import { anItem, workedExample } from '../builders';
import {
  card,
  goBack,
  leaveField,
  openApp,
  openItem,
  openTab,
  returnToForeground,
  shownTitles,
  spoken,
  tap,
  type,
} from './app';

async function openPlan(items: Item[]) {
  const phone = await openApp(items);
  await openTab('Plan');
  return phone;
}

async function enterSavings(typed: string) {
  await tap(/^Saved so far/);
  await type(/^Saved for/, typed);
  await tap('Save');
}

const monthly = () => screen.getByLabelText(/^Set aside monthly/);

describe('the worked example', () => {
  beforeEach(async () => {
    await openPlan(workedExample());
    await enterSavings('20万');
  });

  async function planTheRefrigerator() {
    await tap('Timeline', 'radio');
    await tap(/^Plan a year, Refrigerator/);
  }

  test('leads with the monthly amount', () => {
    expect(monthly()).toHaveAccessibleName(/¥22,100, to the end of 2028, Then ¥11,000 a month/);
  });

  test('has a row a year, with its items’ names', () => {
    expect(spoken('button', /^20\d\d, ¥/)).toEqual([
      '2027, ¥370,000, Gas water heater, Mobile phone',
      '2028, ¥230,000, Refrigerator',
      '2030, ¥40,000, Rice cooker (planned)',
      '2031, ¥180,000, Air conditioner',
      '2032, ¥130,000, Mobile phone (again)',
      '2033, ¥250,000, Washing machine (front-load)',
      '2036, ¥130,000, Mobile phone (again)',
    ]);
  });

  test('names the items with no date', () => {
    expect(spoken('button', /^No date/)).toEqual([
      'No date yet, ¥120,000, Iron, Dishwasher · spread over ten years',
    ]);
  });

  test('puts every item on the timeline, in order of replacement', async () => {
    await tap('Timeline', 'radio');

    expect(shownTitles()).toEqual([
      'Gas water heater',
      'Mobile phone',
      'Refrigerator',
      'Rice cooker',
      'Air conditioner',
      'Washing machine (front-load)',
      'Iron',
      'Dishwasher',
    ]);
  });

  test('lists a year’s items when it is tapped', async () => {
    await tap(/^2027, ¥/);

    expect(spoken('button', /^Plan a year/)).toEqual([
      'Plan a year, Gas water heater, Due now',
      'Plan a year, Mobile phone, Replace around 2027',
    ]);
  });

  test('shows what a year would do to the monthly amount', async () => {
    await planTheRefrigerator();

    expect(spoken('button', /^2030, ¥/)).toEqual(['2030, ¥15,200 a month']);
  });

  test('follows a planned year', async () => {
    await planTheRefrigerator();
    await tap(/^2030/);
    await tap('Budget', 'radio');

    expect(monthly()).toHaveAccessibleName(/¥15,200, for the next twelve months, Then ¥13,400/);
  });
});

describe('planning a year from Detail', () => {
  async function planFor2030() {
    const phone = await openApp([anItem({ kindId: 'microwave', purchaseYear: 2022 })]);
    await openItem('Microwave oven');
    await tap('Plan a year');
    await tap('2030, Parts end around 2030');
    return phone;
  }

  test('takes two taps, and the card then says so', async () => {
    await planFor2030();
    await goBack();

    expect(card('Microwave oven')).toHaveTextContent(/Planned for 2030/);
  });

  test('can be cleared', async () => {
    const phone = await planFor2030();
    await tap('Plan a year');
    await tap('Clear the planned year');

    expect(await phone.storedItems()).toMatchObject([{ plannedYear: null }]);
  });
});

test('Detail marks an amount that is only the price paid', async () => {
  await openApp([anItem({ pricePaidYen: 250_000 })]);
  await openItem('Refrigerator');

  expect(spoken('button', /^Replace around/)).toEqual([
    'Replace around 2033, ¥250,000 (price paid)',
  ]);
});

test('a year whose items have no amounts does not look empty', async () => {
  await openPlan([anItem()]);

  expect(spoken('button', /^2033/)).toEqual(['2033, No amount yet, Refrigerator']);
});

test('a year’s total says that it lacks an item’s amount', async () => {
  await openPlan([anItem(), anItem({ budgetYen: 20_000 })]);

  expect(spoken('button', /^2033/)).toEqual(['2033, ¥20,000+, Refrigerator, Refrigerator']);
});

describe('items with no amount', () => {
  const fieldOf = (title: string) => `Replacement budget (yen), ${title}`;

  async function typeAnAmount(typed: string) {
    const phone = await openPlan([anItem({ kindId: 'tv' }), anItem()]);
    await tap(/^2 items with no amount/);
    await type(fieldOf('TV'), typed);
    return phone;
  }

  test('are given one right there, row after row', async () => {
    const phone = await typeAnAmount('約10万円');
    await leaveField(fieldOf('TV'));
    await type(fieldOf('Refrigerator'), '２３万');
    await leaveField(fieldOf('Refrigerator'));

    expect(await phone.storedItems()).toMatchObject([
      { budgetYen: 100_000 },
      { budgetYen: 230_000 },
    ]);
  });

  test('stay in their rows once they have one', async () => {
    await typeAnAmount('10万');
    await leaveField(fieldOf('TV'));

    expect(screen.getByLabelText(fieldOf('TV'))).toHaveDisplayValue('100,000');
  });

  test('keep what was typed just before going back', async () => {
    const phone = await typeAnAmount('10万');
    await goBack();

    expect(await phone.storedItems()).toMatchObject([{ budgetYen: 100_000 }, {}]);
  });

  test('refuse an unclear one, beside its field', async () => {
    await typeAnAmount('5千5000');
    await leaveField(fieldOf('TV'));

    expect(screen.getByRole('alert')).toHaveTextContent(/whole yen/);
  });
});

test('an item with no date is given one right there', async () => {
  const phone = await openPlan([anItem({ kindId: 'sofa' })]);
  await tap(/^No date yet/);
  await tap(/^Plan a year, Sofa/);
  await tap('2031');

  expect(await phone.storedItems()).toMatchObject([{ plannedYear: 2031 }]);
});

test('a place’s savings are apart from those for all places', async () => {
  await openPlan([anItem({ place: 'Shop' })]);
  await enterSavings('20万');
  await tap('Shop');

  expect(spoken('button', /^Saved so far/)).toEqual(['Saved so far']);
});

test.each([
  ['2027-09-14', 0],
  ['2027-09-15', 1],
])('on %s, savings typed on 15 June get %i request to type them again', async (day, count) => {
  const phone = await openPlan([anItem()]);
  await enterSavings('20万');
  phone.outside.now = noonOf(day);
  await returnToForeground();

  expect(screen.queryAllByText(/How much is it now/)).toHaveLength(count);
});

test('with no amounts at all, the plan asks for them instead of saying ¥0', async () => {
  await openPlan([anItem({ kindId: 'fryer' })]);

  expect(screen.getByText(/^Give your items amounts/)).toBeVisible();
});

test('an empty plan offers Add', async () => {
  await openPlan([]);

  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});
