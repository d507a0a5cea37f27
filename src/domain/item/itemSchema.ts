import Joi from 'joi';
import type { Item, ItemDetails } from './item';
import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_CUSTOM_YEARS,
} from './limits';
import { cleanLine, cleanModel, cleanText } from './typedText';

/** The field that is at fault. `years` means that neither year is given. */
export type Problem = keyof Item | 'years' | 'notAnItem';

function optionalText(clean: (typed: string) => string, maxLength: number) {
  return Joi.string()
    .min(0)
    .allow(null)
    .default(null)
    .custom((typed: string, helpers) => {
      const text = clean(typed);
      if (Array.from(text).length > maxLength)
        return helpers.error('string.max', { limit: maxLength });
      return text === '' ? null : text;
    });
}

function detailRules(kindIds: ReadonlySet<string>, latestYear: number) {
  const line = optionalText(cleanLine, MAX_LINE_LENGTH);
  const number = Joi.number().allow(null).default(null);
  const year = number.integer().min(EARLIEST_YEAR).max(latestYear);
  const customYears = number.min(MIN_CUSTOM_YEARS).max(MAX_CUSTOM_YEARS).multiple(0.5);
  return {
    kindId: Joi.string()
      .valid(...kindIds)
      .required(),
    name: line,
    // Not checked against the catalog: a newer one may know more makers.
    makerId: line,
    makerFree: line,
    model: optionalText(cleanModel, MAX_LINE_LENGTH),
    mfgYear: year,
    purchaseYear: year,
    purchaseApprox: Joi.boolean().empty(null).default(false),
    customUseYears: customYears,
    customPartsYears: customYears,
    place: line,
    note: optionalText(cleanText, MAX_NOTE_LENGTH),
    budgetYen: number.integer().min(0).max(MAX_BUDGET_YEN),
    replacedYear: year,
  } satisfies Record<keyof ItemDetails, Joi.Schema>;
}

const withAYear = <Value>(schema: Joi.ObjectSchema<Value>) =>
  schema.or('purchaseYear', 'mfgYear', { isPresent: (year) => year !== null });

/** What the form may save. */
export function detailsSchema(kindIds: ReadonlySet<string>, latestYear: number) {
  return withAYear(Joi.object<ItemDetails>(detailRules(kindIds, latestYear))).prefs({
    abortEarly: false,
  });
}

/** What an export may hold: the form's rules, and the fields that the app adds on saving. */
export function itemSchema(kindIds: ReadonlySet<string>, latestYear: number) {
  const timestamp = Joi.string().isoDate().required();
  return withAYear(
    Joi.object<Item>({
      ...detailRules(kindIds, latestYear),
      id: Joi.string().uuid().required(),
      photoUri: Joi.string().allow(null).default(null).failover(null),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ).prefs({ stripUnknown: true });
}

export function problemsIn(error: Joi.ValidationError): Problem[] {
  return error.details.map(({ type, path }) => {
    if (type === 'object.missing') return 'years';
    return path.length === 0 ? 'notAnItem' : (path[0] as keyof Item);
  });
}
