import { array, assert, constantFrom, integer, option, property, record } from 'fast-check';
import { anItem, aTimedItem, catalog, NOW, THIS_YEAR, workedExample } from '../../../test/builders';
import type { Item } from '../item/item';
import { timeItemsInUse } from '../timing/timing';
import { planBudget, whatIfPlanned, type Budget } from './budget';

const budgetOf = (items: Item[], savedYen = 0, now = NOW) =>
  planBudget(timeItemsInUse(items, catalog, THIS_YEAR), savedYen, now);

const totals = ({ years }: Budget) =>
  Object.fromEntries(
    years.filter(({ items }) => items.length > 0).map(({ year, totalYen }) => [year, totalYen]),
  );

const aSofa = (budgetYen: number, plannedYear: number | null) =>
  anItem({ kindId: 'sofa', budgetYen, plannedYear });

describe('the worked example', () => {
  const budget = budgetOf(workedExample(), 200_000);

  test('has each replacement and repeat in its year', () => {
    expect(totals(budget)).toEqual({
      2027: 370_000,
      2028: 230_000,
      2030: 40_000,
      2031: 180_000,
      2032: 130_000,
      2033: 250_000,
      2036: 130_000,
    });
  });

  test('gives the iron and the dishwasher no date, since a parts period is no lifespan', () => {
    expect(budget.undatedYen).toBe(120_000);
  });

  test('needs ¥22,100 a month to the end of 2028, then ¥11,000', () => {
    expect(budget).toMatchObject({
      monthlyYen: 22_100,
      later: { afterYear: 2028, monthlyYen: 11_000 },
    });
  });

  test('needs ¥15,200, then ¥13,400, with the refrigerator planned for 2030', () => {
    const items = workedExample().map((item) =>
      item.kindId === 'refrigerator' ? { ...item, plannedYear: 2030 } : item,
    );

    expect(budgetOf(items, 200_000)).toMatchObject({
      monthlyYen: 15_200,
      later: { afterYear: 2027, monthlyYen: 13_400 },
    });
  });
});

test('a budget of zero is used, not the price paid', () => {
  expect(totals(budgetOf([anItem({ budgetYen: 0, pricePaidYen: 90_000 })]))).toEqual({ 2033: 0 });
});

test('an overdue item’s repeats count from the start of this year', () => {
  expect(
    totals(budgetOf([anItem({ purchaseYear: 2010, customUseYears: 4.5, budgetYen: 1 })])),
  ).toEqual({ 2027: 1, 2031: 1, 2036: 1 });
});

test('a planned year that has passed counts as this year', () => {
  expect(totals(budgetOf([aSofa(1, 2025)]))).toEqual({ 2027: 1 });
});

test.each([
  [2030, 2036],
  [2045, 2045],
])('with a plan for %i, the years run to %i', (plannedYear, lastYear) => {
  expect(budgetOf([aSofa(1, plannedYear)]).years.at(-1)?.year).toBe(lastYear);
});

test('this year’s items are given twelve months, even in December', () => {
  expect(budgetOf([aSofa(120_000, THIS_YEAR)], 0, new Date(THIS_YEAR, 11, 20)).monthlyYen).toBe(
    10_000,
  );
});

test('of two equally tight deadlines, the amount lasts until the later', () => {
  const items = [aSofa(120_000, 2027), aSofa(120_000, 2028)];

  expect(budgetOf(items, 0, new Date(THIS_YEAR, 0, 1)).later).toEqual({
    afterYear: 2028,
    monthlyYen: 0,
  });
});

test('items with no date cost nothing after 120 months', () => {
  const items = [aSofa(1_200_000, null), aSofa(3_600_000, 2046)];

  expect(budgetOf(items, 0, new Date(THIS_YEAR, 0, 1)).monthlyYen).toBe(4_800_000 / 240);
});

test('savings that cover everything leave nothing to pay', () => {
  expect(budgetOf(workedExample(), 5_000_000)).toMatchObject({ monthlyYen: 0, later: null });
});

describe('for any household', () => {
  const amount = option(integer({ min: 0, max: 3_000_000 }));
  const item = record({
    kindId: constantFrom('smartphone', 'refrigerator', 'air-conditioner', 'iron', 'sofa'),
    purchaseYear: integer({ min: 2005, max: THIS_YEAR }),
    plannedYear: option(integer({ min: 2024, max: 2045 }), { freq: 2 }),
    budgetYen: amount,
    pricePaidYen: amount,
  }).map((details) => anItem(details));
  const household = record({
    items: array(item),
    savedYen: integer({ min: 0, max: 2_000_000 }),
    month: integer({ min: 0, max: 11 }),
  }).map((given) => ({
    ...given,
    budget: budgetOf(given.items, given.savedYen, new Date(THIS_YEAR, given.month, 9)),
  }));

  /** Lives through the plan month by month, in 120ths of a yen so that nothing is rounded. */
  function isEverShort(
    budget: Budget,
    savedYen: number,
    firstMonth: number,
    lessYen: number,
  ): boolean {
    let balance = savedYen * 120;
    let payment = budget.monthlyYen - lessYen;
    let month = 0;
    return budget.years.some(({ year, totalYen }) => {
      for (; month < Math.max(12, (year + 1 - THIS_YEAR) * 12 - firstMonth); month += 1) {
        balance += payment * 120 - (month < 120 ? budget.undatedYen : 0);
      }
      balance -= totalYen * 120;
      if (year === budget.later?.afterYear) payment = budget.later.monthlyYen;
      return balance < 0;
    });
  }

  test('paying the amounts is never short at any deadline', () => {
    assert(
      property(household, ({ budget, savedYen, month }) => {
        expect(isEverShort(budget, savedYen, month, 0)).toBe(false);
      }),
    );
  });

  test('paying ¥100 less would be short, unless there is nothing to pay', () => {
    assert(
      property(household, ({ budget, savedYen, month }) => {
        expect(isEverShort(budget, savedYen, month, 100) || budget.monthlyYen === 0).toBe(true);
      }),
    );
  });

  test('the amount shown for a year is the one that planning it gives', () => {
    assert(
      property(household, item, item, ({ items, savedYen }, one, { plannedYear }) => {
        const paymentsIf = whatIfPlanned(
          aTimedItem(one),
          timeItemsInUse([...items, one], catalog, THIS_YEAR),
          savedYen,
          NOW,
        );

        expect(budgetOf([...items, { ...one, plannedYear }], savedYen)).toMatchObject(
          paymentsIf(plannedYear),
        );
      }),
    );
  });

  test('every item’s amount is in the plan', () => {
    const everyYen = ({ years, undatedYen }: Budget) =>
      years.reduce((sum, { totalYen }) => sum + totalYen, undatedYen);
    assert(
      property(array(item), item, (items, another) => {
        const rise = everyYen(budgetOf([...items, another])) - everyYen(budgetOf(items));

        expect(rise).toBeGreaterThanOrEqual(another.budgetYen ?? another.pricePaidYen ?? 0);
      }),
    );
  });
});
