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

test('a thing of an unknown kind is not left out', () => {
  expect(lastRow('テレビ 2015年', 'ろくろ 2019年')).toMatchObject({
    leftOut: null,
    kindId: null,
    name: 'ろくろ',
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

test('a room’s heading is the place of the items below it', () => {
  expect(lastRow('■実家の台所', '冷蔵庫 2015年')).toMatchObject({ place: '実家の台所' });
});

test.each([
  ['トースター アラジン', 'アラジン'],
  ['ソファ\nメーカー：町の家具工房', '町の家具工房'],
])('a maker that the catalog lacks is kept as typed: %s', (text, makerFree) => {
  expect(lastRow(text)).toMatchObject({ makerId: null, makerFree, note: null });
});

test('in a diary, a date does not go to the item above it', () => {
  const rows = parse('2015/4/1', '冷蔵庫', '2018/3/2', '洗濯機');

  expect(rows.filter((row) => row.kindId).map((row) => row.purchaseYear)).toEqual([null, 2018]);
});

test('a link’s address gives no year', () => {
  expect(lastRow('- [冷蔵庫](https://example.com/2015/04/)')).toMatchObject({
    kindId: 'refrigerator',
    purchaseYear: null,
  });
});

test('among years to come, one that has passed is no purchase', () => {
  expect(lastRow('テレビ 2029', '掃除機 2031', '炊飯器 2026')).toMatchObject({
    purchaseYear: null,
  });
});

test('among ranges of years, a plain number of years is no age', () => {
  expect(lastRow('テレビ 7〜9年', '掃除機 7.5年', '炊飯器 6年')).toMatchObject({
    purchaseYear: null,
  });
});

test('under a title about lifespans, a date is still a purchase', () => {
  expect(lastRow('家電の寿命', 'テレビ 2012/5 6万円')).toMatchObject({
    purchaseYear: 2012,
    pricePaidYen: 60_000,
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

test.each([
  ['・扇風機', '・扇風機 山善'],
  ['エアコン(和室)', 'エアコン(書斎) ダイキン'],
])('%s and %s are two things', (first, second) => {
  expect(parse(first, second)).toHaveLength(2);
});

test('a label that is not known does not end an item’s details', () => {
  expect(parse('■洗濯機', 'カラー：白', '購入日：2018/5/3')).toMatchObject([
    { kindId: 'washer', purchaseYear: 2018, note: 'カラー：白' },
  ]);
});

test('where things are named before a colon, an unknown one is a thing too', () => {
  expect(parse('洗濯機：日立', 'ろくろ：もらいもの')).toHaveLength(2);
});

test.each(['合計 9万円', '合計：9万円', 'しめて9万円になりました。'])(
  'a total leaves the item above it alone: %s',
  (total) => {
    expect(parse('こたつ 2万円', total)).toMatchObject([
      { pricePaidYen: 20_000, note: null },
      { leftOut: 'total' },
    ]);
  },
);

test('a name that runs into its year is an item, however chatty the rest', () => {
  expect(lastRow('こたつ 2015年', '扇風機2010年まだまだ元気です。音もしずかです。')).toMatchObject({
    kindId: 'fan',
  });
});

test('under a kind, each maker with a figure is one item', () => {
  expect(parse('テレビ', '・ソニー 9万円', '・シャープ 2018年')).toMatchObject([
    { kindId: 'tv', makerId: 'sony', pricePaidYen: 90_000 },
    { kindId: 'tv', makerId: 'sharp', purchaseYear: 2018 },
  ]);
});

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

test.each(['配送費用 3,300円', 'リサイクル料 2,970円', '定価：12万円', 'メモ：前のは6万円'])(
  'the price of something else on the next line changes nothing: %s',
  (line) => {
    expect(parse('テレビ 9万円', line)[0]).toMatchObject({ pricePaidYen: 90_000 });
  },
);

test('beside a list price, the price that it was bought for counts', () => {
  expect(lastRow('テレビ 定価12万円を9万円で購入')).toMatchObject({ pricePaidYen: 90_000 });
});

test('a maker by itself that does not make the thing above is another thing', () => {
  expect(parse('冷蔵庫 8万円', 'マキタ 2021年')).toMatchObject([
    { kindId: 'refrigerator', makerId: null, purchaseYear: null },
    { kindId: null, makerId: 'makita', purchaseYear: 2021 },
  ]);
});

test.each(['【トイレ】', '＜照明・換気扇＞'])('%s above other things is their heading', (line) => {
  expect(parse(line, '照明 パナソニック').map((row) => row.leftOut)).toEqual(['heading', null]);
});

test('after a colon, spaces part several things', () => {
  expect(parse('2019年：こたつ　加湿器').map((row) => row.kindId)).toEqual([
    'kotatsu',
    'humidifier',
  ]);
});
