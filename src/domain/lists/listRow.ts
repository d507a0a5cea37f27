import type { Day } from '../days';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '../item/limits';
import { cleanLine, cleanModel, cleanText } from '../item/typedText';

/** `not-an-item` is an accessory, a consumable, a tax or a service. */
export type LeftOut = 'heading' | 'total' | 'not-an-item';

export interface ListRow {
  /** The original line or lines. */
  text: string;
  leftOut: LeftOut | null;
  /** Null for a row that is left out, and for an item whose kind the user has to give. */
  kindId: string | null;
  name: string | null;
  makerId: string | null;
  makerFree: string | null;
  model: string | null;
  place: string | null;
  note: string | null;
  shopPhone: string | null;
  mfgYear: number | null;
  purchaseYear: number | null;
  plannedYear: number | null;
  replacedYear: number | null;
  pricePaidYen: number | null;
  budgetYen: number | null;
  customUseYears: number | null;
  customPartsYears: number | null;
  warrantyEnd: Day | null;
  purchaseApprox: boolean;
  checksOff: boolean;
}

export const blankRow = (text: string): ListRow => ({
  text,
  leftOut: null,
  kindId: null,
  name: null,
  makerId: null,
  makerFree: null,
  model: null,
  place: null,
  note: null,
  shopPhone: null,
  mfgYear: null,
  purchaseYear: null,
  plannedYear: null,
  replacedYear: null,
  pricePaidYen: null,
  budgetYen: null,
  customUseYears: null,
  customPartsYears: null,
  warrantyEnd: null,
  purchaseApprox: false,
  checksOff: false,
});

export const asHeading = (row: ListRow): ListRow => ({ ...row, leftOut: 'heading', kindId: null });

const LINE_FIELDS = ['name', 'makerFree', 'model', 'place', 'shopPhone'] as const;

/** The row with text that the item schema takes. A line that is cut stands whole in the note. */
export function withinLimits(row: ListRow): ListRow {
  const fitted = { ...row };
  const notes = row.note === null ? [] : [row.note];
  for (const field of LINE_FIELDS) {
    const typed = row[field];
    if (typed === null) continue;
    const clean = field === 'model' ? cleanModel : cleanLine;
    const whole = clean(cut(typed, MAX_NOTE_LENGTH));
    const line = cut(whole, MAX_LINE_LENGTH);
    if (line !== whole) notes.push(whole);
    fitted[field] = line || null;
  }
  fitted.note = cleanText(cut(notes.join('\n'), MAX_NOTE_LENGTH)) || null;
  return fitted;
}

function cut(text: string, codePoints: number): string {
  if (text.length <= codePoints) return text;
  const longEnough = text.slice(0, 2 * codePoints);
  return Array.from(longEnough).slice(0, codePoints).join('').trimEnd();
}
