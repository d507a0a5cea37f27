import { editTime } from './editTimes';

test('an edit is dated after the last one, even if the clock was set back', () => {
  expect(editTime(new Date('2027-01-01'), { updatedAt: '2030-01-01T00:00:00.000Z' })).toBe(
    '2030-01-01T00:00:00.001Z',
  );
});
