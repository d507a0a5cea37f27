import { counted, grouped } from '../numbers';

export const en = {
  warranty: {
    title: 'Warranty',
    holds: 'Under warranty',
    ended: 'The warranty has ended',
    until: (day: string) => `to ${day}`,
    enter: 'Enter the warranty',
    purchaseDay: 'Purchase day',
    length: 'Length of the warranty',
    hint: 'Worked out from the two above, or picked directly.',
    needsPurchaseDay: 'Choose the purchase day as well.',
    clear: 'Clear the warranty',
  },

  records: {
    types: { repair: 'Repair', check: 'Check', sign: 'Found a sign', note: 'Note' },
    titleOf: (type: string) => `${type} records`,
    add: 'Add a record',
    edit: 'Correct the record',
    day: 'Day',
    text: 'What happened',
    cost: 'Cost (yen)',
    delete: 'Delete this record',
    deleteTitle: 'Delete this record?',
  },

  papers: {
    types: { receipt: 'Receipt', warranty: 'Warranty card', product: 'Photo' },
    add: 'Add a photo or paper',
    deleteTitle: 'Delete this photo?',
  },

  broken: {
    itBroke: 'It broke',
    title: (item: string) => `${item}: it broke`,
    parts: {
      ok: 'Parts should still be kept',
      soon: 'Parts may run out soon',
      past: 'Parts may have run out',
      noData: 'The app has no parts period for it',
    },
    partsEnd: (end: string) => `Kept until ${end}. Ask the maker.`,
    askTheMaker: 'Ask the maker.',
    enterModel: 'Enter the model number',
    callShop: 'Call the shop',
    callFailed: 'The call was not made.',
    enterShopPhone: 'Enter the shop’s phone number',
    searchRepairDesk: 'Search for the maker’s repair desk',
    question: 'Repair or replace?',
    quote: 'Repair quote (yen)',
    newOneCosts: 'What a new one costs: your budget in the plan (yen)',
    needsAmount: 'Enter what a new one costs, to compare it with the quote.',
    newOne: (amount: string) => `a new one at ${amount}`,
    pricePaid: (amount: string) => `the ${amount} that you once paid`,
    paysForItself: 'This repair pays for itself if it gives you',
    months: (count: number) => counted(count, 'more month'),
    yearlyCost: (basis: string, count: number, yearly: string) =>
      `Over ${counted(count, 'year')}, ${basis} comes to about ${yearly} a year.`,
    shareOf: (basis: string) => `The quote as a share of ${basis}`,
    repairedIt: 'Repaired it',
  },
};

export const ja: typeof en = {
  warranty: {
    title: '保証',
    holds: '保証期間中',
    ended: '保証は終了しています',
    until: (day) => `${day}まで`,
    enter: '保証期間を入力',
    purchaseDay: '購入日',
    length: '保証期間',
    hint: '上の2つから計算します。直接選ぶこともできます。',
    needsPurchaseDay: '購入日も選んでください。',
    clear: '保証の終了日を消す',
  },

  records: {
    types: { repair: '修理', check: '点検', sign: '症状あり', note: 'メモ' },
    titleOf: (type) => `${type}の記録`,
    add: '記録を追加',
    edit: '記録を修正',
    day: '日付',
    text: '内容',
    cost: '費用（円）',
    delete: 'この記録を削除',
    deleteTitle: 'この記録を削除しますか？',
  },

  papers: {
    types: { receipt: 'レシート', warranty: '保証書', product: '写真' },
    add: '写真・書類を追加',
    deleteTitle: 'この写真を削除しますか？',
  },

  broken: {
    itBroke: '故障した',
    title: (item) => `${item}が故障したら`,
    parts: {
      ok: '部品はまだあるはずです',
      soon: '部品の保有がまもなく終わる可能性があります',
      past: '部品がない可能性があります',
      noData: '部品の保有期間は未収録です',
    },
    partsEnd: (end) => `保有期間：${end}。メーカーにご確認ください。`,
    askTheMaker: 'メーカーにご確認ください。',
    enterModel: '型番を入力',
    callShop: '販売店に電話する',
    callFailed: '発信しませんでした。',
    enterShopPhone: '販売店の電話番号を入力',
    searchRepairDesk: 'メーカーの修理窓口を検索',
    question: '修理か、買い替えか',
    quote: '修理の見積もり（円）',
    newOneCosts: '買い替え予算（円・計画にも使います）',
    needsAmount: '買い替え予算を入力すると、見積もりと比べられます。',
    newOne: (amount) => `買い替え${amount}`,
    pricePaid: (amount) => `当時の購入価格${amount}`,
    paysForItself: '修理代の元が取れるまで',
    months: (count) => `あと${grouped(count)}か月`,
    yearlyCost: (basis, count, yearly) =>
      `${basis}を${count}年で割ると、1年あたり約${yearly}です。`,
    shareOf: (basis) => `${basis}に対する修理代の割合`,
    repairedIt: '修理した',
  },
};
