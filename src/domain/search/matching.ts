import { DASHES } from '../item/typedText';
import { toKatakana } from '../kana';

const APOSTROPHES = /[‘’ʼ`´′]/g;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Removes what a search ignores: width, case, accents, dashes, and which kana or apostrophe. */
export function fold(text: string): string {
  const unaccented = text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC');
  return toKatakana(unaccented.toLowerCase().replace(DASHES, ''));
}

export interface Searchable<Value> {
  value: Value;
  /** Any part of this finds the value. */
  foldedText: string;
  /** These find it only when typed whole. */
  foldedWords?: readonly string[];
}

/** The values that every word of the query finds. */
export function search<Value>(entries: readonly Searchable<Value>[], query: string): Value[] {
  let found = entries;
  for (const word of fold(query).trim().split(/\s+/)) {
    found = found.filter(
      (entry) => entry.foldedText.includes(word) || entry.foldedWords?.includes(word),
    );
  }
  return found.map((entry) => entry.value);
}

export function indexByNames<Value>(
  values: readonly Value[],
  namesOf: (value: Value) => string[],
): Searchable<Value>[] {
  return values.map((value) => ({ value, foldedText: fold(namesOf(value).join(' ')) }));
}
