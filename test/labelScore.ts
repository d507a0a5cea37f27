import { readFileSync } from 'node:fs';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import { parseLabel } from '../src/domain/label/parseLabel';

type Field = 'makerId' | 'model' | 'year';
type Verdict = 'right' | 'empty' | 'wrong';

interface LabelCase {
  id: string;
  lines: string[];
  expected: { makerId: string | null; models: string[]; year: number | null };
  legible: Field[];
}

const YEAR_OF_THE_CASES = 2027;

/** Scores the parser on a file of cases, as test/fixtures/README.md describes. */
export function scoreLabels(casesPath = 'test/fixtures/labels/cases.jsonl') {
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
  const { makerId, model, years } = parseLabel(lines, bundledCatalog.makers, YEAR_OF_THE_CASES);
  return {
    makerId: verdict(makerId, [expected.makerId]),
    model: verdict(model, expected.models),
    year: verdict(years.length === 1 ? years[0] : null, [expected.year]),
  };
}

function verdict(found: unknown, acceptable: unknown[]): Verdict {
  if (found === null) return 'empty';
  return acceptable.includes(found) ? 'right' : 'wrong';
}
