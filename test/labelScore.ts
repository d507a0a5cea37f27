import { readdirSync, readFileSync } from 'node:fs';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import { parseLabel } from '../src/domain/label/parseLabel';
import { onlyOne } from '../src/domain/label/patterns';

type Field = 'makerId' | 'model' | 'year' | 'useYears';
type Verdict = 'right' | 'empty' | 'wrong' | 'unscored';

interface LabelCase {
  id: string;
  lines: string[];
  expected: {
    makerId: string | null;
    models: string[];
    year: number | null;
    /** Missing from the sets that were not labelled with it. */
    useYears?: number | null;
  };
  legible: Field[];
}

const FOLDER = 'test/fixtures/labels';
const YEAR_OF_THE_CASES = 2027;

export const labelSet = (fileName: string) => `${FOLDER}/${fileName}`;

export const allLabelSets = () =>
  readdirSync(FOLDER)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .map(labelSet);

/** Scores the parser on a file of cases, as test/fixtures/README.md describes. */
export function scoreLabels(casesPath: string) {
  const cases = readFileSync(casesPath, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as LabelCase)
    .map((labelCase) => ({ ...labelCase, verdicts: judge(labelCase) }));
  const plates = cases.filter(({ legible }) => legible.length > 0);

  return {
    cases,
    plates,
    unread: plates.filter(({ legible, verdicts }) =>
      legible.some((field) => verdicts[field] !== 'right'),
    ),
    wrong: cases.filter(({ verdicts }) => Object.values(verdicts).includes('wrong')),
  };
}

function judge({ lines, expected }: LabelCase): Record<Field, Verdict> {
  const found = parseLabel(lines, bundledCatalog.makers, YEAR_OF_THE_CASES);
  return {
    makerId: verdict(found.makerId, [expected.makerId]),
    model: verdict(found.model, expected.models),
    year: verdict(onlyOne(found.years), [expected.year]),
    useYears: 'useYears' in expected ? verdict(found.useYears, [expected.useYears]) : 'unscored',
  };
}

function verdict(found: unknown, acceptable: unknown[]): Verdict {
  if (found === null) return 'empty';
  return acceptable.includes(found) ? 'right' : 'wrong';
}
