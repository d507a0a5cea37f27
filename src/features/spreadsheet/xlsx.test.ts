import { readSheet } from 'read-excel-file/universal';
import { toXlsx } from './xlsx';

test('text stays text without an apostrophe, and numbers stay numbers', async () => {
  const table = [['101', '03-1234-5678', 'March 2020', '=1+1', 230_000]];

  expect(await readSheet(new Uint8Array(await toXlsx(table)).buffer)).toEqual(table);
});
