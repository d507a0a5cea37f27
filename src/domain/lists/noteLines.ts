import { isHeading } from './columns';
import type { LineReading } from './readLine';
import { narrowsTo } from './recogniseName';
import { hasAYear } from './sections';

// A list's line breaks after the name. A sentence runs on.
const OPENING = /^[^\s:(→]*/;
const SENTENCE_GRAMMAR = /[。!]|です|ます|ました|でした|ません/;
const HIRAGANA = /[ぁ-ゖ]/g;
const MOST_HIRAGANA_IN_A_NAME = 12;
// The メーカー of メーカー:日立.
const LABEL = /^([^:\t\d]{1,16})[:\t]|^([^\s\d]{2,8}) /;
const REMARK_MARK = /^\s*[※→⇒(（└]/;
const BULLET = /^[\s・•*+#>■□●○◆◇▼▶★☆-]*/;

export function isProse({ plain }: LineReading): boolean {
  const opening = OPENING.exec(plain)?.[0] ?? '';
  const hiraganaCount = opening.match(HIRAGANA)?.length ?? 0;
  return SENTENCE_GRAMMAR.test(opening) || hiraganaCount > MOST_HIRAGANA_IN_A_NAME;
}

/** 冷蔵庫は2015年に買いました。 */
export function isSentenceAboutAnItem({ row, plain }: LineReading): boolean {
  const saysWhen = hasAYear(row) && /購入|買|年製|年目|年前/.test(plain);
  return row.kindId !== null && !/。./.test(plain) && saysWhen;
}

/** Nothing but dates, prices, a maker or a model. */
export const namesNothing = ({ row, name }: LineReading) => name.head === null && row.name === null;

/** Whether a line goes on about the item above it. */
export function isDetailOf(item: LineReading, line: LineReading): boolean {
  if (line.row.leftOut === 'total') return false;
  if (line.name.kindId !== null) return spellsOut(item, line);
  if (REMARK_MARK.test(line.row.text) || isLabelled(line)) return true;
  if (line.name.head !== null) return false;

  const saysSomething = line.facts.all.length > 0 || line.name.brand || line.row.model;
  if (namesNothing(line) && saysSomething) return !(line.name.brand && item.name.brand);
  const isIndented = indentOf(line) > indentOf(item);
  const continuesBareName = isBareName(item) && (line.name.brand || standsUnder(item, line));
  return isIndented || Boolean(continuesBareName && saysSomething);
}

/** Under エアコン, each of リビング 2015年 and 寝室 2018年 is one air conditioner. */
export function isUnitOf(item: LineReading, line: LineReading): boolean {
  const { place } = line.row;
  const startsWithPlace = place !== null && line.plain.startsWith(place);
  return startsWithPlace && isBareName(item) && line.name.head === null && hasAYear(line.row);
}

/** ■テレビ, and below it ソニー ブラビア 2019年. */
function spellsOut(item: LineReading, line: LineReading): boolean {
  const [general, exact] = [item.name.kindId, line.name.kindId];
  if (!isBareName(item) || (general !== exact && !narrowsTo(general, exact))) return false;
  return line.name.brand !== null || standsUnder(item, line);
}

function isLabelled({ plain }: LineReading): boolean {
  const [, beforeColon, beforeSpace] = LABEL.exec(plain) ?? [];
  return !plain.endsWith(':') && isHeading(beforeColon ?? beforeSpace ?? '');
}

const isBareName = ({ facts, name }: LineReading) => facts.all.length === 0 && name.brand === null;

const bulletOf = ({ row }: LineReading) => BULLET.exec(row.text)?.[0] ?? '';

const indentOf = ({ row }: LineReading) => row.text.length - row.text.trimStart().length;

const standsUnder = (item: LineReading, line: LineReading) => bulletOf(item) !== bulletOf(line);
