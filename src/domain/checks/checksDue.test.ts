import { anItem, aRecord, catalog, THIS_YEAR, TODAY } from '../../../test/builders';
import { bundledCatalog } from '../../catalog/bundledCatalog';
import { createCatalog } from '../../catalog/createCatalog';
import type { Item, RecordType } from '../item/item';
import { checksDue } from './checksDue';

const dueFor = (details: Partial<Item>, today = TODAY) =>
  checksDue([anItem(details)], catalog, today);
const aged = (kindId: string, years: number) => ({ kindId, purchaseYear: THIS_YEAR - years });
const on = (day: string, ...types: RecordType[]) =>
  types.map((each) => aRecord({ type: each, day }));

test.each([
  ['a fan of ten', aged('fan', 10)],
  ['a fan made ten years ago and bought lately', { ...aged('fan', 1), mfgYear: THIS_YEAR - 10 }],
  ['a light fixture at its guide of eight', aged('light-fixture', 8)],
  ['a fan at its own use years', { ...aged('fan', 6), customUseYears: 6 }],
  ['a fan of ten with longer years of its own', { ...aged('fan', 10), customUseYears: 15 }],
  ['an old fan a year after its check', { ...aged('fan', 20), records: on('2026-06-15', 'check') }],
  ['an old fan that was only repaired', { ...aged('fan', 20), records: on(TODAY, 'repair') }],
  [
    'an old smoke alarm, checked or not',
    { ...aged('smoke-alarm', 10), records: on(TODAY, 'check') },
  ],
])('an ageing check is due for %s', (_, details) => {
  expect(dueFor(details).ageing).toMatchObject([{ isDue: true }]);
});

test.each([
  ['a fan of nine', aged('fan', 9)],
  ['an old sofa', aged('sofa', 30)],
  [
    'an old fan within a year of its check',
    { ...aged('fan', 20), records: on('2026-06-16', 'check') },
  ],
  ['an old fan whose checks are off', { ...aged('fan', 20), checksOff: true }],
  ['a machine whose checks are off', { kindId: 'ice-machine', checksOff: true }],
])('nothing is due for %s', (_, details) => {
  expect(dueFor(details).count).toBe(0);
});

test('ageing checks stand in the order of their lists, the water heater first', () => {
  const items = ['refrigerator', 'fan', 'gas-water-heater'].map((kindId) =>
    anItem(aged(kindId, 20)),
  );

  expect(checksDue(items, catalog, TODAY).ageing.map(({ item }) => item)).toEqual(items.reverse());
});

test('a short average use, unlike a guide, does not bring the check forward', () => {
  const kinds = bundledCatalog.kinds.map((kind) =>
    kind.id === 'washer' ? { ...kind, avgUseYears: 7 } : kind,
  );

  expect(
    checksDue([anItem(aged('washer', 9))], createCatalog({ ...bundledCatalog, kinds }), TODAY)
      .count,
  ).toBe(0);
});

test('a sign stands when a merge brings in a check from earlier that day', () => {
  const records = [
    aRecord({ type: 'sign', day: TODAY, updatedAt: `${TODAY}T09:00:00.000Z` }),
    aRecord({ type: 'check', day: TODAY, updatedAt: `${TODAY}T01:00:00.000Z` }),
  ];

  expect(dueFor({ records }).flagged).toHaveLength(1);
});

test('a machine that was never checked is due now', () => {
  expect(dueFor(aged('ice-machine', 0)).machines).toMatchObject([{ nextDay: null, isDue: true }]);
});

test.each([
  ['2028-02-28', false],
  ['2028-02-29', true],
])('on %s, whether a machine checked on 30 November is due is %s', (today, isDue) => {
  const records = [...on('2027-11-30', 'check'), ...on('2027-08-30', 'check')];

  expect(dueFor({ kindId: 'ice-machine', records }, today).machines).toMatchObject([{ isDue }]);
});

test.each<[RecordType[], number]>([
  [['sign'], 1],
  [['sign', 'note'], 1],
  [['check', 'sign'], 1],
  [['sign', 'repair'], 0],
  [['sign', 'check'], 0],
])('the records %j, entered on one day, flag %i new fan', (types, count) => {
  expect(dueFor({ ...aged('fan', 1), records: on(TODAY, ...types) }).flagged).toHaveLength(count);
});
