import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { leadingCode } from './codes';
import { endsWithModelKeyword, MODEL_KEYWORD } from './modelKeywords';
import { isSentence } from './plateText';

type Owner = 'product' | 'accessory';

// Not where the word describes the product itself, as in 紙パック式掃除機 or リモコン付.
const ACCESSORY = anyOfIgnoringCase(
  /(?:バッテリー?|電池|リモコン|フィルター?|紙パック|ランプ)(?![ー式付扇]|内蔵|搭載|使用|自動)/,
  /充電[器台]|アダ[プブ]|ACアダ|組み?合わ?せ|別売|付属|交換用|適合|適用|圧縮機/,
  /battery|charger|adapt[eo]r|remote|regulatory|contains/,
);

/** The lines without what they say about a battery, a charger or another companion product. */
export function withoutAccessories(lines: readonly string[]): string[] {
  const kept: string[] = [];
  // Headings that stand alone get the codes that follow, in the same order.
  const awaitingCode: Owner[] = [];

  for (const line of lines) {
    let owner: Owner | undefined;
    if (isAccessoryHeading(line)) awaitingCode.push('accessory');
    else if (endsWithModelKeyword(line)) awaitingCode.push('product');
    else if (givesACode(line)) owner = awaitingCode.shift();

    if (owner !== 'accessory') kept.push(line.split(ACCESSORY)[0] ?? '');
  }
  return kept;
}

const isAccessoryHeading = (line: string) =>
  ACCESSORY.test(line) && !/\d/.test(line) && !isSentence(line);

const givesACode = (line: string) => leadingCode(line) !== null || line.search(MODEL_KEYWORD) === 0;
