import { warrantyEndAfter } from './warranty';

test.each([
  ['2023-03-15', 5, '2028-03-14'],
  ['2024-02-29', 5, '2029-02-28'],
  ['2023-03-01', 5, '2028-02-29'],
  ['2027-01-01', 1, '2027-12-31'],
  ['2026-08-31', 10, '2036-08-30'],
])('from %s, %i years end on %s', (purchaseDay, years, end) => {
  expect(warrantyEndAfter(purchaseDay, years)).toBe(end);
});
