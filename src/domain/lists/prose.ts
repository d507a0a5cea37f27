import { bulletOf } from './noteLines';
import type { LineReading } from './readLine';
import { hasAYear } from './sections';
import type { Span } from './spans';

// A list's line breaks after the name. A sentence runs on.
const OPENING = /^[^\s:(→。]*。?/;
const SENTENCE_GRAMMAR = /[。!]|です|ます|ました|でした|ません/;
const SECOND_SENTENCE = /。./;
const BOUGHT_OR_USED = /購入|買っ|買いま|年製|年目|年前|使って|使用/;
const HIRAGANA = /[ぁ-ゖ]/g;
const FEWEST_HIRAGANA_IN_A_SENTENCE = 4;
const MOST_HIRAGANA_IN_A_NAME = 12;

/** Whether a line is running text, not a line of the list. */
export function isProse(line: LineReading): boolean {
  if (startsLikeAnItem(line) || goesThroughThings(line)) return false;
  const opening = OPENING.exec(line.plain)?.[0] ?? '';
  const hiraganaCount = opening.match(HIRAGANA)?.length ?? 0;
  if (hiraganaCount < FEWEST_HIRAGANA_IN_A_SENTENCE) return false;
  return SENTENCE_GRAMMAR.test(opening) || hiraganaCount > MOST_HIRAGANA_IN_A_NAME;
}

/** ・冷蔵庫 or 冷蔵庫2015年, however the line goes on. */
function startsLikeAnItem(line: LineReading): boolean {
  const { kindId, head } = line.name;
  const runsIntoAFigure = head?.start === 0 && head.end === line.facts.all[0]?.start;
  return kindId !== null && (bulletOf(line).trim() !== '' || runsIntoAFigure);
}

/** 冷蔵庫は日立、洗濯機は8年目です。 */
function goesThroughThings({ plain, name: { words }, facts }: LineReading): boolean {
  const answers = [...facts.all, ...words.filter(({ term }) => term.role === 'maker')];
  const isAnswered = ({ end }: Span) =>
    plain.charAt(end) === 'は' && answers.some(({ start }) => start === end + 1);
  return words.filter((word) => word.term.kindId !== null && isAnswered(word)).length > 1;
}

/** 冷蔵庫は2015年に買いました。 */
export function isSentenceAboutAnItem({ row, plain, name, facts }: LineReading): boolean {
  const saysWhen = hasAYear(row) && BOUGHT_OR_USED.test(plain);
  const opensWithIt = name.head?.start === 0 || facts.used[0]?.start === 0;
  const hasOneSubject = opensWithIt || !SECOND_SENTENCE.test(plain);
  return row.kindId !== null && hasOneSubject && saysWhen;
}
