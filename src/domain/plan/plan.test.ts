import { aTimedItem, NOW, THIS_YEAR } from '../../../test/builders';
import { createBar } from '../timing/bar';
import { planBudget } from './budget';
import { planReminders } from './reminders';
import { spanOf } from './timeline';

describe('the budget', () => {
  test('rounds the monthly amount once, not item by item', () => {
    const fortySenAMonth = aTimedItem({ budgetYen: 48, customUseYears: 10 });

    expect(planBudget([fortySenAMonth, fortySenAMonth], THIS_YEAR).monthlyYen).toBe(1);
  });

  test('counts an item due after ten years in the monthly amount only', () => {
    const budget = planBudget(
      [aTimedItem({ purchaseYear: THIS_YEAR, customUseYears: 10, budgetYen: 120_000 })],
      THIS_YEAR,
    );

    expect(budget.monthlyYen).toBe(1000);
    expect(budget.years.flatMap(({ items }) => items)).toEqual([]);
  });

  test('takes zero yen as a budget', () => {
    expect(planBudget([aTimedItem({ budgetYen: 0 })], THIS_YEAR).leftOut).toEqual([]);
  });
});

describe('on the timeline', () => {
  const span = (baseYear: number, years: number) =>
    spanOf(
      createBar({ years, source: null, note: null }, baseYear, 'purchase', THIS_YEAR),
      THIS_YEAR,
    );

  test('this year is in the middle', () => {
    expect(span(THIS_YEAR - 6, 6)).toEqual({
      start: 0.25,
      end: 0.5,
      startsEarlier: false,
      endsLater: false,
    });
  });

  test('a bar that starts before the axis is clipped and marked', () => {
    expect(span(2000, 27)).toMatchObject({ start: 0, startsEarlier: true });
  });

  test('a bar that ends after the axis is clipped and marked', () => {
    expect(span(THIS_YEAR, 30)).toMatchObject({ end: 1, endsLater: true });
  });
});

describe('reminders', () => {
  const endingIn2030 = aTimedItem({ purchaseYear: 2020, customUseYears: 10, customPartsYears: 10 });
  const reminderYears = (now: Date) =>
    planReminders([endingIn2030], now).map(({ date }) => date.getFullYear());

  test('count an item once when both its bars turn together', () => {
    expect(planReminders([endingIn2030], NOW).map(({ itemCount }) => itemCount)).toEqual([1, 1]);
  });

  test('keep this year’s when the app is opened just before it is due', () => {
    expect(reminderYears(new Date(2029, 0, 2))).toEqual([2029, 2031]);
  });

  test('are never in the past', () => {
    expect(reminderYears(new Date(2029, 0, 6))).toEqual([2031]);
  });

  test('reach ten years ahead', () => {
    expect(reminderYears(new Date(2020, 5, 1))).toEqual([2029]);
  });
});
