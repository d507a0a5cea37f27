import type { Catalog } from '../../catalog/createCatalog';
import type { Word } from './findWords';

// 製氷機つき, テレビ(大)用, 工事費込み, 紙パック式: the word describes something else.
const DESCRIBES =
  /^(?:\([^()]*\))? ?(?:付|つき|[費料代]?(?:込|こみ|含|別)|用(?![品紙])|式|対応|内蔵|搭載|機能|な[しい]|あり|不要|し[たて]|する)/;
// 掃除機充電式, エアコン勉強部屋: what follows describes the word.
const DESCRIBED = /^[ァ-ー一-鿿]{1,5}(?:[式型製用室]|付き?|部屋)(?![ァ-ー一-鿿])/;
// The start of one more noun: 冷蔵庫マグネット, 冷蔵庫の中身.
const JAPANESE_NOUN_FOLLOWS = /^の?(?=[ァ-ヺ一-鿿])/;
// The same in another script: 照明のかさ, PCのCPU; but not テレビのみ or 冷蔵庫のNR-F500T.
const POSSESSION_FOLLOWS = /^の(?!み)(?=[ぁ-ゖ]|[a-z]+(?![\w-]))/i;
// "TV antenna", but not "TV in the den".
const ENGLISH_NOUN_FOLLOWS =
  /^ (?!(?:with|for|from|and|was|bought|purchased|installed|replaced?|about|needs?)\b)(?=[a-z]{3,}(?![\w-]))/i;
const ONLY_LATIN = /^[\s -~]+$/;
// 冷蔵庫(製氷機), "fridge with ice maker"
const PHRASE_BREAK = /[\t\n,、。:;()[\]【】/|→+&・]|\.\.| - | (?:with|for|and|or|in|w\/) /i;
// 冷蔵庫 右開き 製氷機: words set apart from the name describe it.
const SET_APART = / .*[^ -~]|[^ -~].* /;
const SUBJECT_MARK = /[がはを]/;

/** The word that says what a thing is: the last noun of the first phrase that has one. */
export function headNoun(text: string, words: readonly Word[], catalog: Catalog): Word | null {
  const [first, ...others] = words.filter((word, index) => isNoun(word, words[index + 1], text));
  if (!first) return null;
  return others.reduce((head, next) => (takesOver(head, next, text, catalog) ? next : head), first);
}

function isNoun({ start, end, term }: Word, next: Word | undefined, text: string): boolean {
  if (term.kindId === null && term.role !== 'not-item') return false;
  const isCounter = end - start === 1 && /\d/.test(text.charAt(start - 1)); // 2台
  const after = text.slice(end);
  if (isCounter || DESCRIBES.test(after)) return false;
  if (term.role === 'line' || (term.kindId !== null && DESCRIBED.test(after))) return true;

  const isEnglish = ONLY_LATIN.test(text.slice(Math.max(0, start - 1), end)); // not ノートPC
  const gap =
    JAPANESE_NOUN_FOLLOWS.exec(after) ??
    POSSESSION_FOLLOWS.exec(after) ??
    (isEnglish && ENGLISH_NOUN_FOLLOWS.exec(after));
  if (!gap) return true;
  // An unknown noun would be the last one, and パソコン関連 is a heading.
  return next?.start === end + gap[0].length && next.term.role !== 'title';
}

function takesOver(head: Word, next: Word, text: string, catalog: Catalog): boolean {
  const gap = text.slice(head.end, next.start);
  const { kindId, role } = next.term;

  // トイレ:換気扇
  if (head.term.role === 'place' && kindId !== null) return !gap.includes('\n');
  if (PHRASE_BREAK.test(gap)) return false;
  if (head.term.role === 'not-item') return true;
  // 冷蔵庫 製氷機が故障
  const isRemark = gap.includes(' ') && SUBJECT_MARK.test(text.charAt(next.end));
  if (isRemark || SET_APART.test(gap)) return false;
  // ブルーレイ REGZA is no TV, but ヘルシオ ホットクック is no oven.
  if (role === 'line') return head.term.role === 'line';
  // AQUOS ブルーレイ is a recorder, but "iMac 5K display" is a computer.
  if (head.term.makerId !== null && kindId !== null) {
    return !isOtherKind(kindId) && catalog.kind(kindId).makerIds.includes(head.term.makerId);
  }
  return true;
}

export const isOtherKind = (kindId: string) => kindId.startsWith('other-');
