import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { datesInCells } from './dateCells';
import { EARLIEST_LABEL_YEAR, leadingYear } from './dates';
import { MADE_DATE_KEYWORD } from './keywords';
import { textsAfter } from './patterns';
import type { Label } from './plateText';

const WRITTEN_YEARS = [
  /(?:昭和|平成|令和)(?:\d+|元)年/g, // 平成25年
  /(?<![\w-])[SHR] ?(?:\d+|元)年/g, // H25年, but not the end of JR-N40H-H 19年
  /(?<!\d|昭和|平成|令和|(?<![\w-])[SHR] ?)\d+年/g, // 2019年 and 19年, after no era
];
const MADE_SUFFIX = anyOfIgnoringCase(
  /^[\d 月日]*製(?!以[降前]|から|まで|造[年番日時元者])/, // 製, 4月製造, but not 製以降
  /^ ?式/, // 2019年式
  /^ ?\d ?[~〜-] ?\d\d?月/, // 7-12月期
  /^ ?[上下]半?期/, // 上期, 下半期
);
const NUMBERS_THEN_MADE = /\b\d{4}(?:[./-]\d\d?)?(?= ?製造?(?: |$))/g; // 2019.04製
const NUMBERS_THEN_HALF_YEAR = /\b\d{4}(?=\S? \d-\d\d?月期)/g; // 2019 1-6月期, its 年 lost
// 15.03-012345, but not a rating such as 12.05 1200W
const OPENING_A_SERIAL = /(?<![\w-])(?:\d\d){1,2}\.[01]\d(?= ?[-. ] ?\d{4,}(?![\d ]*[kmMWV]))/g;

/** The rules, the surest first. */
export function findYears({ lines, isPlate }: Label, currentYear: number): number[] {
  const rules = isPlate ? [statedDates, datesInCells] : [statedDates];
  const candidates = rules.map((rule) => plausibleYears(rule(lines), currentYear));
  return candidates.find((years) => years.length > 0) ?? [];
}

function plausibleYears(dates: readonly string[], currentYear: number): number[] {
  return [...new Set(dates.flatMap((date) => leadingYear(date) ?? []))]
    .filter((year) => year >= EARLIEST_LABEL_YEAR && year <= currentYear)
    .sort((a, b) => a - b);
}

function statedDates(lines: readonly string[]): string[] {
  return lines.flatMap((line) => [
    ...afterKeyword(line),
    ...saidToBeMade(line),
    ...openingASerial(line),
  ]);
}

/** 製造年 2019, 製造:2020年4月, Mfg Date 04/2019. */
const afterKeyword = (line: string) => textsAfter(MADE_DATE_KEYWORD, line);

/** 2019年製, '19年製, 平成25年製, 2019年 7-12月期. */
function saidToBeMade(line: string): string[] {
  const writtenYears = WRITTEN_YEARS.flatMap((pattern) => [...line.matchAll(pattern)])
    .filter((match) => MADE_SUFFIX.test(line.slice(match.index + match[0].length)))
    .map(([year]) => year);
  const numbers = [NUMBERS_THEN_MADE, NUMBERS_THEN_HALF_YEAR].flatMap(
    (pattern) => line.match(pattern) ?? [],
  );
  return [...writtenYears, ...numbers];
}

/** Gas appliances number their units as in 15.03-012345. */
const openingASerial = (line: string) => line.match(OPENING_A_SERIAL) ?? [];
