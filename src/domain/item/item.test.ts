import { anItem } from '../../../test/builders';
import { ITEM_FIELDS, nextUpdatedAt } from './item';

test('ITEM_FIELDS, by which items are stored, names every field', () => {
  expect(new Set(ITEM_FIELDS)).toEqual(new Set(Object.keys(anItem())));
});

test('an edit is dated after the last one, even if the clock was set back', () => {
  const item = anItem({ updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(nextUpdatedAt(item, new Date('2027-01-01'))).toBe('2030-01-01T00:00:00.001Z');
});
