import type { Catalog } from '../../catalog/createCatalog';
import { columnsOf, isHeading, type Column } from './columns';
import { asHeading, blankRow, withinLimits, type ListRow } from './listRow';
import type { Context } from './readLine';
import { readNote } from './readNote';
import { readTable } from './readTable';
import { recogniseName } from './recogniseName';
import { hasAYear, topicOf } from './sections';
import { splitRecords, type ListRecord } from './splitRecords';

/** A table with its row of headings, or the lines between tables. */
interface Block {
  header: Header | null;
  records: ListRecord[];
}

interface Header {
  text: string;
  columns: Column[];
  /** Typed with spaces between the columns, which a name may hold too. */
  isSpaced: boolean;
}

const SPACES = /\s+\/\s+|[\s、／]+/;
const MAX_SPACED_ROW_LENGTH = 200;
const DIGITS = /[\d０-９]{2}/;

/** Reads a note, pasted cells, CSV text or a Markdown table. Every line is in some row's text. */
export function parseList(text: string, catalog: Catalog, currentYear: number): ListRow[] {
  const context: Context = { catalog, currentYear, topic: 'purchase' };
  return blocksOf(splitRecords(text), catalog)
    .flatMap((block, index, blocks) => {
      const rows = rowsOf(block, context);
      const isAboveTable = block.header === null && index < blocks.length - 1;
      return isAboveTable && isTitle(rows) ? rows.map(asHeading) : rows;
    })
    .map(withinLimits);
}

/** Lines that name no kind, or a single one that gives no year, price or maker: ## Phones. */
function isTitle(rows: ListRow[]): boolean {
  const isBare = (row: ListRow) => !hasAYear(row) && (row.pricePaidYen ?? row.makerId) === null;
  return rows.every((row) => row.kindId === null || (rows.length === 1 && isBare(row)));
}

function rowsOf({ header, records }: Block, context: Context): ListRow[] {
  if (!header) return readNote(records, context);
  // A row that fits no columns is read by shape, knowing only what the table is about.
  const topic = topicOf(header.text) ?? context.topic;
  const rows = readTable(records, header.columns, { ...context, topic });
  return [asHeading(blankRow(header.text)), ...rows];
}

function blocksOf(records: ListRecord[], catalog: Catalog): Block[] {
  let block: Block = { header: null, records: [] };
  const blocks = [block];
  let followsBlank = false;

  records.forEach((record, index) => {
    const isInTable = block.header !== null && !followsBlank;
    const header = isInTable && DIGITS.test(record.text) ? null : headerOf(record, catalog);
    const current = block.header;
    // After a gap, one line without cells may name a group. Two are no longer the table.
    const endsTable =
      current !== null &&
      followsBlank &&
      records.slice(index, index + 2).every((next) => asRow(next, current).cells.length === 1);

    if (header || (endsTable && record.text.trim() !== '')) {
      block = { header, records: [] };
      blocks.push(block);
    }
    if (!header) block.records.push(block.header ? asRow(record, block.header) : record);
    followsBlank = record.cells.every((cell) => cell.trim() === '');
  });
  return blocks;
}

function headerOf({ text, cells }: ListRecord, catalog: Catalog): Header | null {
  const isSpaced = cells.length === 1;
  if (isSpaced && DIGITS.test(text)) return null;
  const headings = isSpaced ? spacedCells(text) : cells;
  const columns = columnsOf(headings);
  if (!columns) return null;

  // 冷蔵庫, 保証あり, 買い替え予定 is an item, whatever its other cells look like.
  const namesAThing = headings.some((cell) => {
    if (isHeading(cell)) return false;
    const { kindId, makerId } = recogniseName(cell, catalog);
    return kindId !== null || makerId !== null;
  });
  const hasNameColumn = columns.some(({ field }) => field === 'name' || field === 'kind');
  return hasNameColumn || !(namesAThing || isSpaced) ? { text, columns, isSpaced } : null;
}

function asRow(record: ListRecord, { columns, isSpaced }: Header): ListRecord {
  if (!isSpaced) return record;
  const cells = spacedCells(record.text);
  return cells.length === columns.length ? { text: record.text, cells } : record;
}

const spacedCells = (text: string) =>
  text.length > MAX_SPACED_ROW_LENGTH ? [text] : text.trim().split(SPACES);
