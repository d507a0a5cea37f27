export const en = {
  print: {
    title: 'Print or share a PDF',
    parts: {
      items: 'Items',
      budget: 'Budget by year',
      signs: 'Signs to watch for',
      records: 'Each item’s records',
    },
    withPrices: 'Show prices',
    print: 'Print',
    share: 'Share PDF',
    failed: "Couldn't make the pages. Try again, or choose one place or fewer parts.",
    heading: 'My items',
    item: 'Item and model',
    year: 'Year',
    amount: 'Amount',
    pricePaid: 'price paid',
    signsHeading: 'If you notice any of these, stop using it and call the maker or shop',
    noSigns: 'No item is yet at the age for a check.',
    noRecords: 'There are no records yet.',
  },
};

export const ja: typeof en = {
  print: {
    title: '印刷・PDF',
    parts: {
      items: '持ちもの',
      budget: '年ごとの予算',
      signs: '注意する症状',
      records: '機器ごとの記録',
    },
    withPrices: '金額を載せる',
    print: '印刷',
    share: 'PDFを送る',
    failed: '作成できませんでした。もう一度試すか、場所や項目を減らしてください。',
    heading: '持ちもの一覧',
    item: '品名・型番',
    year: '年',
    amount: '予算',
    pricePaid: '購入価格',
    signsHeading: 'こんな時は使うのをやめて、メーカーか販売店へ',
    noSigns: '点検の時期を迎えたものは、まだありません。',
    noRecords: '記録はまだありません。',
  },
};
