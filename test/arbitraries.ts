import {
  array,
  boolean,
  constantFrom,
  date,
  integer,
  oneof,
  option,
  record,
  string,
  uniqueArray,
  uuid,
  type Arbitrary,
} from 'fast-check';
import { draftChecker, type Draft } from '../src/domain/item/draft';
import type { Item } from '../src/domain/item/item';
import { anItem, catalog, nextId, NOW, THIS_YEAR } from './builders';

const awkwardPiece = constantFrom(
  '"',
  '”',
  '\\',
  '}',
  "'); DROP TABLE items;--",
  '=1+1',
  '\n',
  '\r',
  '\0',
  '\ud83d',
  '\uFEFF',
  '\u0301',
  'ＡＢ１',
  'ｶﾞ',
  'ー',
  '㍿',
  ' ',
);
const typedText = array(oneof(awkwardPiece, string({ unit: 'binary', maxLength: 3 })), {
  maxLength: 4,
}).map((pieces) => pieces.join(''));
const typedNumber = (numbers: Arbitrary<number>) => option(numbers.map(String), { nil: '' });
const year = option(integer({ min: 1950, max: THIS_YEAR }));
const customYears = typedNumber(integer({ min: 2, max: 100 }).map((halves) => halves / 2));

const draft = record<Draft>({
  kindId: constantFrom(...catalog.kindIds),
  name: typedText,
  makerId: option(constantFrom(...catalog.makers.map(({ id }) => id)), { freq: 2 }),
  makerFree: typedText,
  model: typedText,
  mfgYear: year,
  purchaseYear: year,
  purchaseApprox: boolean(),
  customUseYears: customYears,
  customPartsYears: customYears,
  place: typedText,
  note: typedText,
  budgetYen: typedNumber(integer({ min: 0, max: 999_999_999 })),
  replacedYear: year,
});

// So few that two generated phones usually share some items.
const SHARED_IDS = Array.from({ length: 5 }, nextId);

const savedItem = record({
  checked: draft
    .map(draftChecker(catalog.kindIds, THIS_YEAR))
    .filter(({ problems }) => problems.length === 0),
  id: constantFrom(...SHARED_IDS),
  photoUri: option(
    uuid().map((name) => `photos/${name}.jpg`),
    { freq: 2 },
  ),
  updatedAt: date({ min: new Date('2026-04-01'), max: NOW, noInvalidDate: true }).map((time) =>
    time.toISOString(),
  ),
}).map(({ checked, ...fields }) => anItem({ ...checked.details, ...fields }));

/** Whatever the form can save. */
export const savedItems: Arbitrary<Item[]> = uniqueArray(savedItem, {
  selector: ({ id }) => id,
  minLength: 1,
  maxLength: 4,
});
