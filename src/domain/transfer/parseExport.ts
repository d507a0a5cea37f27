import { latestOfEach } from '../editTimes';
import type { UserData } from '../item/changes';
import type { Item } from '../item/item';
import { itemSchema, problemsIn, savingsSchema, type Problem } from '../item/itemSchema';
import { MAX_LINE_LENGTH } from '../item/limits';
import { onePerPlace, type Saving } from '../plan/savings';
import { checksumOf, EXPORT_FORMAT, EXPORT_REVISION } from './exportText';
import { exportsIn, fieldsOf, type Envelope } from './pastedText';

export const MAX_EXPORT_LENGTH = 50_000_000;

export type Rejection = 'not-an-export' | 'cut-off' | 'altered' | 'newer-format' | 'too-large';

/** An item that cannot be imported, with whatever could be read to name it by. */
export interface SkippedItem {
  /** Null where it cannot be read, so that the item could be any of this phone's. */
  id: string | null;
  kindId: string | null;
  name: string | null;
  problem: Problem;
}

/** Its items name photos on the other phone. `planImport` decides which of those are stored. */
export interface ExportContents extends UserData {
  skipped: SkippedItem[];
}

type ParsedExport = ({ ok: true } & ExportContents) | { ok: false; reason: Rejection };

const EARLIEST_TIME_ZONE_MS = 14 * 60 * 60 * 1000;

export function parseExport(
  text: string,
  kindIds: ReadonlySet<string>,
  currentYear: number,
): ParsedExport {
  if (text.length > MAX_EXPORT_LENGTH) return { ok: false, reason: 'too-large' };

  // A note may hold several exports. Reading them all loses nothing.
  const found = exportsIn(text);
  if (!found.ok) return found;
  if (found.envelopes.length === 0) return { ok: false, reason: 'not-an-export' };

  const items: Item[] = [];
  const skipped: SkippedItem[] = [];
  const savings: Saving[] = [];
  for (const envelope of found.envelopes) {
    const reason = faultOf(envelope);
    if (reason) return { ok: false, reason };

    const itsSavings = savingsSchema.validate(envelope.savings);
    if (itsSavings.error || !Array.isArray(envelope.items))
      return { ok: false, reason: 'not-an-export' };
    savings.push(...itsSavings.value);

    const schema = itemSchema(
      kindIds,
      Math.max(currentYear, yearOfExport(envelope) ?? currentYear),
    );
    for (const entry of envelope.items) {
      const result = schema.validate(entry);
      if (result.error) skipped.push(describeSkipped(entry, problemsIn(result.error)));
      else items.push(result.value);
    }
  }
  return {
    ok: true,
    items: latestOfEach(items, ({ id }) => id),
    savings: onePerPlace(savings),
    skipped,
  };
}

function faultOf(envelope: Envelope): Rejection | null {
  const { format, revision = 1, checksum } = envelope;
  if (format !== EXPORT_FORMAT || Number(revision) > EXPORT_REVISION) return 'newer-format';
  if (revision === 1 && checksum === undefined) return null;
  return checksum === checksumOf(envelope) ? null : 'altered';
}

// The timestamp is in UTC, where it can still be December while the phone's own year has turned.
function yearOfExport({ exportedAt }: Envelope): number | null {
  const time = typeof exportedAt === 'string' ? Date.parse(exportedAt) : NaN;
  const year = new Date(time + EARLIEST_TIME_ZONE_MS).getUTCFullYear();
  return Number.isNaN(year) ? null : year;
}

function describeSkipped(entry: unknown, [problem = 'notAnItem']: Problem[]): SkippedItem {
  const { id, kindId, name } = fieldsOf(entry);
  const shortText = (value: unknown) =>
    typeof value === 'string' && value !== '' ? value.slice(0, MAX_LINE_LENGTH) : null;
  return {
    // The schema checks the id first, so with any other problem the id is sound.
    id: problem === 'id' ? null : shortText(id),
    kindId: shortText(kindId),
    name: shortText(name),
    problem,
  };
}
