import { BLANK_DETAILS, type Item, type ItemDetails } from './item';
import { detailsSchema, problemsIn, type Problem } from './itemSchema';
import { parseYears, parseYen } from './typedNumbers';

export type TypedField =
  | 'name'
  | 'makerFree'
  | 'model'
  | 'customUseYears'
  | 'customPartsYears'
  | 'place'
  | 'note'
  | 'budgetYen';

/** An item as it stands in the form, with its text exactly as typed. */
export type Draft = Omit<ItemDetails, TypedField> & Record<TypedField, string>;

export function draftOf(known: Partial<ItemDetails> & { kindId: string }): Draft {
  const details = { ...BLANK_DETAILS, ...known };
  return {
    kindId: details.kindId,
    name: details.name ?? '',
    makerId: details.makerId,
    makerFree: details.makerFree ?? '',
    model: details.model ?? '',
    mfgYear: details.mfgYear,
    purchaseYear: details.purchaseYear,
    purchaseApprox: details.purchaseApprox,
    customUseYears: String(details.customUseYears ?? ''),
    customPartsYears: String(details.customPartsYears ?? ''),
    place: details.place ?? '',
    note: details.note ?? '',
    budgetYen: String(details.budgetYen ?? ''),
    replacedYear: details.replacedYear,
  };
}

/** Another of the same product. The note is about one unit, such as its serial number. */
export function duplicateDraft(item: Item): Draft {
  return draftOf({ ...item, note: null, replacedYear: null });
}

/** A different product in the same role, so nothing about the old model carries over. */
export function successorDraft({ kindId, name, place, budgetYen, replacedYear }: Item): Draft {
  return draftOf({ kindId, name, place, budgetYen, purchaseYear: replacedYear });
}

interface CheckedDraft {
  /** The draft's clean values, with each faulty field left blank. */
  details: ItemDetails;
  problems: Problem[];
}

/** Builds the schema once, because the form checks its draft at every keystroke. */
export function draftChecker(kindIds: ReadonlySet<string>, latestYear: number) {
  const schema = detailsSchema(kindIds, latestYear);
  return (draft: Draft) => checkDraft(draft, schema);
}

function checkDraft(draft: Draft, schema: ReturnType<typeof detailsSchema>): CheckedDraft {
  const result = schema.validate({
    ...draft,
    makerFree: draft.makerId === null ? draft.makerFree : null,
    customUseYears: parseYears(draft.customUseYears),
    customPartsYears: parseYears(draft.customPartsYears),
    budgetYen: parseYen(draft.budgetYen),
  });
  const problems = result.error ? [...new Set(problemsIn(result.error))] : [];
  const blanks = Object.entries(BLANK_DETAILS).filter(([field]) =>
    problems.some((problem) => problem === field),
  );
  return {
    details: { ...(result.value as ItemDetails), ...Object.fromEntries(blanks) },
    problems,
  };
}
