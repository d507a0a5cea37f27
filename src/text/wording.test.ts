import { catalog, THIS_YEAR } from '../../test/builders';
import { createBar } from '../domain/timing/bar';
import { en } from './en';
import { createWording } from './wording';

const wording = createWording(en, catalog);

test.each([
  [11, '1 year left'],
  [11.6, '1.6 years left'],
  [10, 'This year'],
  [9.6, '0.4 years over'],
  [9, '1 year over'],
])('ten years into %d, a bar reads "%s"', (years, words) => {
  const bar = createBar({ years, source: null, note: null }, THIS_YEAR - 10, 'purchase', THIS_YEAR);

  expect(wording.remaining(bar)).toBe(words);
});

test.each([
  ['cao-2023', 'Government consumer survey, average use'],
  ['jama-2021', 'Industry survey, average use'],
  ['fdma', 'Government replacement guide'],
  ['francebed', 'Maker replacement guide'],
  ['eftc', 'Industry rule, minimum parts period'],
  ['toshiba', 'Maker parts period'],
])('the source %s is labelled "%s"', (sourceId, label) => {
  const source = catalog.sources.find(({ id }) => id === sourceId) ?? null;

  expect(wording.sourceLabel(source)).toBe(label);
});
