import { BLANK_DETAILS, type ItemDetails } from '../item/item';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '../item/limits';
import { dialledNumber } from '../item/phoneNumber';
import { cleanLine, cleanModel, cleanText, cutTo } from '../item/typedText';

/** `not-an-item` is an accessory, a consumable, a tax or a service. */
export type LeftOut = 'heading' | 'total' | 'not-an-item';

export interface ListRow extends Omit<ItemDetails, 'kindId'> {
  /** The original line or lines. */
  text: string;
  leftOut: LeftOut | null;
  /** Null for a row that is left out, and for an item whose kind the user has to give. */
  kindId: string | null;
}

export const blankRow = (text: string): ListRow => ({
  ...BLANK_DETAILS,
  text,
  leftOut: null,
  kindId: null,
});

export const asHeading = (row: ListRow): ListRow => ({ ...row, leftOut: 'heading', kindId: null });

const LINE_FIELDS = ['name', 'makerFree', 'model', 'place', 'shopPhone'] as const;

/** The row with text that the item schema takes. What it would not stands whole in the note. */
export function withinLimits(row: ListRow): ListRow {
  const fitted = { ...row };
  const notes = row.note === null ? [] : [row.note];
  for (const field of LINE_FIELDS) {
    const typed = row[field];
    if (typed === null) continue;
    const clean = field === 'model' || field === 'shopPhone' ? cleanModel : cleanLine;
    const whole = clean(cutTo(typed, MAX_NOTE_LENGTH));
    const line = cutTo(whole, MAX_LINE_LENGTH);
    const fits = field !== 'shopPhone' || dialledNumber(line) !== null;
    if (line !== whole || !fits) notes.push(whole);
    fitted[field] = (fits && line) || null;
  }
  fitted.note = cleanText(cutTo(notes.join('\n'), MAX_NOTE_LENGTH)) || null;
  return fitted;
}
