import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { isCordless, withoutAccessories } from './accessories';
import {
  codesIn,
  couldBeModel,
  hasModelShape,
  leadingCode,
  looksLikeSerial,
  looksMisread,
} from './codes';
import {
  endsWithModelKeyword,
  MODEL_KEYWORD,
  OTHER_CODE_KEYWORD,
  RATING_KEYWORD,
  SALES_KEYWORD,
  TYPE_KEYWORD,
} from './keywords';
import { type MakerName, makersOn } from './makerNames';
import { hasDigit, onlyOne, textBefore, textsAfter } from './patterns';
import type { Label } from './plateText';
import { withoutStandards } from './standards';

const OTHER_KEYWORD = anyOfIgnoringCase(OTHER_CODE_KEYWORD, RATING_KEYWORD);
const END_OF_PRODUCT_NAME = /[機器具庫]|クリーナー?|ユニット|本体|品名/; // 掃除機, 室内ユニット
const CORDLESS_PRODUCT = /充電式|コードレス/; // 充電式電動歯ブラシ
const MAIN_UNIT = /本体[ :)>〉]*$/; // 〈本体〉
const PREFIX_SET_APART = /^[A-Z]{1,3} /; // KJ 43X8000H
const TYPE_SUFFIX = / ?[型形](?![番名式])/g; // CD-45A2 型, but not 型番
const SCREEN_SIZE = /^[\d.]+V?$/; // 32V型
const OSAKA_GAS_CODE = /(?<![\w-])[12]\d\d-\d{4}$/; // 140-5862

const STEM = /^[A-Z]+-[A-Z]*\d{3,}$/; // GT-2060
const LETTERS_SET_APART = /^(?: [A-Z]{2,5}(?:-[A-Z\d]{1,2})?){1,3}$/; // SAWX BL, SAWX-2 BL
const ORDINARY_WORD = /\b(?:MADE|JAPAN|CHINA|[AD]C|PSE|JIS|LED|NO|LOT|TYPE|WHITE|BLACK)\b/; // AB-123 MADE IN

/** The rules, the surest first. */
export function findModel(label: Label, names: readonly MakerName[]): string | null {
  const lines = withoutAccessories(label.lines);
  // Only a keyword right beside it makes a model of something like USB-3 or RS-232C.
  const plainLines = lines.map(withoutStandards);
  const code =
    (isCordless(label.lines) ? inHeadline(plainLines) : null) ??
    besideKeyword(fromMainUnit(lines)) ??
    besideKeyword(lines) ??
    belowKeyword(plainLines) ??
    (label.isPlate ? withoutKeyword(plainLines) : null);

  if (code === null || looksMisread(code, lines)) return null;
  return code + lettersSetApart(code, lines, names);
}

/** Below 充電式掃除機 ZB3114AK, the keywords are a battery's and a charger's, however garbled. */
function inHeadline(lines: readonly string[]): string | null {
  const firstKeyword = lines.findIndex((line) => MODEL_KEYWORD.test(line));
  if (firstKeyword < 0) return null;

  const above = unclaimedParts(lines.slice(0, firstKeyword));
  const [named] = above.flatMap(codeAfterProductName);
  const headlines = above.filter((line) => CORDLESS_PRODUCT.test(line));
  return named ?? onlyOne(headlines.flatMap(codesIn).filter(hasModelShape));
}

/** The lines from 本体型番 or a heading 本体 on. Whatever stands above belongs to something else. */
function fromMainUnit(lines: readonly string[]): readonly string[] {
  const start = lines.findIndex((line) => MAIN_UNIT.test(textBefore(MODEL_KEYWORD, line)));
  return start < 0 ? [] : lines.slice(start);
}

function besideKeyword(lines: readonly string[]): string | null {
  const codes = [SALES_KEYWORD, TYPE_KEYWORD]
    .flatMap((keyword) => lines.flatMap((line) => textsAfter(keyword, line)))
    .flatMap((text) => leadingCode(text) ?? []);
  return codes[0] ?? null;
}

/** A table read column by column puts the value after its keyword, or after all the keywords. */
function belowKeyword(lines: readonly string[]): string | null {
  const keywordIndex = lines.findIndex(endsWithModelKeyword);
  if (keywordIndex < 0) return null;

  const code = leadingCode(lines.slice(keywordIndex + 1).find(hasDigit) ?? '');
  // Anything shorter is more likely the next keyword, garbled.
  return code !== null && code.length >= 4 && !looksLikeSerial(code) ? code : null;
}

/** Among the codes that nothing else accounts for. */
function withoutKeyword(lines: readonly string[]): string | null {
  const unclaimed = unclaimedParts(lines);
  const calledAType = unclaimed.flatMap(codeBeforeTypeSuffix);
  const codes = unclaimed.flatMap(codesIn).filter(hasModelShape);
  const hyphenated = codes.filter((code) => code.includes('-'));
  const [named] = unclaimed.flatMap(codeAfterProductName);
  return (
    onlyOne(calledAType) ??
    named ??
    onlyOne(hyphenated) ??
    onlyOne(codes) ??
    onlyOne(osakaGasCodes(unclaimed))
  );
}

/** Osaka Gas's codes need have no letters. On another's plate, they would be postal codes. */
function osakaGasCodes(lines: readonly string[]): string[] {
  if (!lines.some((line) => line.includes('大阪ガス'))) return [];
  return lines.flatMap((line) => line.match(OSAKA_GAS_CODE) ?? []);
}

function unclaimedParts(lines: readonly string[]): string[] {
  return lines
    .filter((line) => !hasBrokenCode(line))
    .map((line) => textBefore(OTHER_KEYWORD, line));
}

/** 型番 KJ 43X8000H has lost its hyphen, and half a model number is a wrong one. */
function hasBrokenCode(line: string): boolean {
  return textsAfter(MODEL_KEYWORD, line).some((text) => PREFIX_SET_APART.test(text));
}

/** 充電式掃除機 ZB3114AK. Also in small letters, so that no other code replaces a misread one. */
function codeAfterProductName(line: string): string[] {
  const codes = textsAfter(END_OF_PRODUCT_NAME, line).flatMap((text) => leadingCode(text) ?? []);
  return codes.filter((code) => /^[A-Z]/i.test(code) && hasModelShape(code.toUpperCase()));
}

/** CD-45A2 型. */
function codeBeforeTypeSuffix(line: string): string[] {
  const closedUp = line.replace(TYPE_SUFFIX, '型 ');
  return codesIn(line).filter(
    (code) => closedUp.includes(`${code}型 `) && couldBeModel(code) && !SCREEN_SIZE.test(code),
  );
}

/** The rest of GT-2060 SAWX BL, as water heaters print it. */
function lettersSetApart(code: string, lines: readonly string[], names: readonly MakerName[]) {
  const rest = lines.find((line) => line.includes(code))?.split(code)[1] ?? '';
  const isOtherText = ORDINARY_WORD.test(rest) || makersOn(rest, names).length > 0;
  return STEM.test(code) && LETTERS_SET_APART.test(rest) && !isOtherText ? rest : '';
}
