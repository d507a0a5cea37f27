import type { RecordDetails } from './item';
import { recordSchema } from './itemSchema';
import { parseYen } from './typedNumbers';

/** A record as it stands in its sheet, with its text exactly as typed. */
export type RecordDraft = Pick<RecordDetails, 'type' | 'day'> & Record<'costYen' | 'text', string>;

export function recordDraftOf({ type, day, costYen, text }: RecordDetails): RecordDraft {
  return { type, day, costYen: String(costYen ?? ''), text: text ?? '' };
}

export function checkRecordDraft(draft: RecordDraft) {
  const result = recordSchema.validate({ ...draft, costYen: parseYen(draft.costYen) });
  return {
    details: result.value as RecordDetails,
    problems: result.error?.details.map(({ path }) => path[0] as keyof RecordDetails) ?? [],
  };
}
