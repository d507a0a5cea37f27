import {
  array,
  boolean,
  constant,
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
import { PHOTO_TYPES, RECORD_TYPES, type Item } from '../src/domain/item/item';
import { checkRecordDraft } from '../src/domain/item/recordDraft';
import { anItem, aPhotoUri, catalog, nextId, NOW, THIS_YEAR } from './builders';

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

const amount = integer({ min: 0, max: 999_999_999 });
const instant = date({ min: new Date('2026-04-01'), max: NOW, noInvalidDate: true }).map((time) =>
  time.toISOString(),
);
const day = instant.map((time) => time.slice(0, 10));
const photoUri = constant(null).map(aPhotoUri);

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
  budgetYen: typedNumber(amount),
  pricePaidYen: typedNumber(amount),
  plannedYear: option(integer({ min: 1950, max: THIS_YEAR + 50 })),
  replacedYear: year,
  predecessorId: option(uuid()),
  warrantyEnd: option(day),
  shopPhone: constantFrom('', '０３ー１２３４ー５６７８', '山田電器 +81 3 1234 5678'),
  checksOff: boolean(),
  photoUri: option(photoUri, { freq: 2 }),
});

// So few that two generated phones usually share some items.
const SHARED_IDS = Array.from({ length: 5 }, nextId);

const savedRecord = record({
  id: constantFrom(...SHARED_IDS),
  checked: record({
    type: constantFrom(...RECORD_TYPES),
    day,
    costYen: typedNumber(amount),
    text: typedText,
  }).map(checkRecordDraft),
  updatedAt: instant,
}).map(({ checked, ...fields }) => ({ ...checked.details, ...fields }));

const savedItem = record({
  checked: draft
    .map(draftChecker(catalog.kindIds, THIS_YEAR))
    .filter(({ problems }) => problems.length === 0),
  id: constantFrom(...SHARED_IDS),
  otherPhotos: array(record({ uri: photoUri, type: constantFrom(...PHOTO_TYPES) }), {
    maxLength: 2,
  }),
  records: uniqueArray(savedRecord, { selector: ({ id }) => id, maxLength: 3 }),
  updatedAt: instant,
}).map(({ checked, ...fields }) => anItem({ ...checked.details, ...fields }));

/** Whatever the form can save. */
export const savedItems: Arbitrary<Item[]> = uniqueArray(savedItem, {
  selector: ({ id }) => id,
  minLength: 1,
  maxLength: 4,
});
