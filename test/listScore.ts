import { readFileSync } from 'node:fs';
import { isOtherKind } from '../src/domain/lists/headNoun';
import { parseList } from '../src/domain/lists/parseList';
import { recogniseName } from '../src/domain/lists/recogniseName';
import { catalog } from './builders';

export interface Judged {
  id: string;
  verdict: 'read' | 'empty' | 'wrong';
  expected: unknown;
  found: unknown;
}

interface ListItem {
  kindId: string | null;
  makerId?: string | null;
  purchaseYear?: number | null;
  mfgYear?: number | null;
  priceYen?: number | null;
}

interface NameCase {
  text: string;
  kindId: string | null;
}

interface ListCase {
  id: string;
  text: string;
  items: ListItem[];
}

const YEAR_OF_THE_CASES = 2027;
const FIELDS = ['makerId', 'purchaseYear', 'mfgYear', 'priceYen'] as const;

/** A verdict on each name, or on each item of each list, in a file of cases. */
export function scoreCases(path: string): Judged[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as NameCase | ListCase)
    .flatMap((testCase) => ('items' in testCase ? judgeList(testCase) : judgeName(testCase)));
}

function judgeName({ text, kindId }: NameCase): Judged {
  const found = recogniseName(text, catalog).kindId;
  return { id: text, verdict: verdictOn([[found, kindId]]), expected: kindId, found };
}

/** Each item is paired with the next row of its kind. A row that is left over is wrong. */
function judgeList({ id, text, items }: ListCase): Judged[] {
  const rows = parseList(text, catalog, YEAR_OF_THE_CASES)
    .filter(isScored)
    .map(({ kindId, makerId, purchaseYear, mfgYear, pricePaidYen }) => {
      return { kindId, makerId, purchaseYear, mfgYear, priceYen: pricePaidYen };
    });
  const judged = items.filter(isScored).map((expected): Judged => {
    const index = rows.findIndex((row) => row.kindId === expected.kindId);
    const [found] = index < 0 ? [] : rows.splice(index, 1);
    if (!found) return { id, verdict: 'empty', expected, found: null };
    const verdict = verdictOn(FIELDS.map((field) => [found[field], expected[field] ?? null]));
    return { id, verdict, expected, found };
  });
  const extra = rows.map((found): Judged => ({ id, verdict: 'wrong', expected: null, found }));
  return [...judged, ...extra];
}

const isScored = ({ kindId }: ListItem) => kindId !== null && !isOtherKind(kindId);

function verdictOn(values: [found: unknown, expected: unknown][]): Judged['verdict'] {
  const misses = values.filter(([found, expected]) => found !== expected);
  if (misses.length === 0) return 'read';
  return misses.every(([found]) => found === null) ? 'empty' : 'wrong';
}
