import { unparse } from 'papaparse';
import { anyOfIgnoringCase } from '../../domain/anyOfIgnoringCase';
import type { Cell } from './table';

// Without it, Japanese Excel reads the file as Shift JIS.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would not leave as it is.
const NEEDS_APOSTROPHE = anyOfIgnoringCase(
  /^[=+\-@＝＋－＠\t\r]/, // a formula
  /^[(¥$.]?\d[\d.,:/% 年月日E+)-]*$/, // a number or a date: 0012, 3-1, 1E5
  /^(?:\d+-)?(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[ -]?\d*$/, // MAR-10
  /^(?:TRUE|FALSE)$/,
);

export function toCsv(table: Cell[][]): string {
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: NEEDS_APOSTROPHE });
}
