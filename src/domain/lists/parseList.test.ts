import * as fc from 'fast-check';
import { catalog, THIS_YEAR } from '../../../test/builders';
import { scoreCases } from '../../../test/listScore';
import { detailsSchema } from '../item/itemSchema';
import { parseList } from './parseList';

const parse = (text: string) => parseList(text, catalog, THIS_YEAR);

const PIECES = [
  ...'冷蔵庫 エアコン 寝室 日立 家電 合計 品名 購入日 金額 製造年 メモ NR-F500T です。'.split(' '),
  ...'2015 2015年 1890年 2031年製 H26.6 99年前 8万 9999999999円 ㍿ 🛏 \uD83D'.split(' '),
  ...[
    '\n',
    '\n',
    '\n',
    '\r\n',
    '\t',
    ',',
    '、',
    '"',
    '|',
    ' ',
    '(',
    ')',
    ':',
    '→',
    'あ'.repeat(45),
  ],
];
const anyList = fc
  .tuple(
    fc.constantFrom('', '品名,メーカー,購入日,予算\n', '品名\t型番\t製造年\t使用年数\n'),
    fc.array(fc.constantFrom(...PIECES), { maxLength: 60, size: 'max' }),
  )
  .map(([headings, pieces]) => headings + pieces.join(''));

test.each(['lists', 'harder-lists', 'later-lists'])('every item in %s.jsonl is read', (file) => {
  const cases = scoreCases(`test/fixtures/lists/${file}.jsonl`);

  expect(cases.filter(({ verdict }) => verdict !== 'read')).toEqual([]);
});

test('every line that says anything is in some row’s text', () => {
  fc.assert(
    fc.property(anyList, (list) => {
      const shown = parse(list).flatMap((row) => row.text.split('\n'));
      const lines = list.split(/\r?\n/).filter((line) => /[^\s,"|]/.test(line));

      expect(shown).toEqual(expect.arrayContaining(lines));
    }),
  );
});

test('the item schema takes every value as it is', () => {
  const schema = detailsSchema(catalog.kindIds, THIS_YEAR).unknown();
  fc.assert(
    fc.property(anyList, (list) => {
      for (const row of parse(list)) {
        const value = { ...row, kindId: row.kindId ?? 'tv', mfgYear: row.mfgYear ?? 2020 };

        expect(schema.validate(value)).toMatchObject({ value });
        expect(schema.validate(value).error).toBeUndefined();
      }
    }),
  );
});

test('a name that is too long is cut, and stands whole in the note', () => {
  const name = '🛏'.repeat(20) + '謎'.repeat(25);

  const [, row] = parse(`品名,購入年\n謎${name},2020`);

  expect(row).toMatchObject({ name: `謎${name.slice(0, -6)}`, note: `謎${name}` });
});

test('an empty list has no rows', () => {
  expect(parse(' \n\t\t\n')).toEqual([]);
});
