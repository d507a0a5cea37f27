import { anItem } from '../../../test/builders';
import { matchOwned } from './matchOwned';

const owned = anItem({ name: 'Big one', place: 'Kitchen', model: 'R-1', purchaseYear: 2020 });
const withoutYears = { ...owned, purchaseYear: null };

test('an item answers for one row only', () => {
  expect(matchOwned([owned, owned], [owned])).toEqual(['same', 'same-kind']);
});

test.each([
  { name: null },
  { place: 'Shed' },
  { model: 'R-2' },
  { purchaseYear: 2021 },
  { mfgYear: 2019 },
])('a row that differs by %j only shares the kind', (difference) => {
  expect(matchOwned([{ ...owned, ...difference }], [owned])).toEqual(['same-kind']);
});

test('a row of another kind matches nothing', () => {
  expect(matchOwned([{ ...owned, kindId: 'tv' }], [owned])).toEqual([null]);
});

test('a row without years matches an item that is otherwise the same', () => {
  expect(matchOwned([withoutYears], [owned])).toEqual(['same']);
});

test('a row without a kind matches an item that is otherwise the same', () => {
  expect(matchOwned([{ ...owned, kindId: null }], [owned])).toEqual(['same']);
});

test('a row with nothing but a year matches nothing', () => {
  const nameless = anItem();

  expect(matchOwned([{ ...nameless, kindId: null }], [nameless])).toEqual([null]);
});

test('a whole row gets its item before a vaguer one does', () => {
  expect(matchOwned([withoutYears, owned], [owned])).toEqual(['same-kind', 'same']);
});
