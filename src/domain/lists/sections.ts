import { isHeading } from './columns';
import type { ListRow } from './listRow';
import type { Topic } from './readFacts';
import type { LineReading } from './readLine';

/** What a heading says of the items below it. */
export interface Section {
  topic: Topic;
  place: string | null;
  /** The heading is a whole date and nothing else, as in a diary of purchases. */
  isADay: boolean;
  years: Pick<ListRow, 'purchaseYear' | 'purchaseApprox' | 'mfgYear' | 'plannedYear'> | null;
}

export const NO_SECTION: Section = { topic: 'purchase', place: null, isADay: false, years: null };

// The first that fits decides.
const TOPICS: [Topic, RegExp][] = [
  // 購入日と次回の予定
  ['purchase-then-plan', /購入(?:[日年]|時期).{0,40}(?:予定|次回|買い?[替換]え?(?:時期|目安))/],
  // 購入履歴, 買ったもの
  [
    'purchase',
    /購入(?:[日年済]|時期|履歴|した)|買った|買い?[替換]え[た済]|\b(?:bought|purchased)\b/i,
  ],
  // 買い替え予定, ほしいもの
  [
    'plan',
    /予定|計画|今後|これから|あと何年|積み?立|予算|検討|候補|欲しい|ほしい|たいもの|買いたい|替えたい|買うもの|\b(?:plans?|planned|wish ?list|budget|to (?:buy|replace))\b/i,
  ],
  // 家電の寿命, 相場
  [
    'averages',
    /寿命|耐用|平均|相場|目安|\b(?:life ?spans?|life expectanc(?:y|ies)|how long|average)\b/i,
  ],
  // 製造年の一覧
  ['manufacture', /製造年|年式/],
  // わが家の家電
  [
    'purchase',
    /持って|所有|使用中|使用年数|現在|今ある|我が家|わが家|うちの|\b(?:owned|current|inventory)\b/i,
  ],
];
// ## 夏, 【夏】, <夏> and 夏:
export const MARKED_AS_HEADING = /^\s*(?:#+ |[【[<＜〈《][^【[]{1,30}[】\]>＞〉》]\s*$)|[:：]$/;
const ABOUT_BUYING = /^\S{0,12}\d.{0,8}(?:購入|買)|^(?:bought|purchased)/i; // 2020年に買った家電
const CODE_FENCE = '```';
const LETTER_OR_DIGIT = /[\p{L}\d](?<!ー)/u;

export const topicOf = (text: string) => TOPICS.find(([, pattern]) => pattern.test(text))?.[0];

export const hasAYear = (row: ListRow) =>
  (row.purchaseYear ?? row.mfgYear ?? row.plannedYear) !== null;

/** A title, a group's name, a room by itself, or a rule of dashes. */
export function isSectionHeading({ row, plain, name, facts }: LineReading): boolean {
  // 買い替え予定の費用 ends in a word for a service, yet heads a list.
  if (row.leftOut === 'not-an-item') return facts.all.length === 0 && topicOf(plain) !== undefined;
  if (name.head || name.brand || row.model || row.leftOut) return false;
  if (facts.all.some(({ type }) => type === 'price')) return false;
  if (!LETTER_OR_DIGIT.test(plain) || plain.startsWith(CODE_FENCE)) return true;

  const hasTitleWord = name.words.some(({ term }) => term.role === 'title');
  if (facts.used.length > 0) return hasTitleWord;
  const isOnlyAPlace = row.place !== null && row.name === null;
  return (
    hasTitleWord ||
    isOnlyAPlace ||
    MARKED_AS_HEADING.test(row.text) ||
    (facts.all.length === 0 && (topicOf(plain) !== undefined || isHeading(plain)))
  );
}

/** A room's heading inside a list of plans leaves them plans. */
export function sectionUnder({ row, plain, facts }: LineReading, above: Section): Section {
  const { purchaseYear, purchaseApprox, mfgYear, plannedYear } = row;
  const isADay = facts.used.some(({ day }) => day !== null);
  // 家電リスト 2024, or a whole date at the top, may only say when the note was written.
  const isDateOfNote =
    (row.name !== null || (isADay && !above.isADay)) && !ABOUT_BUYING.test(plain);
  return {
    topic: plannedYear === null ? (topicOf(plain) ?? above.topic) : 'plan',
    place: row.name === null ? row.place : null,
    isADay: isADay && row.name === null,
    years:
      hasAYear(row) && !isDateOfNote
        ? { purchaseYear, purchaseApprox, mfgYear, plannedYear }
        : null,
  };
}

/** What a section's lines give away where its heading said nothing. */
export function topicOfLines(lines: readonly LineReading[]): Topic {
  const count = (test: (line: LineReading) => boolean) => lines.filter(test).length;
  // Among years that are mostly to come, one that has passed is an overdue plan.
  const plans = count(({ row }) => row.plannedYear !== null && row.purchaseYear === null);
  if (plans > 1 && plans > count(({ row }) => row.purchaseYear !== null)) return 'plan';
  // Among 8~10年 and 13.6年, a plain 7年 is a lifespan too.
  const lifespans = count(({ facts }) =>
    facts.all.some(({ type, value }) => type === 'duration' && Number.isNaN(value)),
  );
  return lifespans > 1 ? 'averages' : 'purchase';
}

export function inSection(row: ListRow, { place, years }: Section): ListRow {
  if (place === null && years === null) return row;
  return { ...row, ...(hasAYear(row) ? null : years), place: row.place ?? place };
}
