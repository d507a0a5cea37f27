import { counted, ken } from '../numbers';

export const en = {
  plan: {
    title: 'Plan',
    emptyTitle: 'Nothing to plan yet',
    emptyHint: 'Add what you own to see it all on one timeline, with a budget by year.',
    monthly: 'Set aside monthly',
    dueIn: (year: number) => `Due in ${year}`,
    total: 'Total',
    views: { budget: 'Budget', timeline: 'Timeline' },
    // This year's deadline is twelve months away, whatever the month.
    until: (year: number, currentYear: number) =>
      year === currentYear ? 'for the next twelve months' : `to the end of ${year}`,
    thereafter: (amount: string) => `Then ${amount} a month`,
    aMonth: (amount: string) => `${amount} a month`,
    coversAll: 'That covers everything below.',
    coversSome: (count: number) => `Not counting ${counted(count, 'item')} with no amount.`,
    method:
      'This year’s items are given twelve months. Items with no date are spread over ten years. An item with a replacement bar comes round again.',
    saved: 'Saved so far',
    savedFor: (place: string) => `Saved for: ${place} (yen)`,
    savedHint:
      'What you have put by for replacements. Each place has an amount of its own, apart from the one for all places.',
    savedIsOld: 'This was entered three months ago or more. How much is it now?',
    noDate: 'No date yet',
    spread: 'spread over ten years',
    noAmount: 'No amount yet',
    withoutAmount: (count: number) => `${counted(count, 'item')} with no amount`,
    atLeast: (amount: string) => `${amount}+`,
    nothingDue: 'Nothing due',
    planned: 'planned',
    again: 'again',
    asPricePaid: (amount: string) => `${amount} (price paid)`,
    next: {
      planned: (year: number) => `Planned for ${year}`,
      typical: (year: number) => `Replace around ${year}`,
    },
    overdue: (plannedYear: number | null) =>
      plannedYear === null ? 'Due now' : `Due now (planned for ${plannedYear})`,
    brief: {
      planned: (year: number) => `${year}, planned`,
      typical: (year: number) => String(year),
    },
    planAYear: 'Plan a year',
    whatIfHint: (place: string) => `Each year shows what you would then set aside (${place}).`,
    whatIfNeedsAmount:
      'This item has no amount yet, so its year does not change what you set aside.',
    asPlanned: 'Your current plan',
    typicalYear: 'Typical replacement',
    partsEnd: (end: string) => `Parts end ${end}`,
    laterYears: 'Later years',
    clearPlan: 'Clear the planned year',
  },
};

export const ja: typeof en = {
  plan: {
    title: '計画',
    emptyTitle: 'まだ計画はありません',
    emptyHint: '持ちものを追加すると、買い替えの年表と、年ごとの予算がここに表示されます。',
    monthly: '毎月の積立額',
    dueIn: (year) => `${year}年の買い替え`,
    total: '合計',
    views: { budget: '予算', timeline: '年表' },
    until: (year, currentYear) => (year === currentYear ? 'これから12か月間' : `${year}年末まで`),
    thereafter: (amount) => `その後は毎月${amount}`,
    aMonth: (amount) => `毎月${amount}`,
    coversAll: 'これで下のすべてをまかなえます。',
    coversSome: (count) => `金額が未入力の${ken(count)}は含みません。`,
    method:
      '今年の分は12か月で、時期未定の分は10年で積み立てる計算です。買い替えの目安があるものは、その年数ごとに繰り返します。',
    saved: 'いまの積立残高',
    savedFor: (place) => `${place}の積立残高（円）`,
    savedHint:
      '買い替え用に取ってあるお金です。場所ごとの残高と「すべての場所」の残高は、別々に扱います。',
    savedIsOld: '入力から3か月以上たちました。いまの残高を入力してください。',
    noDate: '時期は未定',
    spread: '10年でならして計算',
    noAmount: '金額未入力',
    withoutAmount: (count) => `金額が未入力 ${ken(count)}`,
    atLeast: (amount) => `${amount}以上`,
    nothingDue: '該当なし',
    planned: '予定',
    again: '2回目以降',
    asPricePaid: (amount) => `${amount}（購入価格）`,
    next: {
      planned: (year) => `${year}年に買い替え予定`,
      typical: (year) => `${year}年ごろ買い替え`,
    },
    overdue: (plannedYear) =>
      plannedYear === null ? '買い替え時期です' : `買い替え時期です（${plannedYear}年の予定）`,
    brief: { planned: (year) => `${year}年予定`, typical: (year) => `${year}年` },
    planAYear: '予定を決める',
    whatIfHint: (place) => `金額は、その年にした場合の積立額です（${place}）。`,
    whatIfNeedsAmount: '金額が未入力のため、どの年にしても積立額には入りません。',
    asPlanned: 'いまの予定',
    typicalYear: '買い替えの目安',
    partsEnd: (end) => `部品の保有：${end}`,
    laterYears: 'もっと先の年',
    clearPlan: '予定を取り消す',
  },
};
