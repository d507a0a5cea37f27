import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { codesIn, hasModelShape, leadingCode, looksLikeSerial, withoutCodes } from './codes';
import { endsWithModelKeyword, MODEL_KEYWORD } from './keywords';
import { hasDigit, textBefore, textsAfter } from './patterns';
import { isHeading } from './tables';

/** Whose code a line gives, where a heading on another line tells. */
type Owner = 'product' | 'accessory' | undefined;

const ACCESSORY = anyOfIgnoringCase(
  // Not where the word describes the product itself, as in 紙パック式掃除機 or リモコン付.
  /(?:[バパハ][ッツ]テリー?|電池|リモコン|フィルター?|紙パック|ランプ)(?![ー式付扇]|内蔵|搭載|使用|自動)/,
  /充電(?:[器台]|スタンド|ステーション|ドック|ケーブル)|チャージャー?|クレードル|ホームベース/, // chargers
  /(?:ACアダ|アダ[プブ])[プブフター]*|電源ユニット/, // adapters, also misread
  /インク(?!ジ)|トナー|カートリッジ|替え?(?:刃|ブラシ)|消耗品/, // consumables, but not インクジェット
  /^専用|組み?合わ?せ|別売|付属|交換用|適合|適用|圧縮機/, // whatever goes with the product, or in it
  /battery|charger|charging|adapt[eo]r|remote/,
  /(?:li-?ion|ni-?mh|power supply)(?= ?(?:pack|unit|model|[型形品]))/, // Li-ion Pack, not the bare mark
  /regulatory|contains/, // approvals of a part
);
const THE_PRODUCT = /本体|main unit/i; // 掃除機本体
const CORDLESS = /充電|コードレス|[バパ]ッテリ|電池|li-?ion|\dmAh|cordless|battery/i; // 充電式, 2000mAh
const NAMES_A_PRODUCT = /本体|製品|商品|機$|クリーナ|cleaner|vacuum|product/i; // 掃除機
// What follows バッテリ in 〈バッテリーパック〉, also garbled: バッテリニ, バッテリラバハック
const REST_OF_A_HEADING = /^[ :()<>〈〉ーニ]*(?:[ァ-ー]{1,4}ック|pack)?[ :()<>〈〉]*$/i;
const LISTED_VALUE = /[:、]./; // 同梱品:リモコン
const ASKED_FOR = /^\)? ?を/; // (品番 CH-100)をお使いください
const AROUND_A_NAME = /[ ()]|専用|パック|付属$/g; // (専用バッテリーパック付属)

export const isCordless = (lines: readonly string[]) => lines.some((line) => CORDLESS.test(line));

/** The lines without what they say about a battery, a charger or another companion product. */
export function withoutAccessories(lines: readonly string[]): string[] {
  const owners = ownersInOrder(lines) ?? ownersBySection(lines);
  const isAboutAnAccessory = (index: number) =>
    owners[index] === 'accessory' || continuesAList(lines, index) || sharesARow(lines, index);

  return lines
    .filter((_, index) => !isAboutAnAccessory(index))
    .map(withoutCodesBeforeAccessory)
    .map(withoutAccessoryPhrase);
}

/** Headings that stand alone get the codes that follow, in the same order. Null if one gets none. */
function ownersInOrder(lines: readonly string[]): Owner[] | null {
  const awaitingCode: Owner[] = [];
  const owners: Owner[] = [];
  for (const line of lines) {
    const heading = headingOf(line);
    if (heading) awaitingCode.push(heading);
    owners.push(givesACode(line) ? awaitingCode.shift() : undefined);
  }
  return awaitingCode.length === 0 ? owners : null;
}

/** Each code belongs to the nearest headings above it, and to an accessory if one is among them. */
function ownersBySection(lines: readonly string[]): Owner[] {
  let section: Owner[] = [];
  let sinceLastCode: Owner[] = [];
  return lines.map((line) => {
    const heading = headingOf(line);
    if (heading) sinceLastCode.push(heading);
    if (!givesACode(line)) return undefined;

    if (sinceLastCode.length > 0) section = sinceLastCode;
    sinceLastCode = [];
    return section.includes('accessory') ? 'accessory' : 'product';
  });
}

function headingOf(line: string): Owner {
  if (isAccessoryHeading(line)) return 'accessory';
  return endsWithModelKeyword(line) || isHeading(THE_PRODUCT, line) ? 'product' : undefined;
}

/** 専用バッテリー or 充電器型番, but not a row with its value: 電池 リチウムイオン, 同梱品:リモコン. */
function isAccessoryHeading(line: string): boolean {
  const rest = textsAfter(ACCESSORY, textBefore(MODEL_KEYWORD, line));
  const hasValue = LISTED_VALUE.test(line) || rest.some((text) => !REST_OF_A_HEADING.test(text));
  return isHeading(ACCESSORY, line) && !hasValue;
}

function givesACode(line: string): boolean {
  if (line.search(MODEL_KEYWORD) === 0) return !endsWithModelKeyword(line);
  const code = leadingCode(line);
  return code !== null && !looksLikeSerial(code);
}

/** Just below バッテリー 型番 BT-5660, "KER 型番 CH-100" is a charger whose name was garbled. */
function continuesAList(lines: readonly string[], index: number): boolean {
  const name = nameBeforeKeyword(lines[index] ?? '');
  const isUnknown = name.length >= 2 && !NAMES_A_PRODUCT.test(name) && !hasDigit(name);
  const justAbove = lines.slice(Math.max(0, index - 2), index);
  return isUnknown && justAbove.some(givesAnAccessoryCode);
}

const nameBeforeKeyword = (line: string) =>
  MODEL_KEYWORD.test(line) ? textBefore(MODEL_KEYWORD, line).trim() : '';

const givesAnAccessoryCode = (line: string) =>
  textsAfter(ACCESSORY, line).flatMap(codesIn).some(hasModelShape);

/** Under 名称 充電台, whose 本体 was lost, either code of 型番 CH-100 AB-123 may be the charger's. */
function sharesARow(lines: readonly string[], index: number): boolean {
  const codes = codesIn(lines[index] ?? '').filter(hasModelShape);
  return codes.length > 1 && isHeading(ACCESSORY, lines[index - 1] ?? '');
}

/** CH-100(充電器), CH-100 専用充電器, CH-100をお使いください. */
function withoutCodesBeforeAccessory(line: string): string {
  return withoutCodes(line, (before, _, after) => {
    const hasCaption = before === '' || after.trimStart().startsWith('(');
    return ASKED_FOR.test(after) || (hasCaption && isAccessoryName(after));
  });
}

/** The name and no more: (バッテリー別売) describes the product. */
function isAccessoryName(text: string): boolean {
  const name = text.replace(AROUND_A_NAME, '');
  return ACCESSORY.exec(name)?.[0] === name;
}

/** What is said of an accessory runs to the end of the line, or to 本体. */
function withoutAccessoryPhrase(line: string): string {
  const before = textBefore(ACCESSORY, line);
  const phrase = line.slice(before.length);
  const end = phrase.search(THE_PRODUCT);
  return end >= 0 && hasDigit(phrase.slice(0, end)) ? before + phrase.slice(end) : before;
}
