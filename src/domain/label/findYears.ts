import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { EARLIEST_LABEL_YEAR, leadingYear } from './dates';
import { textsAfter } from './patterns';
import { isSentence, looksLikePlate } from './plateText';

const MADE_KEYWORD = anyOfIgnoringCase(
  /(?:製造|生産)(?:年月日|年月|年度|年|時期|日)?(?:\(西暦\)|西暦)?|年式/,
  /\b(?:mfg|mfd|manufactured?|manufacturing|production)\b\.?(?: ?(?:date|year|in|on)\b)?/,
);
const ABOUT_ANOTHER_DATE = anyOfIgnoringCase(
  /目標|基準|規格|改正|JIS|IEC/, // standards and energy targets
  /点検|期限|保証|交換/, // dates still to come
  /発売|購入|買い?上|設置|据付|施工|発行/, // other events
  /©|\(c\)|copyright|rights|since/,
);

const WRITTEN_YEAR = /(?:昭和|平成|令和|(?<![\w-])[SHR]|(?<!\d))(?: ?\d+ ?|元)年/g;
const MADE_SUFFIX = anyOfIgnoringCase(
  /^[\d 月日]*(?:製(?!以[降前]|から|まで|造[年番日時元者])|式)/, // not 2018年製以降, "made in or after"
  /^ ?(?:\d ?[~〜-] ?\d\d? ?月|[上下]半?期)/, // half-years
);
const YEAR_MONTH_THEN_MADE = /\b\d{4}(?:[./-]\d\d?)?(?= ?製(?:造?$|造? ))/g;
const YEAR_MONTH_THEN_UNIT_NUMBER =
  /(?<![\w-])(?:\d\d){1,2}\.[01]\d(?= ?[-. ] ?\d{4,}(?![\d ]*[kmMWV]))/g;
const DATE_ALONE = anyOfIgnoringCase(
  /^(?:\d{4}|(?:昭和|平成|令和|[SHR]) ?(?:\d\d?|元)) ?年(?: ?\d\d? ?月)?$/,
  /^(?:\d{4}|[HR]\d\d?)[./-](?:0?[1-9]|1[0-2])(?:[./-]\d\d?)?$/,
);

// Recognition turns a blurred Japanese keyword into a few Latin letters.
const GARBLED_KEYWORD = /^[a-z :]{1,10}(?=\d{4}年)/i;
const BARE_YEAR = /^(?:\d{4}|[SHR']\d\d?|\d\d\.[01]\d|\d\d?[./]\d{4}|[A-Z][a-z]{2}\.? \d{4})$/;

export function findYears(lines: readonly string[], currentYear: number): number[] {
  const yearsOf = (dates: string[]) => {
    const years = dates.flatMap((date) => leadingYear(date.trim()) ?? []);
    return [...new Set(years)]
      .filter((year) => year >= EARLIEST_LABEL_YEAR && year <= currentYear)
      .sort((a, b) => a - b);
  };

  const stated = yearsOf(
    lines.flatMap((line) => [
      ...afterKeyword(line),
      ...saidToBeMade(line),
      ...openingASerial(line),
    ]),
  );
  if (stated.length > 0 || !looksLikePlate(lines)) return stated;
  return yearsOf([...standingAlone(lines), ...belowHeaderRow(lines)]);
}

/** 製造年 2019, 製造:2020年4月, Mfg Date 04/2019. */
const afterKeyword = (line: string) =>
  textsAfter(MADE_KEYWORD, line).filter((text) => !/^\d\d年(?:間|以上|を|が)/.test(text));

/** 2019年製, '19年製, 平成25年製, 2019年 7-12月期. */
function saidToBeMade(line: string): string[] {
  const writtenYears = [...line.matchAll(WRITTEN_YEAR)]
    .filter((match) => MADE_SUFFIX.test(line.slice(match.index + match[0].length)))
    .map(([year]) => year);
  return [...writtenYears, ...(line.match(YEAR_MONTH_THEN_MADE) ?? [])];
}

/** Gas appliances number their units as in 15.03-012345. */
const openingASerial = (line: string) => line.match(YEAR_MONTH_THEN_UNIT_NUMBER) ?? [];

/** A date on a line of its own. A bare 2019 or H25 counts only if a keyword lacks its value. */
function standingAlone(lines: readonly string[]): string[] {
  const dateShape = lines.some(lacksItsDate)
    ? anyOfIgnoringCase(DATE_ALONE, BARE_YEAR)
    : DATE_ALONE;
  const awaitsAnotherDate = (line: string) => ABOUT_ANOTHER_DATE.test(line) && !/\d/.test(line);
  return lines
    .map((line) => line.replace(GARBLED_KEYWORD, ''))
    .filter((line, index) => dateShape.test(line) && !awaitsAnotherDate(lines[index - 1] ?? ''));
}

/** A table with its keywords in one row and their values in the next. */
function belowHeaderRow(lines: readonly string[]): string[] {
  return lines
    .filter((_, index) => lacksItsDate(lines[index - 1] ?? ''))
    .flatMap((line) => line.split(' '))
    .filter((cell) => DATE_ALONE.test(cell) || BARE_YEAR.test(cell));
}

function lacksItsDate(line: string): boolean {
  return /製造[年日時]|年式|mf[gd]|date|year/i.test(line) && !/\d/.test(line) && !isSentence(line);
}
