import { readFileSync } from 'node:fs';
import { array, assert, integer, jsonValue, property } from 'fast-check';
import { anExport, anItem, catalog, edited, NOW, THIS_YEAR } from '../../../test/builders';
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

const item = anItem({ name: 'A "big" } “one”', note: 'Line one\nLine two \\' });
const text = exportText([item], NOW);

test.each(Object.entries(expectedResults))('%s gives %j', (file, expected) => {
  expect(counts(readFileSync(`test/fixtures/transfer/${file}`, 'utf8'))).toEqual(expected);
});

test.each([
  ['amid words with braces of their own', `memo {old} {"a": 1}\n${text}\nbye :-}`],
  ['wrapped by a mail program', text.replace(/.{37}/g, '$&\r\n')],
  ['with its quotes curled by an editor', text.replaceAll('"', '”')],
  ['with no-break spaces', text.replace('{', '{\u00A0')],
  ['wrapped at its spaces', text.replaceAll(' ', '\r\n')],
  ['after a cut-off copy of itself', text.slice(0, 200) + text],
  ['pasted twice', text + text],
  ['with its fields in another order', JSON.stringify({ items: [item], format: 'item-timing-v1' })],
])('an export %s is read whole', (_, pasted) => {
  expect(parse(pasted)).toEqual({ ok: true, items: [item], skipped: [] });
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

test('malformed JSON is not an export', () => {
  expect(parse(text.replace(',', ';'))).toEqual({ ok: false, reason: 'not-an-export' });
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

  expect(parse(exportText([early], new Date('2027-06-01')))).toMatchObject({ items: [early] });
});
