import { fieldOf, type Field } from './columns';
import type { LineReading } from './readLine';
import { makerOrSister, narrowsTo } from './recogniseName';
import { hasAYear, MARKED_AS_HEADING } from './sections';

// The メーカー of メーカー:日立.
const LABEL = /^([^:\t\d]{1,16})[:\t]|^([^\s\d]{2,8}) /;
// カラー:白
const LABEL_AND_VALUE = /^[^:]{1,12}:./;
const ONE_EACH = ['makerId', 'purchaseYear', 'mfgYear', 'plannedYear', 'pricePaidYen'] as const;
// ※音が大きい, →2019年に交換
const REMARK_MARK = /^\s*[※→⇒(（└]/;
const BULLET = /^[\s・•*+#>■□●○◆◇▼▶★☆-]*/;

/** Nothing but dates, prices, a maker or a model. */
export const namesNothing = ({ row, name }: LineReading) => name.head === null && row.name === null;

/** Whether a line goes on about the item above it. */
export function isDetailOf(item: LineReading, line: LineReading): boolean {
  if (line.name.kindId !== null) return spellsOut(item, line);
  if (REMARK_MARK.test(line.row.text)) return true;
  if (line.name.head || contradicts(item, line)) return false;
  if (isNamedByBrand(item, line)) return false;

  const saysSomething = line.facts.all.length > 0 || line.name.brand || line.row.model;
  if (namesNothing(line) && saysSomething) return true;
  const isIndented = indentOf(line) > indentOf(item);
  const continuesBareName = isBareName(item) && (line.name.brand || standsUnder(item, line));
  return isIndented || Boolean(continuesBareName && saysSomething);
}

/** Under エアコン, each of リビング 2015年 and 日立 6万円 is one air conditioner. */
export function isUnitOf(item: LineReading, line: LineReading): boolean {
  const { row, plain, name } = line;
  if (!isBareName(item) || name.head !== null || isNamedByBrand(item, line)) return false;
  const saysWhich = name.brand?.start === 0 || (row.place !== null && plain.startsWith(row.place));
  return saysWhich && (hasAYear(row) || row.pricePaidYen !== null);
}

/** Below テレビ 2019年, a line that says ダイソン is another thing, not the maker of the TV. */
function isNamedByBrand(item: LineReading, line: LineReading): boolean {
  const { brand, makerId } = line.name;
  if (brand === null || standsUnder(item, line)) return false;
  if (isNextBullet(item, line)) return true;
  const completesBareName = isBareName(item) && (line.facts.all.length > 0 || line.row.model);
  if (completesBareName) return false;

  const { usualMakerIds } = item.name;
  const meantId = makerOrSister(makerId, usualMakerIds);
  return meantId !== null && usualMakerIds.length > 0 && !usualMakerIds.includes(meantId);
}

/** ■テレビ, and below it ソニー ブラビア 2019年. */
function spellsOut(item: LineReading, line: LineReading): boolean {
  const [general, exact] = [item.name.kindId, line.name.kindId];
  if (general !== exact && !narrowsTo(general, exact)) return false;
  if (!isBareName(item) || item.row.note !== null) return false;
  if (isNextBullet(item, line) || (item.row.place && line.row.place)) return false;
  return line.name.brand !== null || standsUnder(item, line);
}

/** 【テレビ・オーディオ】 above other things is their heading, and no item. */
export function headsAGroup(above: LineReading, line: LineReading): boolean {
  const isMarked = ({ row }: LineReading) => MARKED_AS_HEADING.test(row.text);
  return isBareName(above) && isMarked(above) && !isMarked(line) && line.row.kindId !== null;
}

/** Two makers, purchase years or prices belong to two things. */
export const contradicts = (item: LineReading, line: LineReading) =>
  ONE_EACH.some((field) => item.row[field] !== null && line.row[field] !== null);

/** The field that a line's label names: 購入日:2015. Null where the line starts a thing of its own. */
export function labelledField({ plain, name: { head } }: LineReading): Field | null {
  const [, beforeColon, beforeSpace] = LABEL.exec(plain) ?? [];
  const label = beforeColon ?? beforeSpace ?? '';
  const field = fieldOf(label);
  if (plain.endsWith(':') || ['unknown', 'name', 'kind'].includes(field)) return null;
  if (head === null) return field;

  const isInLabel = head.start <= label.length;
  // 配送費用 is a service, where 費用 is only a label.
  if (head.term.kindId === null) return isInLabel && head.start > 0 ? null : field;
  // 冷蔵庫(保証あり):2015年 and 買い替え予定:テレビ are items; メモ:製氷機が不調 is not.
  return isInLabel || field === 'plannedYear' ? null : field;
}

/** カラー:白 describes the item above, unless the list names its things that way: 冷蔵庫:日立. */
export function isLabelledRemark(item: LineReading, line: LineReading): boolean {
  if (line.name.kindId !== null || line.name.brand || line.facts.all.length > 0) return false;
  const namesThingsByLabel = item.name.head?.start === 0 && LABEL_AND_VALUE.test(item.plain);
  const isSibling = isNextBullet(item, line) || (namesThingsByLabel && !standsUnder(item, line));
  return LABEL_AND_VALUE.test(line.plain) && !isSibling;
}

const isBareName = ({ facts, name }: LineReading) => facts.all.length === 0 && name.brand === null;

export const bulletOf = ({ row }: LineReading) => BULLET.exec(row.text)?.[0] ?? '';

const indentOf = ({ row }: LineReading) => row.text.length - row.text.trimStart().length;

const standsUnder = (item: LineReading, line: LineReading) => bulletOf(item) !== bulletOf(line);

const isNextBullet = (item: LineReading, line: LineReading) =>
  bulletOf(item).trim() !== '' && !standsUnder(item, line);
