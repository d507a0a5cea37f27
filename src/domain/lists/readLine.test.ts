import { catalog, THIS_YEAR } from '../../../test/builders';
import { blankRow } from './listRow';
import { parseList } from './parseList';

const parse = (...lines: string[]) => parseList(lines.join('\n'), catalog, THIS_YEAR);
const lastRow = (...lines: string[]) => parse(...lines).at(-1);

test('a line comes apart into its fields', () => {
  const text = '・エアコン（寝室）　ダイキン　AN22YES-W　2021/6/12　69,800円　室外機は屋根の上';

  expect(parse(text)).toEqual([
    {
      ...blankRow(text),
      kindId: 'air-conditioner',
      place: '寝室',
      makerId: 'daikin',
      model: 'AN22YES-W',
      purchaseYear: 2021,
      pricePaidYen: 69_800,
      note: '室外機は屋根の上',
    },
  ]);
});

test.each([
  ['象印の炊飯器', null],
  ['食洗機 2020', null],
  ['電気ケトル 2020', '電気ケトル'],
  ['エアコン②2015年', 'エアコン②'],
  ['iPhone 13 mini 2022/3', 'iPhone 13 mini'],
])('%s has a name only if it says more than the kind and maker', (line, name) => {
  expect(lastRow(line)).toMatchObject({ name, note: null });
});

test.each([
  ['うちの家電', 'heading'],
  ['【キッチン】', 'heading'],
  ['-----', 'heading'],
  ['合計 461,800円', 'total'],
  ['エアコン取付工事 2020年', 'not-an-item'],
  ['- ~~加湿器 2012年~~', 'not-an-item'],
  ['加湿器 2012年（売却済み）', 'not-an-item'],
])('%s is left out as a %s', (line, leftOut) => {
  expect(lastRow(line)).toMatchObject({ leftOut, kindId: null });
});

test('a row that is left out keeps what was read', () => {
  expect(lastRow('冷蔵庫マット 2020年 3,000円')).toMatchObject({
    name: '冷蔵庫マット',
    purchaseYear: 2020,
    pricePaidYen: 3000,
  });
});

test.each(['テレビ 8年前', 'テレビ 2019年ごろ'])('%s gives an approximate year', (line) => {
  expect(lastRow(line)).toMatchObject({ purchaseYear: 2019, purchaseApprox: true });
});

test.each(['2012年 2019年', '10/06/14', '26年6月', '10~15年', '5年保証'])(
  '%s gives no purchase year, and goes to the note',
  (figures) => {
    expect(lastRow(`テレビ ${figures}`)).toMatchObject({ purchaseYear: null, note: figures });
  },
);

test('a price beside a year to come is a budget', () => {
  expect(lastRow('テレビ 2030年 15万円')).toMatchObject({
    plannedYear: 2030,
    budgetYen: 150_000,
    pricePaidYen: null,
  });
});

test.each([
  ['保証は2028年3月14日まで', '2028-03-14'],
  ['保証は2028年3月まで', null],
  ['保証期限 2028/2/30', null],
])('a warranty’s end needs a whole day: %s', (words, warrantyEnd) => {
  expect(lastRow(`テレビ ${words}`)).toMatchObject({ warrantyEnd, plannedYear: null });
});

test.each([
  ['トースター アラジン', 'アラジン'],
  ['ソファ\nメーカー：町の家具工房', '町の家具工房'],
])('a maker that the catalog lacks is kept as typed: %s', (text, makerFree) => {
  expect(lastRow(text)).toMatchObject({ makerId: null, makerFree, note: null });
});

test('a link’s address gives no year', () => {
  expect(lastRow('- [冷蔵庫](https://example.com/2015/04/)')).toMatchObject({
    kindId: 'refrigerator',
    purchaseYear: null,
  });
});

test.each([
  ['八年', 2019],
  ['十二年くらい', 2015],
  ['二十年前', 2007],
  ['五六年', null],
  ['平成十年', null],
])('an age may be written in kanji: %s', (age, purchaseYear) => {
  expect(lastRow(`こたつ ${age}`)).toMatchObject({ purchaseYear });
});

test.each([
  ['iPad Air 13インチ(2024)', null],
  ['テレビ 43インチ(2024)', 2024],
])('a year that names an edition is no purchase: %s', (line, purchaseYear) => {
  expect(lastRow(line)).toMatchObject({ purchaseYear });
});

test.each(['掃除機 東芝 2011 → 日立 2020', '掃除機 東芝が壊れて日立に'])(
  'of an earlier maker and a later one, the later is owned: %s',
  (line) => {
    expect(lastRow(line)).toMatchObject({ makerId: 'hitachi' });
  },
);

test('a replacement in a year to come is a plan', () => {
  expect(lastRow('テレビ 2021年購入 2031年買い替え')).toMatchObject({
    purchaseYear: 2021,
    plannedYear: 2031,
  });
});

test.each(['2018年に壊れて買い替え', '9年で故障 2018年購入'])(
  'the breakdown of the last one does not hide the purchase: %s',
  (words) => {
    expect(lastRow(`テレビ ${words}`)).toMatchObject({ purchaseYear: 2018 });
  },
);

test.each(['5万円台', '5,9800円', '59、800円', '0円'])(
  '%s gives no price, and goes to the note',
  (price) => {
    expect(lastRow(`テレビ ${price}`)).toMatchObject({ pricePaidYen: null, note: price });
  },
);

test('a refrigerant’s name is no year', () => {
  expect(lastRow('エアコン R32')).toMatchObject({ plannedYear: null });
});

test('a price that includes the fitting is the item’s', () => {
  expect(lastRow('食洗機 工事費込 14万円')).toMatchObject({
    kindId: 'dishwasher',
    pricePaidYen: 140_000,
  });
});

test('the end of a very long line about several things is kept', () => {
  expect(lastRow(`テレビ、こたつ ${'長い話 '.repeat(110)}おわり`)?.note).toContain('おわり');
});

test('beside a list price, the price that it was bought for counts', () => {
  expect(lastRow('テレビ 定価12万円を9万円で購入')).toMatchObject({ pricePaidYen: 90_000 });
});

test('after a colon, spaces part several things', () => {
  expect(parse('2019年：こたつ　加湿器').map((row) => row.kindId)).toEqual([
    'kotatsu',
    'humidifier',
  ]);
});

test('a sentence that goes through several things is a list', () => {
  expect(parse('こたつは山善、せんぷうきは9年目になります。')).toMatchObject([
    { kindId: 'kotatsu', makerId: 'yamazen', purchaseYear: null },
    { kindId: 'fan', purchaseYear: 2018 },
  ]);
});

test('sentences that open with the date of a purchase are an item', () => {
  expect(lastRow('2.2016年5月にこたつを2万円で買いました。まだ使えます。')).toMatchObject({
    kindId: 'kotatsu',
    purchaseYear: 2016,
    pricePaidYen: 20_000,
  });
});
