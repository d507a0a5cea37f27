import Joi from 'joi';
import { isDay } from '../days';
import type { Saving } from '../plan/savings';
import {
  PHOTO_TYPES,
  RECORD_TYPES,
  type DetailField,
  type Item,
  type ItemDetails,
  type RecordDetails,
} from './item';
import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECORD_LENGTH,
  MAX_YEARS_AHEAD,
  MIN_CUSTOM_YEARS,
} from './limits';
import { dialledNumber } from './phoneNumber';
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

const satisfying = (schema: Joi.StringSchema, holds: (text: string) => boolean) =>
  schema.custom((text: string | null, helpers) =>
    text === null || holds(text) ? text : helpers.error('any.invalid'),
  );

const line = optionalText(cleanLine, MAX_LINE_LENGTH);
const code = optionalText(cleanModel, MAX_LINE_LENGTH);
const number = Joi.number().allow(null).default(null);
const flag = Joi.boolean().empty(null).default(false);
const day = satisfying(Joi.string(), isDay);
const uuid = Joi.string().uuid();
const timestamp = Joi.string().isoDate().required();
const list = (entry: Joi.Schema) => Joi.array().items(entry).empty(null).default([]);

export const yenSchema = number.integer().min(0).max(MAX_BUDGET_YEN);

function detailRules(kindIds: ReadonlySet<string>, latestYear: number) {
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
    model: code,
    mfgYear: year,
    purchaseYear: year,
    purchaseApprox: flag,
    customUseYears: customYears,
    customPartsYears: customYears,
    place: line,
    note: optionalText(cleanText, MAX_NOTE_LENGTH),
    budgetYen: yenSchema,
    pricePaidYen: yenSchema,
    plannedYear: year.max(latestYear + MAX_YEARS_AHEAD),
    replacedYear: year,
    predecessorId: uuid.allow(null).default(null),
    warrantyEnd: day.allow(null).default(null),
    shopPhone: satisfying(code, (text) => dialledNumber(text) !== null),
    checksOff: flag,
    photoUri: Joi.string().allow(null).default(null).failover(null),
  } satisfies Record<DetailField, Joi.Schema>;
}

const recordRules = {
  type: Joi.valid(...RECORD_TYPES).required(),
  day: day.required(),
  costYen: yenSchema,
  text: optionalText(cleanLine, MAX_RECORD_LENGTH),
} satisfies Record<keyof RecordDetails, Joi.Schema>;

const withAYear = <Value>(schema: Joi.ObjectSchema<Value>) =>
  schema.or('purchaseYear', 'mfgYear', { isPresent: (year) => year !== null });

/** What the form may save. */
export function detailsSchema(kindIds: ReadonlySet<string>, latestYear: number) {
  return withAYear(Joi.object<ItemDetails>(detailRules(kindIds, latestYear))).prefs({
    abortEarly: false,
  });
}

export const recordSchema = Joi.object<RecordDetails>(recordRules).prefs({ abortEarly: false });

/** What an export may hold: the forms' rules, and the fields that the app adds on saving. */
export function itemSchema(kindIds: ReadonlySet<string>, latestYear: number) {
  const photo = Joi.object({
    uri: Joi.string().required(),
    type: Joi.valid(...PHOTO_TYPES).required(),
  });
  const record = Joi.object({ ...recordRules, id: uuid.required(), updatedAt: timestamp });
  return withAYear(
    Joi.object<Item>({
      id: uuid.required(),
      ...detailRules(kindIds, latestYear),
      otherPhotos: list(photo).unique('uri'),
      records: list(record).unique('id'),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ).prefs({ stripUnknown: true });
}

export const savingsSchema = Joi.array()
  .items(
    Joi.object<Saving>({
      place: Joi.string().allow('', null).default(null),
      yen: yenSchema.invalid(null).required(),
      updatedAt: timestamp,
    }),
  )
  .default([])
  .prefs({ stripUnknown: true });

export function problemsIn(error: Joi.ValidationError): Problem[] {
  return error.details.map(({ type, path }) => {
    if (type === 'object.missing') return 'years';
    return path.length === 0 ? 'notAnItem' : (path[0] as keyof Item);
  });
}
