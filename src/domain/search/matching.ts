import { DASHES } from '../item/typedText';

const KANA = /[ぁ-ゖァ-ヶ]/g;
const HIRAGANA_TO_KATAKANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

/** Removes the width, case and dashes that a search ignores. */
export function foldForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(DASHES, '');
}

// Letting the query match both kinds of kana is far cheaper than converting every item's text.
function patternFor(word: string): RegExp {
  return new RegExp(word.replace(PATTERN_SYNTAX, '\\$&').replace(KANA, eitherKana));
}

function eitherKana(letter: string): string {
  const shift = letter < 'ァ' ? HIRAGANA_TO_KATAKANA : -HIRAGANA_TO_KATAKANA;
  return `[${letter}${String.fromCharCode(letter.charCodeAt(0) + shift)}]`;
}

export interface Searchable<Value> {
  value: Value;
  foldedText: string;
}

/** The values whose text holds every word of the query. */
export function search<Value>(entries: readonly Searchable<Value>[], query: string): Value[] {
  let found = entries;
  for (const word of foldForSearch(query).trim().split(/\s+/)) {
    const pattern = patternFor(word);
    found = found.filter((entry) => pattern.test(entry.foldedText));
  }
  return found.map((entry) => entry.value);
}

export function indexByNames<Value>(
  values: readonly Value[],
  namesOf: (value: Value) => string[],
): Searchable<Value>[] {
  return values.map((value) => ({ value, foldedText: foldForSearch(namesOf(value).join(' ')) }));
}
