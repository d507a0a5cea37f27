import { aRecord, aTimedItem, NOW, THIS_YEAR, TODAY } from '../../../test/builders';
import { daysAfter } from '../days';
import type { Item } from '../item/item';
import { planReminders } from './reminders';

const daysOf = (details: Partial<Item>, now = NOW) =>
  planReminders([aTimedItem(details)], now).map(({ day }) => day);

describe('the yearly reminder', () => {
  const endingIn2030 = { purchaseYear: 2020, customUseYears: 10, customPartsYears: 10 };

  test('counts an item once when both its bars turn together', () => {
    expect(planReminders([aTimedItem(endingIn2030)], NOW)[0]?.itemCount).toBe(1);
  });

  test('comes when the status changes and when the replacement falls due', () => {
    expect(daysOf(endingIn2030)).toEqual(['2029-01-05', '2030-01-05', '2031-01-05']);
  });

  test('is silent on a bar that turns when its item is already Past', () => {
    expect(daysOf({ ...endingIn2030, customPartsYears: 1 })).toEqual(['2030-01-05']);
  });

  test('is silent on an item that was overdue before this year', () => {
    expect(daysOf({ purchaseYear: 2000 }, new Date(THIS_YEAR, 0, 2))).toEqual([]);
  });

  test('comes for a planned year', () => {
    expect(daysOf({ kindId: 'sofa', plannedYear: 2032 })).toEqual(['2032-01-05']);
  });

  test('stays in the schedule at 10:05 on its day, since the alarm may be late', () => {
    expect(daysOf(endingIn2030, new Date(2031, 0, 5, 10, 5))).toEqual(['2031-01-05']);
  });

  test('is gone the day after', () => {
    expect(daysOf(endingIn2030, new Date(2031, 0, 6))).toEqual([]);
  });

  test('reaches ten years ahead', () => {
    expect(daysOf(endingIn2030, new Date(2019, 5, 1))).toEqual(['2029-01-05']);
  });
});

test.each([
  ['2028-03-14', '2028-02-13'],
  ['2028-03-30', '2028-02-29'],
])('a warranty that ends on %s is announced on %s', (warrantyEnd, day) => {
  expect(daysOf({ kindId: 'sofa', warrantyEnd })).toEqual([day]);
});

test.each([
  [false, ['2027-08-31']],
  [true, []],
])('with checks off %s, a machine checked on 31 May is announced on %j', (checksOff, days) => {
  expect(
    daysOf({
      kindId: 'ice-machine',
      checksOff,
      records: [aRecord({ type: 'check', day: '2027-05-31' })],
    }),
  ).toEqual(days);
});

test('only the soonest 64 are kept', () => {
  const days = Array.from({ length: 70 }, (_, offset) => daysAfter(TODAY, offset));
  const items = days.map((day) => aTimedItem({ kindId: 'sofa', warrantyEnd: daysAfter(day, 30) }));

  expect(planReminders(items.reverse(), NOW).map(({ day }) => day)).toEqual(days.slice(0, 64));
});
