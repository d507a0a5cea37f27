import type { ListRow } from './listRow';
import { readLine, type Context, type LineReading } from './readLine';
import { MAX_READ_LENGTH, narrowsTo } from './recogniseName';
import { blankOut, spanOf } from './spans';

const BRACKETED = /\([^()]*\)/g;
// What stands before the year in テレビ(2015) and テレビは2015年.
const TIES_TO_ONE_NAME = /\([^)]*$|は$/;
// What is left of 台所:冷蔵庫 レンジ without its kinds.
const NOTHING_BUT_A_LABEL = /^(?:.*:)?\s*$/;
// 冷蔵庫、洗濯機 and 冷蔵庫と洗濯機
const SEPARATOR = /[、,・/+&]|(?<![ぁ-ゖ])と(?![ぁ-ゖ])| and /g;

/** A row for each thing in 2020年:加湿器、プリンター. Null for a line about one thing. */
export function severalOnALine(line: LineReading, context: Context): ListRow[] | null {
  // Only the start of a very long line was read. The rest stays with the last thing.
  const unread = line.row.text.slice(MAX_READ_LENGTH);
  const parts = partsOf(line).map((part, index, { length }) =>
    readLine(index === length - 1 ? part + unread : part, context),
  );
  const [first, second] = parts;
  if (!first || !second || parts.some(({ name }) => name.head === null)) return null;
  if (parts.length === 2 && areOneThing(first, second)) return null;

  const { purchaseYear, purchaseApprox, mfgYear, plannedYear } = line.row;
  const sharedYears = isForAll(line, parts, ['date', 'duration'])
    ? { purchaseYear, purchaseApprox, mfgYear, plannedYear }
    : {};
  const isPriceASum = isForAll(line, parts, ['price']);
  const sharedPlace = line.plain.startsWith(`${first.row.place}:`) ? first.row.place : null;
  return parts.map(({ row }) => ({
    ...row,
    ...sharedYears,
    ...(isPriceASum && { pricePaidYen: null, budgetYen: null, note: line.plain }),
    place: row.place ?? sharedPlace,
  }));
}

/** Cuts at the last separator before each further kind. Nothing where there is no such cut. */
function partsOf({ plain, facts, name }: LineReading): string[] {
  const kinds = name.words.filter(({ term }) => term.kindId !== null);
  // Tabs part the cells of one item.
  if (kinds.length < 2 || plain.includes('\t')) return [];

  const open = blankOut(plain, [...facts.all, ...Array.from(plain.matchAll(BRACKETED), spanOf)]);
  // Spaces part 冷蔵庫 洗濯機 掃除機, but not "IH 炊飯器" or a name with more to it.
  const isOnlyKinds =
    NOTHING_BUT_A_LABEL.test(blankOut(open, kinds)) &&
    kinds.every(({ term }) => term.role === 'kind' && !/[a-z]/.test(term.folded));
  const separators = Array.from(open.matchAll(isOnlyKinds ? / /g : SEPARATOR), spanOf);
  const cuts = kinds.flatMap((kind, index) => {
    const previousEnd = kinds[index - 1]?.end ?? Infinity;
    return separators
      .filter(({ start, end }) => start >= previousEnd && end <= kind.start)
      .slice(-1);
  });
  if (cuts.length === 0) return [];
  return [0, ...cuts.map((cut) => cut.end)].map((start, index) =>
    plain.slice(start, cuts[index]?.start),
  );
}

/** テレビ、ソニー、ブラビア and 洗濯機/ドラム式 name one thing twice; 冷蔵庫、製氷機が故障 remarks on it. */
function areOneThing(first: LineReading, second: LineReading): boolean {
  if (first.facts.values.purchaseYear && second.facts.values.purchaseYear) return false;
  if (first.row.place && second.row.place) return false;
  const isRemark = isSubject(second) && !isSubject(first);
  const [a, b] = [first.name.kindId, second.name.kindId];
  return isRemark || a === b || narrowsTo(a, b);
}

const isSubject = ({ plain, name }: LineReading) =>
  ['が', 'は'].includes(plain.charAt(name.head?.end ?? 0));

/** Whether the line's one figure of these types stands before or after all the names. */
function isForAll(line: LineReading, parts: LineReading[], types: string[]): boolean {
  const [figure, another] = line.facts.all.filter(({ type }) => types.includes(type));
  if (!figure || another) return false;
  if (figure.end <= (parts[0]?.name.head?.start ?? 0)) return true;

  const isInLastPart = parts.at(-1)?.facts.all.some(({ type }) => types.includes(type)) === true;
  return isInLastPart && !TIES_TO_ONE_NAME.test(line.plain.slice(0, figure.start));
}
