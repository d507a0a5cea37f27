import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseList } from './parseList';

const parse = (...lines: string[]) => parseList(lines.join('\n'), catalog, THIS_YEAR);
const lastRow = (...lines: string[]) => parse(...lines).at(-1);

test('a thing of an unknown kind is not left out', () => {
  expect(lastRow('テレビ 2015年', 'ろくろ 2019年')).toMatchObject({
    leftOut: null,
    kindId: null,
    name: 'ろくろ',
  });
});

test('a room’s heading is the place of the items below it', () => {
  expect(lastRow('■実家の台所', '冷蔵庫 2015年')).toMatchObject({ place: '実家の台所' });
});

test('in a diary, a date does not go to the item above it', () => {
  const rows = parse('2015/4/1', '冷蔵庫', '2018/3/2', '洗濯機');

  expect(rows.filter((row) => row.kindId).map((row) => row.purchaseYear)).toEqual([null, 2018]);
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

test.each(['配送費用 3,300円', 'リサイクル料 2,970円', '定価：12万円', 'メモ：前のは6万円'])(
  'the price of something else on the next line changes nothing: %s',
  (line) => {
    expect(parse('テレビ 9万円', line)[0]).toMatchObject({ pricePaidYen: 90_000 });
  },
);

test('a maker by itself that does not make the thing above is another thing', () => {
  expect(parse('冷蔵庫 8万円', 'マキタ 2021年')).toMatchObject([
    { kindId: 'refrigerator', makerId: null, purchaseYear: null },
    { kindId: null, makerId: 'makita', purchaseYear: 2021 },
  ]);
});

test.each(['【トイレ】', '＜照明・換気扇＞'])('%s above other things is their heading', (line) => {
  expect(parse(line, '照明 パナソニック').map((row) => row.leftOut)).toEqual(['heading', null]);
});
