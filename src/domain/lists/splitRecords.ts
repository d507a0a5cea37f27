import { parse } from 'papaparse';
import { columnsOf } from './columns';

/** A line, or the lines of one spreadsheet row. A line of a note is one cell. */
export interface ListRecord {
  text: string;
  cells: string[];
}

const DELIMITERS = ['\t', ',', ';'];
// Far more than any list has. Reading no further keeps one huge row from stalling the app.
const MAX_COLUMNS = 200;
const SAMPLE_LINES = 30;
const SAMPLE_LINE_LENGTH = 2000;
const THOUSANDS_COMMA = /\d,\d{3}(?!\d)/g;
const PIPE = /[|｜]/;

export function splitRecords(list: string): ListRecord[] {
  const text = list.replace(/^\uFEFF/, '').replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const delimiter = delimiterOf(text);
  const records = delimiter === null ? plainRecords(text, '\t') : quotedRecords(text, delimiter);
  return records
    .map((record) =>
      record.cells.length === 1 && PIPE.test(record.text) ? markdownRecord(record.text) : record,
    )
    .map((record) => ({ text: record.text, cells: record.cells.slice(0, MAX_COLUMNS) }));
}

/** The one that parts a row of headings, or else the one that gives most lines as many cells. */
function delimiterOf(text: string): string | null {
  const lines = text
    .split('\n', SAMPLE_LINES)
    .map((line) => line.slice(0, SAMPLE_LINE_LENGTH))
    .filter((line) => line.trim() !== '');
  const partsHeadings = (delimiter: string) =>
    lines.some((line) => columnsOf(line.split(delimiter)) !== null);
  function partsMostLinesAlike(delimiter: string) {
    const widths = lines.map((line) => line.replace(THOUSANDS_COMMA, '').split(delimiter).length);
    const most = Math.max(1, lines.length / 2);
    return widths.some(
      (width) => width > 1 && widths.filter((other) => other === width).length > most,
    );
  }
  return DELIMITERS.find(partsHeadings) ?? DELIMITERS.find(partsMostLinesAlike) ?? null;
}

function quotedRecords(text: string, delimiter: string): ListRecord[] {
  const records: ListRecord[] = [];
  let start = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const lines = text.slice(start, meta.cursor).replace(/\n$/, '');
      start = meta.cursor;
      // A quotation mark that is never closed would swallow every line after it.
      if (errors.length > 0) records.push(...plainRecords(lines, delimiter));
      else records.push({ text: lines, cells: data });
    },
  });
  return records;
}

const plainRecords = (text: string, delimiter: string) =>
  text.split('\n').map((line) => ({ text: line, cells: line.split(delimiter) }));

function markdownRecord(text: string): ListRecord {
  const cells = text.trim().replaceAll('**', '').split(PIPE);
  return {
    text,
    cells: cells.slice(cells[0] === '' ? 1 : 0, cells.at(-1) === '' ? -1 : undefined),
  };
}
