import type { Figure } from './findFigures';

/** What a figure is for. `other` fits no field, and `unsaid` has no word beside it. */
export type Purpose = 'purchase' | 'manufacture' | 'plan' | 'warranty' | 'other' | 'unsaid';

export type Cue = [Purpose, RegExp];

// Words that stand before a figure, as in 購入日:2015/4/1. The first that fits decides.
export const LABELS: Record<Figure['type'], Cue[]> = {
  date: [
    // 保証期限
    ['warranty', /(?:保証(?:期限|期間|終了日?)?|warranty(?: ends| expires| until| to)?|expires)$/i],
    // 次回交換, 買い替え時期
    [
      'plan',
      /(?:次回?の?(?:購入|交換|買い?[替換]え?)?|(?:購入|交換|買い?[替換]え?)?(?:予定|目安)|買い?[替換]え?時期|\b(?:replace|next|planned|due))(?:年|日|時期)?$/i,
    ],
    // 製造年月
    ['manufacture', /(?:製造年?月?日?|年式|\b(?:made|manufactured|built|mfg))$/i],
    // 修理日, 先代
    [
      'other',
      /(?:修理|故障|点検|車検|処分|廃棄|売却|発売|清掃|寿命|先代|初代|前回|(?:フィルター|電池|バッテリー|部品)交換|\b(?:repaired|serviced|sold|until|early|mid|late))[日年]?$/i,
    ],
    // 購入日, 使用開始
    [
      'purchase',
      /(?:(?:購入|設置|取得|導入|納車|使用開始|買った)(?:年?月?日?|時期|の)|\b(?:bought|purchased?(?: date)?|installed|replaced|since))$/i,
    ],
  ],
  duration: [
    // あと3年
    ['plan', /(?:あと|残り)$/],
    // 保証期間, 耐用年数
    [
      'other',
      /(?:保証|寿命|耐用|目安|平均|平均使用|標準使用|ローン|リース|築|warranty|lifespan|lasts?|every)(?:期間|年数)?$/i,
    ],
    // 使用歴, 買ってから
    ['purchase', /(?:使用(?:年数|期間|歴)?|購入(?:から|後|して)|買って(?:から)?|今年で|\bage)$/i],
  ],
  price: [
    // 予算, 買い替え費用
    ['plan', /(?:予算|(?:予定|想定|買い?[替換]え?)(?:金?額|価格|費用)|次回?|budget)$/i],
    // 定価, 工事費, 月々, and the 10~ of 10~15万円
    [
      'other',
      /(?:定価|(?:小売|参考|通常|新品|平均|販売)価格|相場|[合小総]計|(?<![一-鿿])計|総額|全部|まとめて|合わせて|セットで|(?:工事|修理|設置|処分|電気|リサイクル|保証)(?:費用?|代|料金?)?|送料|値引き?|売却|買取|下取り?|積立|(?<![\d×])月々?|月額|年間|\d ?[~〜-]|\b(?:list price|msrp|total|repair|serial|s\/n))$/i,
    ],
    // 購入価格
    [
      'purchase',
      /(?:(?:購入|本体|支払い?)(?:価格|金?額)|買値|価格|金額|値段|\b(?:paid|price|cost))$/i,
    ],
  ],
};

// Words that follow one, as in 2016年製.
export const SUFFIXES: Record<Figure['type'], Cue[]> = {
  date: [
    // 2016年製, 2016年式
    ['manufacture', /^(?:製造?(?![品氷])|式)/],
    // 2030年に買い替え予定
    ['plan', /^(?:購入|交換|買い?[替換]え?る?|買う)?を?(?:予定|目標|目安|検討|したい|たい)/],
    // 2028年まで保証
    ['warranty', /^まで保証/],
    // 2018年に壊れて買い替え
    ['purchase', /^(?:壊れ|故障)[しでてたの、→ ]*(?:買い?[替換]え?|購入)/],
    // 2020年モデル, 2021年に修理
    [
      'other',
      /^(?:まで|迄|現在|時点|更新|作成|の?モデル|発売|型|代(?!目)|以[前降]|(?:修理|故障|点検|車検|処分|廃棄|売却)(?!な|中|気味|歴)|壊れ|model\b)/,
    ],
    // 2015年に購入, 2015年から使用
    [
      'purchase',
      /^(?:(?:購入|設置|導入|取付|納車|新調|交換|買い?[替換]え?)(?:済み?|しました|した)?|買った|買いました|から(?:使用)?)/,
    ],
  ],
  duration: [
    // 3年後
    ['plan', /^後/],
    // 5年保証, 10年ごと, 8年で故障
    [
      'other',
      /^(?:の?(?:延長|長期)?保証|ローン|リース|ごと|毎|周期|おき|ぶり|以内|で故障|で(?!現役|す)|も[つっ]|持[つっ]|が?(?:目安|寿命)|warranty)/,
    ],
    // 8年前, 8年目, 8年選手
    ['purchase', /^(?:前(?:に?購入|に買った)?|目|使用中?|経過|もの|物|選手|old\b|ago\b)/],
  ],
  price: [
    // 5万円~, 2万円引き, 10万円台
    [
      'other',
      /^(?:[~〜]|\/[月年]|値?引き?|オフ|off\b|以[上下内]|未満|超|台(?!所)|相当|分|ずつ|還元|で(?:売却|修理))/i,
    ],
    // 9万円で購入
    ['purchase', /^で(?:購入|買った|買いました)/],
  ],
};
