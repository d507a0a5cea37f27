import type { CheckSource } from '../../catalog/checks';
import type { Kind, Maker, Note, Source } from '../../catalog/types';
import { counted } from '../numbers';

export const en = {
  catalog: {
    kind: (kind: Kind) => kind.labelEn,
    maker: (maker: Maker) => maker.nameEn,
    publisher: (source: Source | CheckSource) => source.publisherEn,
    note: (note: Note) => note.en,
    groups: {
      appliance: 'Home appliances',
      digital: 'Phones and computers',
      vehicle: 'Cars and bicycles',
      furniture: 'Furniture',
      home: 'Home fixtures',
      commercial: 'Commercial kitchen',
    },
  },

  source: {
    governmentAverage: 'Government consumer survey, average use',
    otherAverage: 'Industry survey, average use',
    guide: {
      government: 'Government replacement guide',
      industry: 'Industry replacement guide',
      maker: 'Maker replacement guide',
    },
    makerParts: 'Maker parts period',
    industryParts: 'Industry rule, minimum parts period',
    own: 'Your manual',
    undated: 'undated',
    reported: 'as reported by a third party',
  },

  status: { past: 'Past', soon: 'Consider soon', ok: 'OK', noData: 'No data' },

  bar: {
    title: { use: 'Typical replacement', parts: 'Repair parts' },
    shortTitle: { use: 'Replace', parts: 'Parts' },
    left: (count: number) => `${counted(count, 'year')} left`,
    over: (count: number) => `${counted(count, 'year')} over`,
    thisYear: 'This year',
    around: (year: number) => `around ${year}`,
    earliest: (year: number) => `around ${year} at the earliest`,
    about: (year: number) => `about ${year}`,
    since: {
      purchase: (year: string) => `Bought ${year}`,
      manufacture: (year: string) => `Made ${year}`,
    },
    elapsed: (elapsed: number, total: number) => `${elapsed} of ${counted(total, 'year')}`,
    age: (count: number) => (count === 0 ? 'New this year' : `${counted(count, 'year')} old`),
    noFigure: 'No published figure',
    noFigureInvitation: 'No published figure – enter the years from your manual',
    countedFrom: { purchase: 'From purchase', manufacture: 'From manufacture' },
    outlived: (elapsed: number, total: number) =>
      `${counted(elapsed, 'year')} so far; the figure is ${total}`,
    makerMayHaveOne: 'The maker may have one that the app lacks.',
  },
};

export const ja: typeof en = {
  catalog: {
    kind: (kind) => kind.labelJa,
    maker: (maker) => maker.nameJa,
    publisher: (source) => source.publisherJa,
    note: (note) => note.ja,
    groups: {
      appliance: '家電',
      digital: 'スマホ・パソコン',
      vehicle: '車・自転車',
      furniture: '家具',
      home: '住宅設備',
      commercial: '業務用厨房機器',
    },
  },

  source: {
    governmentAverage: '国の消費動向調査の平均使用年数',
    otherAverage: '業界調査の平均使用年数',
    guide: {
      government: '国が示す交換の目安',
      industry: '業界団体が示す交換の目安',
      maker: 'メーカーが示す交換の目安',
    },
    makerParts: 'メーカーの部品保有期間',
    industryParts: '業界ルールの最低保有期間',
    own: 'お手元の取扱説明書',
    undated: '日付不明',
    reported: '第三者の記事より',
  },

  status: { past: '目安超過', soon: 'そろそろ検討', ok: '余裕あり', noData: 'データなし' },

  bar: {
    title: { use: '買い替えの目安', parts: '修理部品の保有' },
    shortTitle: { use: '買い替え目安', parts: '部品の保有' },
    left: (count) => `あと${count}年`,
    over: (count) => `${count}年超過`,
    thisYear: '今年',
    around: (year) => `${year}年ごろ`,
    earliest: (year) => `早ければ${year}年ごろ終了`,
    about: (year) => `${year}年ごろ`,
    since: { purchase: (year) => `${year}購入`, manufacture: (year) => `${year}製造` },
    elapsed: (elapsed, total) => `${elapsed}年経過 / ${total}年`,
    age: (count) => (count === 0 ? '今年から使用' : `${count}年経過`),
    noFigure: '公表値は未収録です',
    noFigureInvitation: '公表値は未収録です。取扱説明書の年数を入力できます',
    countedFrom: { purchase: '購入から', manufacture: '製造から' },
    outlived: (elapsed, total) => `${elapsed}年経過（目安は${total}年）`,
    // 未収録 already says so.
    makerMayHaveOne: '',
  },
};
