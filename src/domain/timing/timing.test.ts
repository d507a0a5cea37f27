import { assert, integer, property } from 'fast-check';
import { aTimedItem, THIS_YEAR } from '../../../test/builders';
import { createBar, fillOf, turningYears } from './bar';
import { soonestFirst } from './order';

const aBar = (years: number, baseYear: number, currentYear = THIS_YEAR) =>
  createBar({ years, source: null, note: null }, baseYear, 'purchase', currentYear);

const yearsInTenths = integer({ min: 10, max: 500 }).map((tenths) => tenths / 10);

describe('a bar', () => {
  test.each([
    [11.1, 1.1, 'ok'],
    [11, 1, 'soon'],
    [10, 0, 'soon'],
    [9.9, -0.1, 'past'],
  ])('of %d years, ten years on, has %d left and is %s', (years, remaining, status) => {
    expect(aBar(years, THIS_YEAR - 10)).toMatchObject({ remaining, status });
  });

  test('ends in the year that its end falls in', () => {
    expect(aBar(13.6, 2015).endYear).toBe(2028);
  });

  test.each([
    [THIS_YEAR + 1, 0],
    [THIS_YEAR - 5, 0.5],
    [THIS_YEAR - 30, 1],
  ])('of ten years from %i is filled to %d', (baseYear, fill) => {
    expect(fillOf(aBar(10, baseYear), THIS_YEAR)).toBe(fill);
  });

  test('never has a floating-point tail', () => {
    assert(
      property(yearsInTenths, integer({ min: 1950, max: THIS_YEAR }), (years, baseYear) => {
        expect(String(aBar(years, baseYear).remaining)).toMatch(/^-?\d+(\.\d)?$/);
      }),
    );
  });

  test('changes status exactly in its turning years', () => {
    assert(
      property(yearsInTenths, (years) => {
        const [soon, past] = turningYears(aBar(years, 2020));
        const statuses = [soon - 1, soon, past - 1, past].map(
          (year) => aBar(years, 2020, year).status,
        );
        expect(statuses).toEqual(['ok', 'soon', 'soon', 'past']);
      }),
    );
  });
});

describe('an item', () => {
  test('counts use from purchase, and parts from manufacture', () => {
    expect(aTimedItem({ mfgYear: 2018, purchaseYear: 2020 })).toMatchObject({
      use: { baseYear: 2020 },
      parts: { baseYear: 2018 },
    });
  });

  test.each([
    { mfgYear: 2018, purchaseYear: null },
    { mfgYear: null, purchaseYear: 2018 },
  ])('with one year counts both bars from it', (years) => {
    expect(aTimedItem(years)).toMatchObject({ use: { baseYear: 2018 }, parts: { baseYear: 2018 } });
  });

  test.each([
    ['its own years over its maker’s', { makerId: 'daikin', customPartsYears: 7 }, 7],
    ['its maker’s years over the industry’s', { makerId: 'daikin' }, 10],
    ['the industry’s years when its maker has none', { makerId: 'corona' }, 9],
    ['the industry’s years when its maker is unknown', { makerId: 'from-a-newer-catalog' }, 9],
  ])('takes %s', (_, details, years) => {
    expect(aTimedItem({ kindId: 'air-conditioner', ...details }).parts?.figure.years).toBe(years);
  });

  test('counts a guide from manufacture where its source does', () => {
    expect(
      aTimedItem({ kindId: 'office-desk', mfgYear: 2012, purchaseYear: 2024 }).use?.remaining,
    ).toBe(-5);
  });

  test('counts its own use years from purchase, whatever the kind’s source does', () => {
    const desk = { kindId: 'office-desk', mfgYear: 2012, purchaseYear: 2024, customUseYears: 10 };

    expect(aTimedItem(desk).use?.remaining).toBe(7);
  });

  test.each([
    ['heat-pump-water-heater', 'panasonic', 2018, 10],
    ['heat-pump-water-heater', 'panasonic', 2017, 9],
    ['rice-cooker', 'tiger', 2008, 6],
  ])(
    'takes the parts period that holds for its year: %s by %s, %i',
    (kindId, makerId, mfgYear, years) => {
      expect(aTimedItem({ kindId, makerId, mfgYear }).parts?.figure.years).toBe(years);
    },
  );

  test('borrows no figure from a related kind', () => {
    expect(aTimedItem({ kindId: 'robot-vacuum', makerId: 'panasonic' })).toMatchObject({
      use: null,
      parts: null,
      status: 'noData',
    });
  });

  test('of a commercial kind may have use years of its own', () => {
    expect(aTimedItem({ kindId: 'fryer', customUseYears: 8 }).use?.figure).toMatchObject({
      years: 8,
      source: null,
    });
  });
});

describe('soonest first', () => {
  test('goes by the use bar, even where the parts bar ends sooner', () => {
    const later = aTimedItem({ customUseYears: 12, customPartsYears: 1 });
    const sooner = aTimedItem({ customUseYears: 11, customPartsYears: 2 });

    expect(soonestFirst([later, sooner])).toEqual([sooner, later]);
  });

  test('puts items with a use bar first, so that an old iron does not outrank the water heater', () => {
    const iron = aTimedItem({ kindId: 'iron', purchaseYear: 2000 });
    const heater = aTimedItem({ kindId: 'gas-water-heater', purchaseYear: 2016 });

    expect(soonestFirst([iron, heater])).toEqual([heater, iron]);
  });

  test('goes by the parts bar where there is no use bar', () => {
    const later = aTimedItem({ kindId: 'fryer', customPartsYears: 12 });
    const sooner = aTimedItem({ kindId: 'fryer', customPartsYears: 11 });

    expect(soonestFirst([later, sooner])).toEqual([sooner, later]);
  });

  test('puts items without a bar last, the oldest first', () => {
    const newer = aTimedItem({ kindId: 'sofa', purchaseYear: 2010 });
    const older = aTimedItem({ kindId: 'sofa', purchaseYear: 2000 });
    const withBar = aTimedItem();

    expect(soonestFirst([newer, older, withBar])).toEqual([withBar, older, newer]);
  });

  test('keeps the order of entry on a tie', () => {
    const tied = [aTimedItem(), aTimedItem(), aTimedItem()];

    expect(soonestFirst(tied)).toEqual(tied);
  });
});
