import type { Item } from '../item/item';
import { itemSchema, problemsIn, type Problem } from '../item/itemSchema';
import { MAX_LINE_LENGTH } from '../item/limits';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportText';
import { isNewer } from './isNewer';
import { jsonObjectsIn, parseJson, type JsonObjectText } from './pastedText';

export const MAX_EXPORT_LENGTH = 50_000_000;

export type Rejection = 'not-an-export' | 'cut-off' | 'newer-format' | 'too-large';

/** An item that cannot be imported, with whatever could be read to name it by. */
export interface SkippedItem {
  id: string | null;
  kindId: string | null;
  name: string | null;
  problem: Problem;
}

export interface ExportContents {
  /** Their `photoUri` names a file on the other phone. `planImport` never lets it be stored. */
  items: Item[];
  skipped: SkippedItem[];
}

type ParsedExport = ({ ok: true } & ExportContents) | { ok: false; reason: Rejection };

type Envelope =
  { ok: true; records: unknown[]; year: number | null } | { ok: false; reason: Rejection };

const FORMAT_FIELD = /"format"\s*:\s*"item-timing-v(\d+)/;
const EARLIEST_TIME_ZONE_MS = 14 * 60 * 60 * 1000;

export function parseExport(
  text: string,
  kindIds: ReadonlySet<string>,
  currentYear: number,
): ParsedExport {
  if (text.length > MAX_EXPORT_LENGTH) return { ok: false, reason: 'too-large' };

  // A note may hold several exports. Reading them all loses nothing.
  const exportTexts = jsonObjectsIn(text).filter(({ json }) => FORMAT_FIELD.test(json));
  if (exportTexts.length === 0) return { ok: false, reason: 'not-an-export' };

  const itemsById = new Map<string, Item>();
  const skipped: SkippedItem[] = [];
  for (const envelope of withoutCutCopies(exportTexts).map(openEnvelope)) {
    if (!envelope.ok) return envelope;

    const schema = itemSchema(kindIds, Math.max(currentYear, envelope.year ?? currentYear));
    for (const record of envelope.records) {
      const result = schema.validate(record);
      if (result.error) {
        skipped.push(describeSkipped(record, problemsIn(result.error)));
        continue;
      }
      const twin = itemsById.get(result.value.id);
      if (!twin || isNewer(result.value, twin)) itemsById.set(result.value.id, result.value);
    }
  }
  return { ok: true, items: [...itemsById.values()], skipped };
}

/** An export that was cut off does no harm beside a whole copy of itself. */
function withoutCutCopies(texts: JsonObjectText[]): JsonObjectText[] {
  const formatAndDate = ({ json }: JsonObjectText) => json.split('"items"', 1)[0];
  const whole = new Set(texts.filter(({ isWhole }) => isWhole).map(formatAndDate));
  return texts.filter((text) => text.isWhole || !whole.has(formatAndDate(text)));
}

function openEnvelope({ json, isWhole }: JsonObjectText): Envelope {
  if (Number(FORMAT_FIELD.exec(json)?.[1]) > EXPORT_VERSION)
    return { ok: false, reason: 'newer-format' };
  if (!isWhole) return { ok: false, reason: 'cut-off' };

  const { format, exportedAt, items } = fieldsOf(parseJson(json));
  if (format !== EXPORT_FORMAT || !Array.isArray(items))
    return { ok: false, reason: 'not-an-export' };
  return { ok: true, records: items, year: yearOfExport(exportedAt) };
}

// The timestamp is in UTC, where it can still be December while the phone's own year has turned.
function yearOfExport(exportedAt: unknown): number | null {
  const time = typeof exportedAt === 'string' ? Date.parse(exportedAt) : NaN;
  const year = new Date(time + EARLIEST_TIME_ZONE_MS).getUTCFullYear();
  return Number.isNaN(year) ? null : year;
}

function describeSkipped(record: unknown, [problem = 'notAnItem']: Problem[]): SkippedItem {
  const { id, kindId, name } = fieldsOf(record);
  const shortText = (value: unknown) =>
    typeof value === 'string' && value !== '' ? value.slice(0, MAX_LINE_LENGTH) : null;
  return { id: shortText(id), kindId: shortText(kindId), name: shortText(name), problem };
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? { ...value } : {};
}
