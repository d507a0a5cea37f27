import { readFileSync } from 'node:fs';
import { array, assert, constantFrom, integer, jsonValue, nat, property } from 'fast-check';
import { savedItems } from '../../../test/arbitraries';
import {
  anExport,
  anItem,
  aRecord,
  aSaving,
  catalog,
  edited,
  exportOf,
  manyItems,
  THIS_YEAR,
} from '../../../test/builders';
import expectedResults from '../../../test/fixtures/transfer/expected.json';
import { exportText } from './exportText';
import { MAX_EXPORT_LENGTH, parseExport } from './parseExport';

const parse = (text: string, currentYear = THIS_YEAR) =>
  parseExport(text, catalog.kindIds, currentYear);

function counts(text: string) {
  const result = parse(text);
  return result.ok
    ? { items: result.items.length, skipped: result.skipped.length }
    : { reason: result.reason };
}

const item = anItem({
  name: 'A "big" } “one”',
  note: 'Line one\n> Line two \\',
  budgetYen: 230_000,
  records: [aRecord()],
});
const text = exportOf([item]);
const curled = (exported: string) => exported.replaceAll('"', '”');
const reversed = (exported: string) =>
  JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(exported) as object).reverse()));

test.each(Object.entries(expectedResults))('%s gives %j', (file, expected) => {
  expect(counts(readFileSync(`test/fixtures/transfer/${file}`, 'utf8'))).toEqual(expected);
});

test.each([
  ['amid words with braces of their own', `memo {old} {"a": 1}\n${text}\nbye :-}`],
  ['wrapped by a mail program', text.replace(/.{37}/g, '$&\r\n')],
  ['with its quotes curled by an editor', curled(text)],
  ['folded inside a key', text.replace('"budgetYen"', '"budget\r\n Yen"')],
  ['quoted in a reply', `On Monday you wrote:\n${text.replace(/.{1,37}/g, '> $&\n')}`],
  ['quoted twice', text.replace(/.{1,37}/g, '>> $&\n')],
  ['laid out anew', JSON.stringify(JSON.parse(text), null, 2)],
  ['with no-break spaces', text.replace('{', '{\u00A0')],
  ['wrapped at its spaces', text.replaceAll(' ', '\r\n')],
  ['after a cut-off copy of itself', text.slice(0, 200) + text],
  ['pasted twice', text + text],
  ['with its fields in another order', `memo ${reversed(text)} bye`],
])('an export %s is read whole', (_, pasted) => {
  expect(parse(pasted)).toEqual({ ok: true, items: [item], savings: [], skipped: [] });
});

test('the user’s own curly quotes stay', () => {
  expect(parse(anExport([anItem({ name: '“Big”' })]))).toMatchObject({
    items: [{ name: '“Big”' }],
  });
});

test('an export cut anywhere after its format is called cut off', () => {
  assert(
    property(integer({ min: text.indexOf(','), max: text.length - 1 }), (length) => {
      expect(parse(text.slice(0, length))).toEqual({ ok: false, reason: 'cut-off' });
    }),
  );
});

test.each([
  ['malformed JSON', text.replace(',', ';'), 'altered'],
  ['a changed figure', text.replace('230000', '23000'), 'altered'],
  ['an export that has lost its checksum', text.replace(/"checksum":"\w+",/, ''), 'altered'],
  ['an export that lacks its start', text.slice(100), 'cut-off'],
  [
    'a different, cut-off export beside a whole one',
    `${text}\n${exportOf([anItem()]).slice(0, 200)}`,
    'cut-off',
  ],
  [
    'a curled export without its start, beside a whole one',
    `${text}\n${curled(exportOf(manyItems(2))).slice(100)}`,
    'cut-off',
  ],
  ['a later revision', text.replace('"revision":2', '"revision":3'), 'newer-format'],
])('%s is refused', (_, pasted, reason) => {
  expect(parse(pasted)).toEqual({ ok: false, reason });
});

test('two exports in one note are both read, though one has curled quotes', () => {
  const other = anItem();

  expect(parse(`${text}\n${curled(exportOf([other]))}`)).toMatchObject({ items: [item, other] });
});

