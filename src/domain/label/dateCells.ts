import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { codesIn, hasModelShape, looksLikeSerial } from './codes';
import {
  MADE_DATE_KEYWORD,
  MODEL_KEYWORD,
  OTHER_CODE_KEYWORD,
  OTHER_DATE_KEYWORD,
  RATING_KEYWORD,
  USE_YEARS_KEYWORD,
} from './keywords';
import { textBefore, textsAfter } from './patterns';
import { cellUnder, isSentence, withTimeHeadings } from './tables';

const PLAINLY_A_DATE = anyOfIgnoringCase(
  /^\d{4}年(?:\d\d?月?)?(?:\d\d?日)?$/, // 2019年, 2019年4月
  /^(?:昭和|平成|令和)(?:\d\d?|元)(?:年(?:\d\d?月?)?)?$/, // 平成25, 平成25年4月
  /^[SHR](?:\d\d?|元)年(?:\d\d?月)?$/, // H25年
  /^\d{4}[./-](?:0?[1-9]|1[0-2])(?:[./-]\d\d?)?$/, // 2019-04, 2019/4/15
  /^[HR]\d\d?[./-](?:0?[1-9]|1[0-2])(?:[./-]\d\d?)?$/, // H25.4
  /^(?:0?[1-9]|1[0-2])\/\d{4}$/, // 04/2019
);
const PERHAPS_A_DATE = anyOfIgnoringCase(
  /^\d{4}[^\w台個本]?$/, // 2019, also with its 年 misread: 2019征
  /^[SHR']\d\d?$/, // H25, '19
  /^\d\d\.[01]\d$/, // 19.04
  /^\d\d?\.\d{4}$/, // 04.2019
);
const YEAR_OR_PERIOD = /^\d\d年(?:\d\d?月)?$/; // 10年

const QUANTITY = /[\d.]+ (?:k?Wh?|VA?|m?Ah?|[mc]m|k?g|m?L|[kM]?Hz|rpm)\b/gi; // 2000 W
const NAMED_SERIAL = /製造番号 ?\w/; // 製造番号 0012345
const ABOUT_A_PERIOD = /期間|経年|保証|寿命|耐用|目安/; // 保証期間
const ENERGY_LABEL = /省エネ|達成率|電気料金/; // 省エネ基準達成率
const RANGE_OF_DATES = /[年月] ?[~〜-] ?(?:\d{4}|平成|令和)/; // 2022年4月 〜 2025年3月
const BETWEEN_CELLS = anyOfIgnoringCase(
  /[ :;,・。、()]/,
  /(?<=\d{5})\//, // after a serial number: 0012345/2019
);
const OTHER_KEYWORD = anyOfIgnoringCase(MODEL_KEYWORD, OTHER_CODE_KEYWORD, RATING_KEYWORD);
// By law the year of manufacture stands with the use years.
const PROMISES_A_DATE = anyOfIgnoringCase(MADE_DATE_KEYWORD, USE_YEARS_KEYWORD);

/** Dates that nothing else accounts for, whose keyword is elsewhere in a table or was garbled. */
export function datesInCells(lines: readonly string[]): string[] {
  const rows = withoutOtherDates(lines);
  const mentions = (words: RegExp) => lines.some((line) => words.test(line));
  const promisesADate = lines.some((line) => PROMISES_A_DATE.test(line) && !isSentence(line));

  if (promisesADate) {
    const shortYears = mentions(ABOUT_A_PERIOD) ? [] : cellsThatAre(YEAR_OR_PERIOD, rows);
    const dates = [...plainDates(rows), ...bareDates(rows), ...shortYears];
    const ownCell = cellUnder(MADE_DATE_KEYWORD, lines);
    return dates.includes(ownCell) ? [ownCell] : dates;
  }
  // An energy label's years are those of an edition and of a target.
  if (mentions(ENERGY_LABEL)) return [];
  const fullYears = bareDates(rowsByTheSerial(rows)).filter((date) => /^\d{4}/.test(date));
  return [...plainDates(rows), ...fullYears];
}

function withoutOtherDates(lines: readonly string[]): string[] {
  return withTimeHeadings(lines)
    .filter(({ heading }) => MADE_DATE_KEYWORD.test(heading) || !OTHER_DATE_KEYWORD.test(heading))
    .map(({ line }) => line)
    .filter((line) => !OTHER_DATE_KEYWORD.test(line) && !RANGE_OF_DATES.test(line));
}

/** The year stands next to the serial number, whatever became of its keyword. */
function rowsByTheSerial(rows: readonly string[]): string[] {
  return rows.filter((row, index) => {
    const nearby = rows.slice(Math.max(0, index - 1), index + 2);
    return nearby.some((line) => NAMED_SERIAL.test(line)) || holdsModelAndSerial(row);
  });
}

/** AB-123 0012345 2019. */
function holdsModelAndSerial(row: string): boolean {
  const codes = codesIn(row).filter((code) => !PERHAPS_A_DATE.test(code));
  return codes.some(hasModelShape) && codes.some(looksLikeSerial);
}

const plainDates = (rows: readonly string[]) => cellsThatAre(PLAINLY_A_DATE, rows);

const bareDates = (rows: readonly string[]) =>
  cellsThatAre(PERHAPS_A_DATE, rows.map(unclaimedPart));

/** Leaves out the 1990 of 消費電力(W) 1990, and of 1990 W. */
const unclaimedPart = (row: string) =>
  textBefore(OTHER_KEYWORD, textsAfter(MADE_DATE_KEYWORD, row).at(-1) ?? row).replace(QUANTITY, '');

const cellsThatAre = (shape: RegExp, rows: readonly string[]) =>
  rows.flatMap((row) => row.split(BETWEEN_CELLS)).filter((cell) => shape.test(cell));
