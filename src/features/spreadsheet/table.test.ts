import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { anItem, catalog, THIS_YEAR } from '../../../test/builders';
import { readListFile } from '../../domain/lists/listFile';
import { parseList } from '../../domain/lists/parseList';
import { en } from '../../text/en';
import { ja } from '../../text/ja';
import { toCsv } from './csv';
import { itemsTable, type Cell } from './table';
import { toXlsx } from './xlsx';

const details = {
  kindId: 'drum-washer',
  name: '101',
  place: 'March 2020',
  makerId: 'hitachi',
  model: '00123',
  mfgYear: 2022,
  purchaseYear: 2023,
  purchaseApprox: true,
  customUseYears: null,
  customPartsYears: 7.5,
  budgetYen: 260_000,
  pricePaidYen: 250_000,
  plannedYear: 2031,
  warrantyEnd: '2028-02-29',
  shopPhone: '03-1234-5678',
  checksOff: true,
  note: '=1+1\n<b>&"',
};

test.each([en, ja])('release 1’s columns stand first, unchanged, in $language', (text) => {
  const released = readFileSync(
    `test/fixtures/released/1/items-${text.language}.csv`,
    'utf8',
  ).split('\r\n')[0];

  expect(toCsv(itemsTable([], catalog, THIS_YEAR, text))).toContain(`${released},`);
});

describe.each([
  ['CSV', async (table: Cell[][]) => strToU8(toCsv(table))],
  ['.xlsx', (table: Cell[][]) => toXlsx(table)],
])('the app’s own %s', (_, write) => {
  test.each([en, ja])(
    'comes back with every field, and no cited figure, in $language',
    async (text) => {
      const file = await readListFile(
        await write(itemsTable([anItem(details)], catalog, THIS_YEAR, text)),
      );

      expect(file.ok && parseList(file.text, catalog, THIS_YEAR).at(-1)).toMatchObject(details);
    },
  );
});
