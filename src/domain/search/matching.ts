import { DASHES } from '../item/typedText';

const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Removes what a search ignores: width, case, dashes, and hiragana against katakana. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(DASHES, '')
    .replace(HIRAGANA, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    );
}

export interface Searchable<Value> {
  value: Value;
  foldedText: string;
}

/** The values whose text holds every word of the query. */
export function search<Value>(entries: readonly Searchable<Value>[], query: string): Value[] {
  let found = entries;
  for (const word of foldForSearch(query).trim().split(/\s+/)) {
    found = found.filter((entry) => entry.foldedText.includes(word));
  }
  return found.map((entry) => entry.value);
}

export function indexByNames<Value>(
  values: readonly Value[],
  namesOf: (value: Value) => string[],
): Searchable<Value>[] {
  return values.map((value) => ({ value, foldedText: foldForSearch(namesOf(value).join(' ')) }));
}
