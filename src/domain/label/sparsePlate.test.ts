import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const modelOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).model;

test.each([
  ['a logo and one code', ['SANYO', 'EF-30SM']],
  ['a company and one code', ['EF-30SM', '三洋電機株式会社']],
  ['a maker, a code and a year on one line', ['SANYO EF-30SM 1988年']],
])('%s are a plate', (_, lines) => {
  expect(modelOn(lines)).toBe('EF-30SM');
});

test.each([
  ['no maker', ['扇風機', 'EF-30SM']],
  ['a price', ['SANYO', 'EF-30SM 3,980円']],
  ['a sentence', ['SANYO', 'EF-30SM', 'お持ちの方はご連絡ください']],
  ['an error code', ['SANYO', 'E-21']],
  ['many lines', ['SANYO', 'EF-30SM', '夏', '涼風', '新登場']],
])('a note with %s is no plate', (_, lines) => {
  expect(modelOn(lines)).toBeNull();
});
