import type { Figure } from './findFigures';

/** What a figure is for. `other` fits no field, and `unsaid` has no word beside it. */
export type Purpose = 'purchase' | 'manufacture' | 'plan' | 'warranty' | 'other' | 'unsaid';

/** A figure, its span widened over the words that explain it. */
export interface Fact extends Figure {
  purpose: Purpose;
  isRough: boolean;
}

type Cue = [Purpose, RegExp];

// Words that stand before a figure, as in 購入日:2015/4/1. The first that fits decides.
const LABELS: Record<Figure['type'], Cue[]> = {
  date: [
    ['warranty', /(?:保証(?:期限|期間|終了日?)?|warranty(?: ends| expires| until| to)?|expires)$/i],
    [
      'plan',
      /(?:次回?の?(?:購入|交換|買い?[替換]え?)?|(?:購入|交換|買い?[替換]え?)?(?:予定|目安)|買い?[替換]え?時期|\b(?:replace|next|planned|due))(?:年|日|時期)?$/i,
    ],
    ['manufacture', /(?:製造年?月?日?|年式|\b(?:made|manufactured|built|mfg))$/i],
    [
      'other',
      /(?:修理|故障|点検|車検|処分|廃棄|売却|発売|清掃|寿命|先代|初代|前回|(?:フィルター|電池|バッテリー|部品)交換|\b(?:repaired|serviced|sold|until|early|mid|late))[日年]?$/i,
    ],
    [
      'purchase',
      /(?:(?:購入|設置|取得|導入|納車|使用開始|買った)(?:年?月?日?|時期|の)|\b(?:bought|purchased?(?: date)?|installed|replaced|since))$/i,
    ],
  ],
  duration: [
    ['plan', /(?:あと|残り)$/],
    [
      'other',
      /(?:保証|寿命|耐用|目安|平均|平均使用|標準使用|ローン|リース|築|warranty|lifespan|lasts?|every)(?:期間|年数)?$/i,
    ],
    ['purchase', /(?:使用(?:年数|期間|歴)?|購入(?:から|後|して)|買って(?:から)?|今年で|\bage)$/i],
  ],
  price: [
    ['plan', /(?:予算|(?:予定|想定|買い?[替換]え?)(?:金?額|価格|費用)|次回?|budget)$/i],
    [
      'other',
      /(?:定価|(?:小売|参考|通常|新品|平均|販売)価格|相場|[合小総]計|(?<![一-鿿])計|総額|全部|まとめて|合わせて|セットで|(?:工事|修理|設置|処分|電気|リサイクル|保証)(?:費用?|代|料金?)?|送料|値引き?|売却|買取|下取り?|積立|(?<![\d×])月々?|月額|年間|\d ?[~〜-]|\b(?:list price|msrp|total|repair|serial|s\/n))$/i,
    ],
    [
      'purchase',
      /(?:(?:購入|本体|支払い?)(?:価格|金?額)|買値|価格|金額|値段|\b(?:paid|price|cost))$/i,
    ],
  ],
};

// Words that follow one, as in 2016年製.
const SUFFIXES: Record<Figure['type'], Cue[]> = {
  date: [
    ['manufacture', /^(?:製造?(?![品氷])|式)/],
    ['plan', /^(?:購入|交換|買い?[替換]え?る?|買う)?を?(?:予定|目標|目安|検討|したい|たい)/],
    ['warranty', /^まで保証/],
    ['purchase', /^(?:壊れ|故障)[しでてたの、→ ]*(?:買い?[替換]え?|購入)/],
    [
      'other',
      /^(?:まで|迄|現在|時点|更新|作成|の?モデル|発売|型|代(?!目)|以[前降]|(?:修理|故障|点検|車検|処分|廃棄|売却)(?!な|中|気味|歴)|壊れ|model\b)/,
    ],
    [
      'purchase',
      /^(?:(?:購入|設置|導入|取付|納車|新調|交換|買い?[替換]え?)(?:済み?|しました|した)?|買った|買いました|から(?:使用)?)/,
    ],
  ],
  duration: [
    ['plan', /^後/],
    [
      'other',
      /^(?:の?(?:延長|長期)?保証|ローン|リース|ごと|毎|周期|おき|ぶり|以内|で故障|で(?!現役|す)|も[つっ]|持[つっ]|が?(?:目安|寿命)|warranty)/,
    ],
    ['purchase', /^(?:前(?:に?購入|に買った)?|目|使用中?|経過|もの|物|選手|old\b|ago\b)/],
  ],
  price: [
    [
      'other',
      /^(?:[~〜]|\/[月年]|値?引き?|オフ|off\b|以[上下内]|未満|超|台(?!所)|相当|分|ずつ|還元|で(?:売却|修理))/i,
    ],
    ['purchase', /^で(?:購入|買った|買いました)/],
  ],
};

