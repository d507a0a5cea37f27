import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { catalog, THIS_YEAR } from '../../../test/builders';
import { labelSet, scoreLabels } from '../../../test/labelScore';
import { parseLabel } from './parseLabel';

const parse = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR);

describe.each(['cases.jsonl', 'sparse-cases.jsonl'])('of %s', (fileName) => {
  const { cases, plates, unread, wrong } = scoreLabels(labelSet(fileName));

  test('at least 97% of the plates are read', () => {
    expect(unread.length / plates.length).toBeLessThanOrEqual(0.03);
  });

  test('at most 1% come out wrong', () => {
    expect(wrong.length / cases.length).toBeLessThanOrEqual(0.01);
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
