import type { DetailField } from '../../domain/item/item';
import type { Problem } from '../../domain/item/itemSchema';

/** From the top of the form to its foot. */
export const SECTIONS = ['basics', 'naming', 'money', 'photo', 'service', 'customYears'] as const;

export type Section = (typeof SECTIONS)[number];

/** Null for a field that is set from Detail, not in the form. */
const SECTION_OF_FIELD: Record<DetailField, Section | null> = {
  kindId: 'basics',
  purchaseYear: 'basics',
  purchaseApprox: 'basics',
  mfgYear: 'basics',
  replacedYear: 'basics',
  makerId: 'basics',
  makerFree: 'basics',
  name: 'naming',
  model: 'naming',
  place: 'naming',
  budgetYen: 'money',
  pricePaidYen: 'money',
  photoUri: 'photo',
  warrantyEnd: 'service',
  shopPhone: 'service',
  note: 'service',
  customUseYears: 'customYears',
  customPartsYears: 'customYears',
  plannedYear: null,
  checksOff: null,
  predecessorId: null,
};

const SECTION_OF_PROBLEM: Partial<Record<Problem, Section | null>> = {
  ...SECTION_OF_FIELD,
  years: 'basics',
};

export function topmostSectionOf(fields: readonly Problem[]): Section | undefined {
  return SECTIONS.find((section) => fields.some((field) => SECTION_OF_PROBLEM[field] === section));
}
