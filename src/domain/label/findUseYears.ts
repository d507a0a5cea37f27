import { MAX_CUSTOM_YEARS, MIN_CUSTOM_YEARS } from '../item/limits';
import { OTHER_DATE_KEYWORD, USE_YEARS_KEYWORD } from './keywords';
import { onlyOne, textsAfter } from './patterns';
import type { Label } from './plateText';
import { withTimeHeadings } from './tables';

// 7年 or 7年間, but not 19年製, 19年4月, 1年に1回 or 1年保証.
const PERIOD = /^(\d\d?) ?年(?![製式\dに]|ごと|間?保証(?!期間))/;

/** The 設計上の標準使用期間: how many years the product was designed to be safe for. */
export function findUseYears({ lines }: Label): number | null {
  return onlyOne(yearsIn(besideKeyword(lines))) ?? onlyOne(yearsIn(belowKeyword(lines)));
}

function besideKeyword(lines: readonly string[]): string[] {
  return lines.flatMap((line) => textsAfter(USE_YEARS_KEYWORD, line));
}

/** The cells under the keyword, unless a warranty or the like has a claim to them too. */
function belowKeyword(lines: readonly string[]): string[] {
  return withTimeHeadings(lines)
    .filter(({ heading }) => USE_YEARS_KEYWORD.test(heading))
    .filter(({ heading, line }) => !OTHER_DATE_KEYWORD.test(`${heading} ${line}`))
    .flatMap(({ line }) => line.split(' '));
}

function yearsIn(texts: readonly string[]): number[] {
  return texts
    .flatMap((text) => PERIOD.exec(text)?.[1] ?? [])
    .map(Number)
    .filter((years) => years >= MIN_CUSTOM_YEARS && years <= MAX_CUSTOM_YEARS);
}
