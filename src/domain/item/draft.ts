import {
  BLANK_DETAILS,
  DETAIL_FIELDS,
  pickFields,
  type DetailField,
  type Item,
  type ItemDetails,
} from './item';
import { detailsSchema, problemsIn, yenSchema, type Problem } from './itemSchema';
import { parseYears, parseYen } from './typedNumbers';

const TYPED_FIELDS = [
  'name',
  'makerFree',
  'model',
  'customUseYears',
  'customPartsYears',
  'place',
  'note',
  'budgetYen',
  'pricePaidYen',
  'shopPhone',
] as const satisfies DetailField[];

export type TypedField = (typeof TYPED_FIELDS)[number];

/** An item as it stands in the form, with its text exactly as typed. */
export type Draft = Omit<ItemDetails, TypedField> & Record<TypedField, string>;

export function draftOf(known: Partial<ItemDetails> & { kindId: string }): Draft {
  const details = { ...BLANK_DETAILS, ...known };
  const typed = TYPED_FIELDS.map((field) => [field, String(details[field] ?? '')]);
  return { ...pickFields(details, DETAIL_FIELDS), ...Object.fromEntries(typed) } as Draft;
}

// False for what belongs to one unit alone, such as a note of its serial number.
const IS_DUPLICATED: Record<DetailField, boolean> = {
  kindId: true,
  name: true,
  makerId: true,
  makerFree: true,
  model: true,
  mfgYear: true,
  purchaseYear: true,
  purchaseApprox: true,
  customUseYears: true,
  customPartsYears: true,
  place: true,
  budgetYen: true,
  pricePaidYen: true,
  warrantyEnd: true,
  shopPhone: true,
  checksOff: true,
  note: false,
  plannedYear: false,
  replacedYear: false,
  predecessorId: false,
  photoUri: false,
};

/** Another of the same product. */
export function duplicateDraft(item: Item): Draft {
  const fields = DETAIL_FIELDS.filter((field) => IS_DUPLICATED[field]);
  return draftOf({ ...pickFields(item, fields), kindId: item.kindId });
}

/** A different product in the same role, so nothing about the old model carries over. */
export function successorDraft({ id, kindId, name, place, budgetYen, replacedYear }: Item): Draft {
  return draftOf({ kindId, name, place, budgetYen, purchaseYear: replacedYear, predecessorId: id });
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
    pricePaidYen: parseYen(draft.pricePaidYen),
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

/** An amount typed on its own, outside the form. `yen` is null when it is empty or not valid. */
export function checkYen(typed: string): { yen: number | null; isValid: boolean } {
  const yen = parseYen(typed);
  const isValid = yenSchema.validate(yen).error === undefined;
  return { yen: isValid ? yen : null, isValid };
}
