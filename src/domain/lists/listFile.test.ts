import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { catalog, THIS_YEAR } from '../../../test/builders';
import { MAX_LIST_BYTES, MAX_LIST_LINES } from './limits';
import { readListFile } from './listFile';
import { parseList } from './parseList';

// The phone gets this build, whose Worker neither Hermes nor Jest has.
jest.mock('fflate', () => jest.requireActual<object>('fflate/browser'));

const fixture = (name: string) => new Uint8Array(readFileSync(`test/fixtures/${name}`));

async function aWorkbook(sheets: Record<string, string[][]>) {
  const file = writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })));
  return new Uint8Array(await file.toArrayBuffer());
}

async function textIn(bytes: Uint8Array) {
  const file = await readListFile(bytes);
  if (!file.ok) throw new Error(file.reason);
  return file.text;
}

const itemsIn = async (bytes: Uint8Array) =>
  parseList(await textIn(bytes), catalog, THIS_YEAR).filter((row) => row.leftOut === null);

test.each(['excel-shift-jis.csv', 'sheet.xlsx'])('%s gives its four items', async (name) => {
  expect(await itemsIn(fixture(`lists/${name}`))).toMatchObject([
    { kindId: 'refrigerator', makerId: 'hitachi', purchaseYear: 2014, pricePaidYen: 198_000 },
    { kindId: 'air-conditioner', makerId: 'daikin', purchaseYear: 2021, pricePaidYen: 69_800 },
    { kindId: 'washer', makerId: null, purchaseYear: 2018, pricePaidYen: 85_000 },
    { kindId: 'microwave', makerId: 'sharp', purchaseYear: null, pricePaidYen: null },
  ]);
});

test('UTF-8 text comes through unchanged', async () => {
  expect(await textIn(strToU8('寝室 🛏 エアコン'))).toBe('寝室 🛏 エアコン');
});

test('date cells at either end of a year keep their day', async () => {
  expect(await textIn(fixture('lists/sheet.xlsx'))).toMatch(/2014-01-01[^]*2021-12-31/);
});

test('every sheet is read, under its own headings or none', async () => {
  const workbook = await aWorkbook({
    Sheet1: [
      ['品名', '製造年'],
      ['テレビ', '2020'],
    ],
    Sheet2: [['2015', '冷蔵庫']],
  });

  expect(await itemsIn(workbook)).toMatchObject([
    { kindId: 'tv', mfgYear: 2020 },
    { kindId: 'refrigerator', purchaseYear: 2015 },
  ]);
});

test('a cell of several lines stays one cell', async () => {
  const workbook = await aWorkbook({
    Sheet1: [
      ['品名', 'メモ'],
      ['テレビ', '"壁掛け"\n掃除機の横'],
    ],
  });

  expect(await itemsIn(workbook)).toMatchObject([{ note: '"壁掛け"\n掃除機の横' }]);
});

test('a sheet of the most rows is read without a Worker', async () => {
  const rows = Array.from({ length: MAX_LIST_LINES }, () => Array<string>(10).fill('テレビ'));

  const text = await textIn(await aWorkbook({ Sheet1: rows }));

  expect(text.split('\n')).toHaveLength(MAX_LIST_LINES);
});

test.each([
  ['bytes', () => new Uint8Array(MAX_LIST_BYTES + 1)],
  ['lines', () => strToU8('TV\n'.repeat(MAX_LIST_LINES + 1))],
  ['bytes once unpacked', () => zipSync({ 'xl/workbook.xml': new Uint8Array(3 * MAX_LIST_BYTES) })],
])('a file of too many %s is refused', async (_, bytes) => {
  expect(await readListFile(bytes())).toEqual({ ok: false, reason: 'too-long' });
});

test.each([
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46, 0x49, 0x46, 0x00, 0x01)],
  ['a PDF', strToU8('%PDF-1.4\n1 0 obj')],
  ['an old .xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0, 0, 0)],
  ['a backup', fixture('released/1/backup.zip')],
])('%s is not a list', async (_, bytes) => {
  expect(await readListFile(bytes)).toEqual({ ok: false, reason: 'not-a-list' });
});

test('a workbook that was cut short rejects', async () => {
  await expect(readListFile(fixture('lists/sheet.xlsx').slice(0, 2000))).rejects.toThrow(
    'invalid zip',
  );
});
