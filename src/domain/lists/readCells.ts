import type { Catalog } from '../../catalog/createCatalog';
import { cellValue, customYears, yearOfAge } from './cellValues';
import type { Column, Field } from './columns';
import { blankRow, type ListRow } from './listRow';
import { nameParts } from './nameParts';
import { readLine, remarksIn, type Context, type LineReading } from './readLine';
import {
  makerOrSister,
  MAX_READ_LENGTH,
  narrowKind,
  narrowsTo,
  readName,
  recogniseName,
} from './recogniseName';
import { blankOut, normalise } from './spans';

type Cells = Partial<Record<Field, string>>;

// What people and other apps write for "none".
const NOTHING = /^(?:[-ー―—−?？]+|不明|なし|n\/a|none|null|unknown|false|0+(?:\.0+)?|0001-.*)$/i;
// The app's CSV puts one before text that a spreadsheet would take for a number or a formula.
const PROTECTIVE_APOSTROPHE =
  /^'(?=[=+\-@＝＋－＠\t\r]|[(¥$.]?\d[\d.,:/% 年月日E+)-]*$|(?:\d+-)?[A-Z]{3}[ -]?\d*$|(?:TRUE|FALSE)$)/i;
const OWN_MANUAL = /^(?:Your manual|お手元の取扱説明書)$/;
const TEXT_FIELDS = ['model', 'place', 'shopPhone'] as const;
const READ_BY_NAME = new Set<Field>(['name', 'kind', 'maker', 'note', ...TEXT_FIELDS]);
const OWN_FIGURES = new Set<Field>([
  'useYears',
  'useSource',
  'partsYears',
  'partsSource',
  'derived',
  'status',
]);

/** Reads one row of a table by its headings. */
export function readCells(typed: string[], columns: Column[], context: Context): ListRow {
  const isOwn = columns.some(({ field }) => field === 'useSource');
  const filled = columns
    .map((column, index) => ({
      column,
      cell: (typed[index] ?? '').trim().replace(PROTECTIVE_APOSTROPHE, ''),
    }))
    .filter(({ cell }) => cell !== '' && (isOwn || !NOTHING.test(cell)));
  const cells: Cells = {};
  for (const { column, cell } of filled) cells[column.field] ??= cell;
  // The names may stand under a heading that is not known, or under none.
  if (!cells.name && !cells.kind) {
    const unknown = filled.filter(({ column }) => column.field === 'unknown');
    cells.name =
      unknown.find(({ cell }) => recogniseName(cell, context.catalog).kindId)?.cell ??
      cells.unknown;
  }

  cells.model ??= cells.modelName;

  const row = ownItem(cells, isOwn, context.catalog) ?? namedItem(cells, context);
  for (const field of TEXT_FIELDS) row[field] = cells[field] ?? row[field];

  const notes = [cells.note, row.note];
  for (const { column, cell } of filled) {
    const { field, heading } = column;
    if (READ_BY_NAME.has(field) || (isOwn && OWN_FIGURES.has(field))) continue;
    if (addsNothing(field, cell, cells)) continue;
    const { values, isWhole } = cellValue(cell, column, context.currentYear);
    Object.assign(row, values);
    if (!isWhole) notes.push(heading ? `${heading}: ${cell}` : cell);
  }
  if (cells.age && row.purchaseYear === null) {
    row.purchaseYear = yearOfAge(cells.age, context.currentYear);
    row.purchaseApprox = row.purchaseYear !== null;
  }
  row.note = [...notes, ...typed.slice(columns.length)].filter(Boolean).join('\n');
  return row;
}

const addsNothing = (field: Field, cell: string, { name, model }: Cells) =>
  (field === 'unknown' && cell === name) ||
  (field === 'modelName' && cell === model) ||
  (field === 'quantity' && cell === '1');

/** In the app's own spreadsheet every cell is what the user chose, so nothing is inferred. */
function ownItem(cells: Cells, isOwn: boolean, catalog: Catalog): ListRow | null {
  const kind =
    isOwn &&
    catalog.kinds.find(({ labelJa, labelEn }) => cells.kind === labelJa || cells.kind === labelEn);
  if (!kind) return null;

  const maker = catalog.makers.find(
    ({ nameJa, nameEn }) => cells.maker === nameJa || cells.maker === nameEn,
  );
  // A cited figure must not come back as the user's own.
  const ownYears = (years = '', source = '') =>
    OWN_MANUAL.test(source) ? customYears(years) : null;
  return {
    ...blankRow(''),
    kindId: kind.id,
    name: cells.name ?? null,
    makerId: maker?.id ?? null,
    makerFree: maker ? null : (cells.maker ?? null),
    customUseYears: ownYears(cells.useYears, cells.useSource),
    customPartsYears: ownYears(cells.partsYears, cells.partsSource),
  };
}

/** The thing that the name, kind, model and maker columns describe together. */
function namedItem(cells: Cells, context: Context): ListRow {
  const { catalog } = context;
  const title = cells.name ?? cells.kind ?? '';
  const reading = readLine(title, context);
  const { row } = reading;
  if (!comesApart(reading, cells)) {
    row.name = title;
    row.note = null;
  }

  const category = cells.name && cells.kind ? readLine(cells.kind, context).row : null;
  if (category && row.leftOut === null) {
    if (row.kindId === null) row.leftOut = category.leftOut;
    if (row.kindId === null || narrowsTo(row.kindId, category.kindId)) row.kindId = category.kindId;
  }
  if (category && (category.name || category.kindId !== row.kindId)) row.note = cells.kind ?? null;

  if (cells.model && (row.kindId === null || !cells.maker)) {
    const { kindId, makerId } = recogniseName(cells.modelName ?? cells.model, catalog);
    if (row.leftOut === null) row.kindId ??= kindId;
    if (row.makerFree === null) row.makerId ??= makerId;
  }
  return cells.maker ? withMaker(row, cells.maker, title, catalog) : row;
}

/** A name stays as it was typed if a part of it fits no field, or one that a column may fill. */
function comesApart({ row, name, facts }: LineReading, cells: Cells): boolean {
  const isSaidTwice =
    (row.place && cells.place) || (row.model && cells.model) || (name.brand && cells.maker);
  return row.note === null && facts.used.length === 0 && !isSaidTwice;
}

function withMaker(row: ListRow, cell: string, title: string, catalog: Catalog): ListRow {
  const text = normalise(cell.slice(0, MAX_READ_LENGTH));
  const reading = readName(text, catalog);
  const { brand, words } = reading;
  const named = row.kindId ?? (row.leftOut === null && title === '' ? reading.kindId : null);
  const kindId = named && narrowKind(named, '', words, catalog);
  const makerId = makerOrSister(reading.makerId, kindId ? catalog.kind(kindId).makerIds : []);
  if (!brand || makerId === null) return { ...row, kindId, makerId: null, makerFree: cell };

  // A column headed メーカー・型番 holds more than the maker.
  const saysMore = brand.end - brand.start < text.length;
  if (!saysMore) return { ...row, kindId, makerId, makerFree: null };
  const { model, spans, name } = nameParts(text, reading);
  const note = [row.note, name, remarksIn(blankOut(text, spans))].filter(Boolean).join(' ');
  return { ...row, kindId, makerId, makerFree: null, model: row.model ?? model, note };
}
