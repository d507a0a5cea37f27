import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { catalog, THIS_YEAR } from '../../../test/builders';
import { labelSet, scoreLabels } from '../../../test/labelScore';
import { parseLabel } from './parseLabel';

const parse = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR);

// The harder sets have misread letters that no rule can see, and logos on things that are no plates.
describe.each([
  { fileName: 'cases.jsonl', leastRead: 97, mostWrong: 1 },
  { fileName: 'sparse-cases.jsonl', leastRead: 100, mostWrong: 0 },
  { fileName: 'hard-cases.jsonl', leastRead: 95, mostWrong: 3 },
  { fileName: 'more-hard-cases.jsonl', leastRead: 90, mostWrong: 4 },
])('of $fileName', ({ fileName, leastRead, mostWrong }) => {
  const { cases, plates, unread, wrong } = scoreLabels(labelSet(fileName));

  test(`at least ${leastRead}% of the plates are read`, () => {
    expect(100 - (100 * unread.length) / plates.length).toBeGreaterThanOrEqual(leastRead);
  });

  test(`at most ${mostWrong}% come out wrong`, () => {
    expect((100 * wrong.length) / cases.length).toBeLessThanOrEqual(mostWrong);
  });
});

test.each([
  ['a food label', ['賞味期限 2026.08.15', '製造年月日 2025.08.15']],
  ['a receipt', ['領収書', 'パナソニック 型番 NR-F507T']],
  ['a request that mentions keywords', ['修理の際は型番と製造年をお知らせください', 'AB-123']],
])('%s gives nothing', (_, lines) => {
  expect(parse(lines)).toEqual({ makerId: null, model: null, years: [], useYears: null });
});

test('no input makes the parser throw', () => {
  const plateWord = constantFrom(
    '型番',
    'MODEL',
    '製造年',
    '年製',
    '平成',
    '元',
    'H',
    '19',
    '2019',
    '-',
    '.',
    ' ',
    '\n',
    '(',
    '三菱',
    '電池',
    '\ud800',
  );
  const line = array(oneof(plateWord, string({ unit: 'binary' }))).map((parts) => parts.join(''));

  assert(
    property(array(line), (lines) => {
      expect(() => parse(lines)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