const CUE_REACH = 24;
const ROUGH_BEFORE = /(?:約|およそ|たぶん|\b(?:about|around|circa)) ?$/i;
const ROUGH_AFTER = /^(?:の?[春夏秋冬末])? ?(?:頃|[ごこ]ろ|[くぐ]らい|位|程度|ほど|前後|弱|強|\?)/;
const FILLER_AFTER = /^(?:の?[春夏秋冬末]| ?\(税込み?\)| ?税込み?)/;
const LINK_BEFORE = /(?:[\s:=はがで(】\]]| (?:in|on|by) )*$/;
const END_OF_NOUN = /[のァ-ヺー一-鿿]/;
const LINK_AFTER = /^[ (に]*/;

export function explainFigures(text: string, figures: readonly Figure[]): Fact[] {
  const facts: Fact[] = [];
  figures.forEach((figure, index) => {
    const from = Math.max(facts.at(-1)?.end ?? 0, figure.start - CUE_REACH);
    facts.push(explain(figure, text, from, figures[index + 1]));
  });
  return facts;
}

function explain(figure: Figure, text: string, from: number, next?: Figure): Fact {
  const to = Math.min(next?.start ?? text.length, figure.end + CUE_REACH);
  const roughBefore = lengthOf(ROUGH_BEFORE, text.slice(from, figure.start));
  const roughAfter = lengthOf(ROUGH_AFTER, text.slice(figure.end, to));
  const start = figure.start - roughBefore;
  const end = figure.end + (roughAfter || lengthOf(FILLER_AFTER, text.slice(figure.end, to)));

  const label = labelEnding(text.slice(from, start), figure.type);
  let suffix = suffixStarting(text.slice(end, to), figure.type);
  // In "2014 購入 2015", the word belongs to the second date.
  const leadsNext = next?.type === figure.type && next.start - end - (suffix?.length ?? 0) <= 4;
  if (suffix?.isApart && (label || leadsNext)) suffix = null;

  // 保証は2025年まで is the warranty's end, but 購入 2016年製 is a year of manufacture.
  const deciding = label && label.purpose !== 'purchase' ? label : (suffix ?? label);
  // The 修理 of エアコン修理 18,000円 is also the last noun of the name.
  const labelStart = start - (label?.length ?? 0);
  const endsName = label?.purpose === 'other' && END_OF_NOUN.test(text.charAt(labelStart - 1));
  return {
    type: figure.type,
    value: figure.value,
    day: figure.day,
    start: endsName ? start : labelStart,
    end: end + (suffix?.length ?? 0),
    purpose: deciding?.purpose ?? 'unsaid',
    isRough: roughBefore + roughAfter > 0,
  };
}

function labelEnding(before: string, type: Figure['type']) {
  const link = lengthOf(LINK_BEFORE, before);
  return firstCue(LABELS[type], before.slice(0, before.length - link), link);
}

function suffixStarting(after: string, type: Figure['type']) {
  const link = lengthOf(LINK_AFTER, after);
  const cue = firstCue(SUFFIXES[type], after.slice(link), link);
  return cue && { ...cue, isApart: /^[ (]/.test(after) };
}

function firstCue(cues: Cue[], words: string, linkLength: number) {
  if (words === '') return null;
  for (const [purpose, pattern] of cues) {
    const length = lengthOf(pattern, words);
    if (length > 0) return { purpose, length: linkLength + length };
  }
  return null;
}

const lengthOf = (pattern: RegExp, text: string) => pattern.exec(text)?.[0].length ?? 0;
