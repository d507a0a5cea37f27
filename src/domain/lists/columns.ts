import { normalise } from './spans';

// Tried in order on a heading in lower case, without spaces or punctuation. Where two columns have
// one field, the one that the earlier pattern found holds it, and the other goes to the note.
const HEADINGS = [
  // The app's own spreadsheet. `derived` columns are worked out again from the catalog.
  ['useYears', /^(?:買い替えの目安年数|typicalreplacementyears)$/],
  ['useSource', /^(?:買い替えの目安出典|typicalreplacementsource)$/],
  ['partsYears', /^(?:修理部品の保有年数|repairpartsyears)$/],
  ['partsSource', /^(?:修理部品の保有出典|repairpartssource)$/],
  [
    'derived',
    /^(?:買い替えの目安|修理部品の保有)終了年$|^(?:typicalreplacement|repairparts)endyear$/,
  ],
  ['purchaseApprox', /^(?:購入年はだいたい|purchaseyearisapproximate)$/],
  ['checksOff', /^(?:点検の対象外|checksturnedoff)$/],
  ['status', /^(?:状況|状態|status)$/],

  ['replacedYear', /^(?:買い替えた年|(?:処分|廃棄)年?月?日?|yearreplaced)$/],
  [
    'shopPhone',
    /^(?:(?:販売|購入)店の?)?(?:電話番号|連絡先|tel)$|^(?:shops?|store|vendor|supplier)phone/,
  ],
  ['warrantyEnd', /保証.{0,3}(?:期限|終了|満了)|^warranty(?:expir|end|until)|^expir/],
  ['quantity', /^(?:数量|台数|個数|quantity|qty)$/],
  // These look like the headings further down, and are not.
  [
    'other',
    /保証|寿命|耐用|平均|年数目安|目安年数|周期|サイクル|定価|相場|合計|積立|月額|年額|あたり|残り|まで|修理|電気代|発売|[購入販売]{2}(?:店|先|場所|元)|製造番号|シリアル|^(?:容量|サイズ|色|no|id)$/,
  ],
  [
    'other',
    /warranty|life|sold|serial|total|value|msrp|vendor|supplier|retailer|purchased?from|^(?:store|shop)$/,
  ],
  [
    'budgetYen',
    /予算|(?:予定|想定|予想|次回?|買い?[替換]え?).{0,4}(?:額|価格|費用)|budget|replacement(?:cost|price)/,
  ],
  [
    'plannedYear',
    /予定|次回|^次の|(?:買い?[替換]え?|交換)の?(?:年|時期|目安|$)|^planned|^replace(?:by|in|ment(?:year|date))/,
  ],
  [
    'pricePaidYen',
    /(?:購入|取得|支払|買った).{0,2}(?:額|価格|費|単価|値段)|買値|purchase(?:price|cost|amount)|paid/,
  ],
  // Prices that nobody paid.
  ['other', /(?:目安|参考|希望|実勢|販売|売却|買取)の?(?:価格|金額|値段|費用)/],
  ['other', /(?:価格|金額|値段|費用).{0,3}(?:目安|帯)/],
  ['pricePaidYen', /単価|unitprice/],
  ['pricePaidYen', /価格|金額|値段|費用|price|cost|^amount/],
  [
    'mfgYear',
    /製造[年日時]|^(?:製造|年製)$|年式|manufactured|manufacture(?!r)|^mfg(?:year|date)|^modelyear|^made$/,
  ],
  ['age', /(?:使用|経過)(?:年数|期間|年|歴)|^何年目|^age(?:years)?$|^yearsused/],
  [
    'purchaseYear',
    /(?:購入|取得|買った|買い?上げ?)(?:した)?(?:[年月日時]|$)|purchased?(?:date|time|year|on|at|$)|bought|acqui/,
  ],
  [
    'purchaseYear',
    /(?:設置|導入|開始|納品|注文)[年月日時]|使用開始|^(?:日付|年月?日?|西暦|時期|date|year)$|^install|^orderdate/,
  ],
  [
    'maker',
    /^(?:メーカー?|ブランド|製造元|製造者|製造会社)|^(?:manufacturer|maker?|brand)(?:name)?$/,
  ],
  ['model', /^(?:型番|型式|型名|形名|品番|規格)|^model(?:number|no)$/],
  ['modelName', /^(?:機種名?|モデル名?|model|modelname)$/],
  ['place', /場所$|^(?:部屋名?|設置先|location|place|room|area)$/],
  ['kind', /^(?:種類|種別|kind)$|の種類$/],
  [
    'name',
    /^(?:[商製物備]?品名|名称|名前|家電名|機器名|資産名)|^(?:item|asset|product|device|appliance)name$/,
  ],
  [
    'name',
    /^(?:name|title|item|product|appliance|device|equipment|asset)s?$|^(?:[商製]品|アイテム|もの|内容)$/,
  ],
  ['kind', /^(?:品目|項目|家電|家電製品|電化製品|家具家電|機器|設備)名?$/],
  ['kind', /^(?:小分類|サブカテゴリー?|subcategory)$/],
  ['kind', /^(?:家電|[商製]品|機器|中)?(?:カテゴリー?|分類|区分|ジャンル|種類|種別)$/],
  ['kind', /^(?:item|asset|product|device|appliance)?(?:category|type)$/],
  ['note', /^(?:メモ|備考欄?|コメント|notes?|memo|comments?|remarks?)$/],
  ['description', /^(?:説明|詳細|摘要|(?:item)?description)$/],
] as const;