test('an export that has lost its second chat message of three is called altered', () => {
  assert(
    property(integer({ min: 0, max: 400 }), (shift) => {
      const items = [
        anItem({ note: 'x'.repeat(shift + 1) }),
        ...manyItems(60).map((each) => ({ ...each, note: 'x'.repeat(200) })),
      ];
      const whole = exportOf(items);

      expect(parse(whole.slice(0, 10_000) + whole.slice(20_000))).toEqual({
        ok: false,
        reason: 'altered',
      });
    }),
  );
});

describe('any new export', () => {
  const savings = [aSaving(), aSaving({ place: '' }), aSaving({ place: '実家 2階' })];

  test('that is cut or spliced is refused or read exactly', () => {
    assert(
      property(savedItems, nat(), nat(), (items, one, other) => {
        const whole = exportOf(items, savings);
        const result = parse(
          whole.slice(0, one % whole.length) + whole.slice(other % (whole.length + 1)),
        );

        expect([
          { ok: true, items, savings, skipped: [] },
          expect.objectContaining({ ok: false }),
        ]).toContainEqual(result);
      }),
      { numRuns: 300 },
    );
  });

  test('that is folded anywhere is read exactly', () => {
    assert(
      property(
        savedItems,
        integer({ min: 1, max: 80 }),
        constantFrom('', ' ', '> '),
        (items, width, prefix) => {
          const folded = exportOf(items, savings).replace(
            new RegExp(`.{1,${width}}`, 'gu'),
            `${prefix}$&\r\n`,
          );

          expect(parse(folded)).toEqual({ ok: true, items, savings, skipped: [] });
        },
      ),
    );
  });

  test('leaves empty fields out', () => {
    const { items } = JSON.parse(exportOf([anItem()])) as { items: object[] };

    expect(items.flatMap(Object.keys)).toEqual([
      'id',
      'kindId',
      'purchaseYear',
      'createdAt',
      'updatedAt',
    ]);
  });
});

test('a text past the limit is refused as too large', () => {
  expect(parse(text.padEnd(MAX_EXPORT_LENGTH + 1))).toEqual({ ok: false, reason: 'too-large' });
});

test('missing optional fields are null', () => {
  const plain = anItem();
  const { id, kindId, purchaseYear, createdAt, updatedAt } = plain;

  expect(parse(anExport([{ id, kindId, purchaseYear, createdAt, updatedAt }]))).toMatchObject({
    items: [plain],
  });
});

test('unknown fields are ignored', () => {
  expect(parse(anExport([{ ...item, colour: 'red' }]))).toEqual({
    ok: true,
    items: [item],
    savings: [],
    skipped: [],
  });
});

test('an invalid item is skipped, with its name and the field at fault', () => {
  const invalid = anItem({ name: 'Bedroom', customUseYears: 99 });

  expect(parse(anExport([invalid, item]))).toMatchObject({
    items: [item],
    skipped: [{ id: invalid.id, name: 'Bedroom', problem: 'customUseYears' }],
  });
});

test('whatever else stands among the items is skipped and counted', () => {
  assert(
    property(array(jsonValue()), (junk) => {
      expect(counts(anExport([...junk, item]))).toEqual({ items: 1, skipped: junk.length });
    }),
  );
});

test('of two items with one id, the later instant wins', () => {
  const later = edited(item, { name: 'Later', updatedAt: '2026-10-01T01:00:00.000Z' });
  const earlier = edited(item, { name: 'Earlier', updatedAt: '2026-10-01T09:00:00+09:00' });

  expect(parse(anExport([later, earlier]))).toMatchObject({ items: [later] });
});

test('a phone still in the old year takes what was saved just after New Year in Japan', () => {
  const exported = anExport([anItem({ purchaseYear: 2027 })], '2026-12-31T15:30:00.000Z');

  expect(parse(exported, 2026)).toMatchObject({ items: [{ purchaseYear: 2027 }] });
});

test('a year after the export’s own is invalid', () => {
  expect(parse(anExport([anItem({ purchaseYear: THIS_YEAR + 1 })]))).toMatchObject({
    skipped: [{ problem: 'purchaseYear' }],
  });
});

test('an item saved while the clock ran ahead is not refused by the app that exported it', () => {
  const early = anItem({ purchaseYear: 2030, updatedAt: '2030-03-01T00:00:00.000Z' });

  expect(parse(exportText({ items: [early], savings: [] }, new Date('2027-06-01')))).toMatchObject({
    items: [early],
  });
});
