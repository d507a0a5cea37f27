import { THIS_YEAR } from '../../../test/builders';
import { createBar } from '../timing/bar';
import { spanOf } from './timeline';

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
