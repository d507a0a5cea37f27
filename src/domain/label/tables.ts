import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { leadingYear } from './dates';
import {
  MADE_DATE_KEYWORD,
  MODEL_KEYWORD,
  OTHER_CODE_KEYWORD,
  OTHER_DATE_KEYWORD,
  RATING_KEYWORD,
  USE_YEARS_KEYWORD,
} from './keywords';
import { hasDigit } from './patterns';

const FIELD_KEYWORD = anyOfIgnoringCase(MODEL_KEYWORD, MADE_DATE_KEYWORD, USE_YEARS_KEYWORD);
const TIME_KEYWORD = anyOfIgnoringCase(MADE_DATE_KEYWORD, OTHER_DATE_KEYWORD, USE_YEARS_KEYWORD);
const ANY_KEYWORD = anyOfIgnoringCase(
  MODEL_KEYWORD,
  TIME_KEYWORD,
  OTHER_CODE_KEYWORD,
  RATING_KEYWORD,
);
const MAIN_UNIT_COLUMN = / 本体(?: |$)/; // 名称 充電台 本体 バッテリー
const PERIOD = /^\d\d?年(?!製)/; // 7年

/** A warning or a request may use a plate's keywords, but gives them no values. */
export const isSentence = (line: string) => /[をは]|ください/.test(line);

/** A keyword whose value is on some other line. */
export function isHeading(keyword: RegExp, line: string): boolean {
  return keyword.test(line) && !hasDigit(line) && !isSentence(line);
}

/** "型式 製造年" above "AB-123 2019" becomes "型式 AB-123" and "製造年 2019". */
export function unfoldHeaderRows(rows: readonly string[]): string[] {
  return rows.flatMap((row, index) => {
    if (isHeaderOf(rows[index - 1] ?? '', row)) return [];

    const below = rows[index + 1] ?? '';
    if (!isHeaderOf(row, below)) return row;
    const values = below.split(' ');
    return row.split(' ').map((heading, column) => `${heading} ${values[column]}`);
  });
}

function isHeaderOf(row: string, below: string): boolean {
  const values = below.split(' ');
  const columnsMatch = values.length > 1 && values.length === row.split(' ').length;
  const holdsValues = hasDigit(values[0] ?? '') && !FIELD_KEYWORD.test(below);
  const namesFields = isHeading(FIELD_KEYWORD, row) && holdsValues;
  const namesParts = isHeading(MAIN_UNIT_COLUMN, row) && hasDigit(below);
  return columnsMatch && (namesFields || namesParts);
}

/** In a table read a cell a line, each value comes as many lines later as there are headings. */
export function cellUnder(keyword: RegExp, lines: readonly string[]): string {
  let headings: string[] = [];
  for (const [index, line] of lines.entries()) {
    if (hasDigit(line)) {
      const column = headings.findIndex((heading) => isHeading(keyword, heading));
      if (column >= 0) return lines[index + column] ?? '';
      headings = [];
    } else if (headings.length > 0 || isHeading(ANY_KEYWORD, line)) {
      headings.push(line);
    }
  }
  return '';
}

/**
 * Each line with the heading of the date or period on it, or with ''. A table that is read cell by
 * cell or column by column keeps their order. If a cell is lost, only the line above can tell.
 */
export function withTimeHeadings(lines: readonly string[]): { heading: string; line: string }[] {
  const headings = lines.filter((line) => isHeading(TIME_KEYWORD, line));
  const isWhole = headings.length === lines.filter(opensWithTime).length;

  return lines.map((line, index) => {
    if (isWhole && opensWithTime(line)) return { heading: headings.shift() ?? '', line };
    const above = lines[index - 1] ?? '';
    return { heading: isHeading(TIME_KEYWORD, above) ? above : '', line };
  });
}

const opensWithTime = (line: string) => leadingYear(line) !== null || PERIOD.test(line);
