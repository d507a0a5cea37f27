import { topmostSectionOf } from './sections';

test('the first error is the highest on the screen, whatever order the schema finds them in', () => {
  expect(topmostSectionOf(['customUseYears', 'note', 'years'])).toBe('basics');
});
