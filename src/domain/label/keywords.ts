import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { textsAfter } from './patterns';

// A product is sold under the first sort of code. The second can be a type approval's instead.
export const SALES_KEYWORD = anyOfIgnoringCase(
  /(?<!部)品番号?/, // 品番, 製品番号, but not 部品番号
  /[型形][番名]/,
  /機種(?:名|コード)?/,
  /モデル(?:名|番号|No)?/,
);
export const TYPE_KEYWORD = anyOfIgnoringCase(
  /[型形]式(?:の呼び|[番記]号|名)?/,
  /\bmodel(?: ?(?:number|name|no\b))?/,
  /\b(?:item|product) ?(?:number|no\b)/,
  /\bM\/N/,
);
export const MODEL_KEYWORD = anyOfIgnoringCase(SALES_KEYWORD, TYPE_KEYWORD);

export const endsWithModelKeyword = (line: string) => textsAfter(MODEL_KEYWORD, line).at(-1) === '';

export const MADE_DATE_KEYWORD = anyOfIgnoringCase(
  /製造年月?[・/](?:製造)?番号/, // two keywords over one cell
  /(?:製造|製作|生産)(?:年月日|年月|年度|年|時期|日)(?:西暦)?/,
  /(?:製.|造)年月?/, // with a letter misread: 製千年, 表造年月
  /(?<!\d[年月])(?:製造|製作|生産)(?=昭和|平成|令和|(?![ぁ-ヺ一-鿿]| ?No))/, // 製造:2020年, but not 製造番号
  /(?<!\d)年[式製]/, // 年式 2019. After a number these are a suffix.
  /\b(?:mfg|mfd|manufacture|manufacturing|production)\b\.?(?: ?(?:date|year|in|on)\b)?/,
  /\bmanufactured\b(?! by| under)(?: (?:date|year|in|on)\b)?/,
  /\bmade in [a-z]+(?= \d{4}\b)/, // MADE IN JAPAN 2019
  /(?:^|\()(?:date|year)\b(?! of)/, // Year 2019, but not Date of purchase
);

export const OTHER_DATE_KEYWORD = anyOfIgnoringCase(
  /目標|基準|規格|改正|JIS|IEC/, // standards and energy targets
  /点検|期限|保証|保有|交換/, // dates still to come
  /発売(?!元)|購入|買い?上|設置|据付|取付|施工|納入|修理|検査|発行/, // other events
  /©|\(c\)|copyright|rights|since/, // legal notices
  /@ ?\d{4}(?!年)/, // with the © misread: @2015
);

// 設計上の標準使用期間 and 設計標準使用期間. The first half is often on a line of its own.
export const USE_YEARS_KEYWORD = /標準使用期間/;

export const OTHER_CODE_KEYWORD = anyOfIgnoringCase(
  /番号|製番|機番|記号|ロット|シリアル|コード(?!レス)/, // this unit
  /\b(?:serial|ser|lot|No|[SP]\/?N|JAN)\b/,
  /認証|認定|登録|規格|〒|\b(?:JIS|IEC|FCC|ID)\b/, // approvals
  /暗号|パスワード|\b(?:SSID|KEY|PIN|MAC|IMEI)\b/, // networks
  /お問|窓口|\b(?:TEL|FAX)\b/, // contacts
  /\b(?:Ver|Rev)\b/, // versions
  /冷媒/, // refrigerants
);

export const RATING_KEYWORD = anyOfIgnoringCase(
  /定格|電源|電圧|電流|電力|周波数|消費|出力|入力|ヒューズ/, // electrical
  /能力|容[量積]|[質重]量|寸法|圧力 /, // physical
);
