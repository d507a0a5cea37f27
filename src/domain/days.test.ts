import { dayOf, isDay, monthsAfter } from './days';

test.each([
  ['2026-11-30', '2027-02-28'],
  ['2027-11-30', '2028-02-29'],
  ['2028-02-29', '2028-05-29'],
  ['2027-01-31', '2027-04-30'],
])('three months after %s is %s', (day, later) => {
  expect(monthsAfter(day, 3)).toBe(later);
});

test.each([new Date(2027, 11, 31, 0, 0), new Date(2027, 11, 31, 23, 59)])(
  '%s is on the phone’s own 31 December',
  (instant) => {
    expect(dayOf(instant)).toBe('2027-12-31');
  },
);

test('the tests run far from UTC', () => {
  expect(Math.abs(new Date(2027, 0).getTimezoneOffset())).toBeGreaterThanOrEqual(11 * 60);
});

test.each(['2027-02-29', '2027-13-01', '2027-6-1', '2027-06-15T00:00:00Z'])(
  '%s is no day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);
