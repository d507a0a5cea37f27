import type { Catalog } from '../../catalog/createCatalog';
import { fold, lexiconOf, type Term } from './lexicon';
import type { Span } from './spans';

export interface Word extends Span {
  term: Term;
}

const LETTER = /[a-z]/;
const LETTER_OR_DIGIT = /[a-z\d]/;
const KATAKANA_OR_KANJI = /[ァ-ヺ一-鿿]/;
const PLURAL_ENDING = /^s(?![a-z])/;
// The seam in iPhoneSE and MacBookPro.
const CAMEL_CASE_SEAM = /^[a-z][A-Z]$/;
// What makes two or three letters part of a code: the PC of PC-98, NP-PC10, W40PC and PC1200.
const CODE_BEFORE = /[a-z\d]-$|[a-z]\d+$/;
const CODE_AFTER = /^(?:-[a-z]*\d|\d{3})/;
// Two kana of one script, unless the second is a particle: the アイ of アイス.
const SAME_KANA_SEAM = /^(?:[ァ-ヺー]{2}|[ぁ-ゖ](?![のはがとをも])[ぁ-ゖ])$/;

/** The known words of a text, from left to right, taking the longest at each place. */
export function findWords(text: string, catalog: Catalog): Word[] {
  const { terms } = lexiconOf(catalog);
  const folded = fold(text);
  const words: Word[] = [];

  function wordAt(start: number, candidates: readonly Term[]): Word | undefined {
    for (const term of candidates) {
      if (!folded.startsWith(term.folded, start)) continue;
      let end = start + term.folded.length;
      if (PLURAL_ENDING.test(folded.slice(end, end + 2))) end += 1;
      const word = { start, end, term };
      if (!isInsideLatinWord(word, text, folded) && !cutsIntoAKind(word)) return word;
    }
    return undefined;
  }

  /** ベッドマット is a word, but would take the start of the マットレス in ベッドマットレス. */
  function cutsIntoAKind({ start, end, term }: Word): boolean {
    if (term.role === 'line' || !KATAKANA_OR_KANJI.test(text.charAt(end))) return false;
    for (let inside = start + 1; inside < end; inside++) {
      const longest = terms
        .get(folded.charAt(inside))
        ?.find((other) => folded.startsWith(other.folded, inside));
      if (longest?.kindId && inside + longest.folded.length > end) return true;
    }
    return false;
  }

  let position = 0;
  while (position < folded.length) {
    const candidates = terms.get(folded.charAt(position));
    const word = candidates && wordAt(position, candidates);
    if (word) words.push(word);
    position = word ? word.end : position + 1;
  }
  return words.filter(
    (word, index) => !isInsideKanaWord(word, text, words[index - 1], words[index + 1]),
  );
}

/** The "car" of "carpet". */
function isInsideLatinWord({ start, end }: Span, text: string, folded: string): boolean {
  const startsLatin = LETTER_OR_DIGIT.test(folded.charAt(start));
  if (startsLatin && LETTER.test(folded.charAt(start - 1))) return true;

  const isShort = end - start <= 3;
  if (LETTER.test(folded.charAt(end - 1)) && LETTER.test(folded.charAt(end))) {
    return isShort || !CAMEL_CASE_SEAM.test(seamAt(text, end));
  }
  if (!startsLatin || !isShort) return false;
  return CODE_BEFORE.test(folded.slice(0, start)) || CODE_AFTER.test(folded.slice(end));
}

/** The イス of アイス, and the コンポ of コンポスト. Kana have no spaces, so a known word is an edge. */
function isInsideKanaWord({ start, end }: Span, text: string, previous?: Span, next?: Span) {
  const length = end - start;
  return (
    (length <= 2 && previous?.end !== start && SAME_KANA_SEAM.test(seamAt(text, start))) ||
    (length <= 3 && next?.start !== end && SAME_KANA_SEAM.test(seamAt(text, end)))
  );
}

const seamAt = (text: string, position: number) =>
  text.charAt(position - 1) + text.charAt(position);
