import { readFileSync } from 'node:fs';
import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseList } from './parseList';

const parse = (...lines: string[]) => parseList(lines.join('\n'), catalog, THIS_YEAR);
const lastRow = (...lines: string[]) => parse(...lines).at(-1);
const released = (name: string) => readFileSync(`test/fixtures/released/1/${name}`, 'utf8');

describe.each([
  [
    'items-en.csv',
    'Price paid (yen),Planned year,Warranty ends,Shop’s phone number,Checks turned off',
    'Yes',
  ],
  [
    'items-ja.csv',
    '購入価格（円）,買い替え予定年,保証の終了日,販売店の電話番号,点検の対象外',
    'はい',
  ],
])('the app’s own %s', (file, laterHeadings, yes) => {
  test('gives back the items that it was made from', () => {
    const exported = released('export.txt');
    const { items } = JSON.parse(
      exported.slice(exported.indexOf('{'), exported.lastIndexOf('}') + 1),
    ) as { items: object[] };
    const details = items.map((item) =>
      Object.fromEntries(
        Object.entries(item).filter(
          ([field]) => !/^(?:id|photoUri|createdAt|updatedAt)$/.test(field),
        ),
      ),
    );

    const [, ...rows] = parse(released(file));

    expect(rows).toMatchObject(details);
  });

  test('gives back the columns that were added later', () => {
    const [headings, firstItem] = released(file).split('\r\n');

    const row = lastRow(
      `${headings},${laterHeadings}`,
      `${firstItem},198000,2030,'2028-03-14,'03-1234-5678,${yes}`,
    );

    expect(row).toMatchObject({
      pricePaidYen: 198_000,
      plannedYear: 2030,
      warrantyEnd: '2028-03-14',
      shopPhone: '03-1234-5678',
      checksOff: true,
    });
  });
});

test('an apostrophe that protects nothing stays', () => {
  expect(lastRow('品名,場所', "テレビ,'80s room")).toMatchObject({ place: "'80s room" });
});

test('a column that fits no field goes to the note, under its heading', () => {
  expect(lastRow('品名,購入店,備考', 'テレビ,駅前電器,壁掛け')).toMatchObject({
    note: '壁掛け\n購入店: 駅前電器',
  });
});

test.each(['結婚したとき', '2031', '26年'])('%s under 購入年 goes to the note', (cell) => {
  expect(lastRow('品名,購入年', `テレビ,${cell}`)).toMatchObject({
    purchaseYear: null,
    note: `購入年: ${cell}`,
  });
});

test.each([
  '2014/6/10',
  '2014.6',
  '6/10/14',
  '平成26年',
  'H26.6',
  '2014年(平成26年)6月',
  'Jun-14',
  '20140610',
  '41800',
])('%s under 購入日 is in 2014', (cell) => {
  expect(lastRow('品名,購入日', `テレビ,${cell}`)).toMatchObject({
    purchaseYear: 2014,
    note: null,
  });
});

test('an age gives the year where no date does', () => {
  expect(lastRow('家電,使用年数', 'テレビ,12')).toMatchObject({
    purchaseYear: 2015,
    purchaseApprox: true,
  });
});

test('a price with cents is not yen', () => {
  expect(lastRow('Name,Price', 'TV,499.95')).toMatchObject({
    pricePaidYen: null,
    note: 'Price: 499.95',
  });
});

test('of two plain prices, the one beside the planned year is the budget', () => {
  expect(lastRow('品名,購入年,金額,次回,金額', 'テレビ,2020,8万,2030,10万')).toMatchObject({
    pricePaidYen: 80_000,
    budgetYen: 100_000,
  });
});

test('the category gives the kind where the name does not', () => {
  expect(lastRow('種類,名前', 'テレビ,おばあちゃんの')).toMatchObject({
    kindId: 'tv',
    name: 'おばあちゃんの',
  });
});

test('names are found under a blank heading', () => {
  expect(lastRow(',購入年,金額', 'テレビ,2020,8万')).toMatchObject({ kindId: 'tv', note: null });
});

test('names are found under a heading that is not known', () => {
  expect(lastRow('担当,うちの子たち,購入年,金額', '父,テレビ,2020,8万')).toMatchObject({
    kindId: 'tv',
  });
});

test('a second table has its own headings', () => {
  expect(lastRow('品名,購入年', 'テレビ,2020', '製造年,品名', '2015,冷蔵庫')).toMatchObject({
    kindId: 'refrigerator',
    mfgYear: 2015,
  });
});

test('lines above a table that name no kind are its title', () => {
  const rows = parse('Exported,2026-04-01', 'Name,Price', 'TV,80000');

  expect(rows.map((row) => row.leftOut)).toEqual(['heading', 'heading', null]);
});

test('a year stays approximate whichever column comes first', () => {
  expect(lastRow('種類,購入年はだいたい,購入年', 'テレビ,はい,2018')).toMatchObject({
    purchaseApprox: true,
  });
});

test('a kind by itself above a table is its title', () => {
  const rows = parse('## Tablets', '| Item | Bought |', '| iPad | 2022 |');

  expect(rows.map((row) => row.leftOut)).toEqual(['heading', 'heading', null]);
});

test.each(['参考価格', '金額の目安', '買取金額'])('%s is no price paid', (heading) => {
  expect(lastRow(`品名,${heading}`, 'テレビ,8万')).toMatchObject({ pricePaidYen: null });
});

test('a description is the name where no column is', () => {
  expect(lastRow('Description,Brand', 'Chest freezer,Haier')).toMatchObject({ kindId: 'freezer' });
});

test('a description beside a name is a note', () => {
  expect(lastRow('Name,Description', 'Freezer,Noisy')).toMatchObject({ note: 'Noisy' });
});

test('the narrowest category gives the kind', () => {
  expect(lastRow('分類,小分類,品名', '家電,除湿機,CV-71')).toMatchObject({
    kindId: 'dehumidifier',
  });
});

test('beside an age and a lifespan, a plain price is the price paid', () => {
  expect(lastRow('品名,価格,寿命,使用年数', 'テレビ,8万,10,4')).toMatchObject({
    pricePaidYen: 80_000,
  });
});

test.each(['テレビ 2012年', 'オリオンのテレビ'])(
  'a name that a column contradicts stays as typed: %s',
  (name) => {
    expect(lastRow('品名,メーカー,購入年', `${name},ドウシシャ,2020`)).toMatchObject({ name });
  },
);
