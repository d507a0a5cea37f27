import type { Column } from './columns';
import { asHeading, type ListRow } from './listRow';
import { readCells } from './readCells';
import { readLine, type Context } from './readLine';
import { joinCells } from './readNote';
import { inSection, isSectionHeading, NO_SECTION, sectionUnder } from './sections';
import type { ListRecord } from './splitRecords';

const DITTO = /^\s*(?:〃|同上)\s*$/;
const TOTAL_CELL = /^\s*(?:[合小総]?\s?計|総額|(?:sub|grand )?total)\s*$/i;

/** Reads the rows under a row of headings. */
export function readTable(records: ListRecord[], columns: Column[], context: Context): ListRow[] {
  const rows: ListRow[] = [];
  let section = NO_SECTION;
  let above: string[] = [];

  for (const record of records) {
    const { text } = record;
    const filled = record.cells.filter((cell) => cell.trim() !== '');
    if (filled.length === 0) continue;

    const line = fitsNoColumns(record, filled, columns) && readLine(joinCells(record), context);
    if (line && isSectionHeading(line)) {
      section = sectionUnder(line, section);
      rows.push(asHeading({ ...line.row, text }));
    } else if (line) {
      rows.push(inSection({ ...line.row, text }, section));
    } else {
      const cells = record.cells.map((cell, at) => (DITTO.test(cell) ? (above[at] ?? '') : cell));
      rows.push(inSection({ ...readCells(cells, columns, context), text }, section));
      above = cells;
    }
  }
  return rows;
}

/** A group's name, a total, a rule of dashes, or a row that a stray comma has shifted. */
function fitsNoColumns({ text, cells }: ListRecord, filled: string[], columns: Column[]): boolean {
  const isShifted = cells.slice(columns.length).some(Boolean) && !text.includes('\t');
  const isRule = filled.every((cell) => /^[\s:=-]+$/.test(cell));
  return filled.length === 1 || isShifted || isRule || TOTAL_CELL.test(filled[0] ?? '');
}