export type Field = (typeof HEADINGS)[number][0] | 'unknown';

export interface Column {
  heading: string;
  field: Field;
}

const MAX_HEADING_LENGTH = 40;
const HOMEBOX_PREFIX = /^"?HB\.(?:field\.)?/;
const ALL_BUT_LETTERS = /[^a-zぁ-ゖァ-ヺー一-鿿]/g;
// A year, a price or a model number, which no heading holds.
const VALUE = /[\d０-９]{3}|[\d０-９][万年円]/;

/** Null unless the cells are headings: two are known, before any value. */
export function columnsOf(cells: readonly string[]): Column[] | null {
  if (cells.length < 2) return null;
  const firstValue = cells.findIndex((cell) => VALUE.test(cell));
  const leading = firstValue < 0 ? cells : cells.slice(0, firstValue);
  if (leading.length < 2 || leading.filter(isHeading).length < 2) return null;

  const ranks = cells.map(rankOf);
  const fields = ranks.map((rank): Field => HEADINGS[rank]?.[0] ?? 'unknown');
  const claims = fields.map((_, index) => ({
    field: fieldAmong(fields, index, cells),
    rank: ranks[index] ?? 0,
    heading: (cells[index] ?? '').trim().replace(HOMEBOX_PREFIX, ''),
  }));
  const strongestFirst = [...claims].sort((a, b) => a.rank - b.rank);
  const holders = new Map(strongestFirst.reverse().map((claim) => [claim.field, claim]));
  return claims.map((claim) => {
    const { heading, field } = claim;
    const keepsField = field === 'unknown' || field === 'derived' || holders.get(field) === claim;
    return { heading, field: keepsField ? field : 'other' };
  });
}

export const fieldOf = (cell: string): Field => HEADINGS[rankOf(cell)]?.[0] ?? 'unknown';

export const isHeading = (cell: string) => fieldOf(cell) !== 'unknown';

function rankOf(cell: string): number {
  if (cell === '' || cell.length > MAX_HEADING_LENGTH) return -1;
  const heading = normalise(cell).trim().replace(HOMEBOX_PREFIX, '');
  const letters = heading.toLowerCase().replace(ALL_BUT_LETTERS, '');
  return HEADINGS.findIndex(([, pattern]) => pattern.test(letters));
}

/** What a column holds where that depends on the other columns. */
function fieldAmong(fields: Field[], index: number, cells: readonly string[]): Field {
  const field = fields[index] ?? 'unknown';
  if (field === 'description') return fields.includes('name') ? 'note' : 'name';
  return field === 'pricePaidYen' && isPriceOfPlan(cells, fields, index) ? 'budgetYen' : field;
}

/** A plain 金額 is a budget beside the planned year, or in a table that has only plans. */
function isPriceOfPlan(cells: readonly string[], fields: Field[], index: number): boolean {
  if (/購入|取得|purchase|paid/i.test(cells[index] ?? '')) return false;
  if (fields[index - 1] === 'plannedYear') return true;
  const looksAhead = fields.includes('plannedYear') || cells.some((cell) => /寿命|耐用/.test(cell));
  return looksAhead && !fields.includes('purchaseYear') && !fields.includes('age');
}
