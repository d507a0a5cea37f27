import type { Catalog } from '../../catalog/createCatalog';
import { listWords } from '../../catalog/listWords';
import { namesOfKind, namesOfMaker, plainLabelJa } from '../../catalog/names';
import type { Kind } from '../../catalog/types';
import { groupBy } from '../groupBy';
import { toKatakana } from '../kana';
import { normalise } from './spans';

/** `listWords.ts` describes the roles. A `line` is a product line. */
export interface Term {
  folded: string;
  role: 'kind' | 'sort' | 'line' | 'maker' | 'not-item' | 'place' | 'title' | 'plain';
  kindId: string | null;
  makerId: string | null;
  isEveryday: boolean;
}

interface Lexicon {
  /** By first character, the longest first. */
  terms: ReadonlyMap<string, readonly Term[]>;
  /** Makers of nothing but commercial equipment. */
  commercialMakerIds: ReadonlySet<string>;
}

/** Evens out case, kana and 器/機, which people swap freely. Every character keeps its position. */
export function fold(text: string): string {
  return toKatakana(text)
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replaceAll('器', '機')
    .replaceAll('ヶ', 'ケ');
}

const lexicons = new WeakMap<Catalog, Lexicon>();

export function lexiconOf(catalog: Catalog): Lexicon {
  const lexicon = lexicons.get(catalog) ?? {
    terms: byFirstCharacter(termsOf(catalog)),
    commercialMakerIds: commercialMakerIdsOf(catalog),
  };
  lexicons.set(catalog, lexicon);
  return lexicon;
}

/** Where a word is defined twice, the later definition holds. */
function termsOf({ kinds, makers }: Catalog): Term[] {
  const terms = new Map<string, Term>();
  const everyday = new Set(listWords.everydayBrands.map(fold));

  function define(words: string[], role: Term['role'], ids: Partial<Term> = {}) {
    for (const folded of words.flatMap(spellingsOf)) {
      // トイレ is a room, and stays a kind.
      const kindId = role === 'place' ? (terms.get(folded)?.kindId ?? null) : null;
      const isEveryday = everyday.has(folded);
      terms.set(folded, { folded, role, kindId, makerId: null, isEveryday, ...ids });
    }
  }

  // Backwards, so that a word of several kinds means the first: the usual household one.
  for (const kind of [...kinds].reverse()) define(wordsOf(kind), 'kind', { kindId: kind.id });
  for (const { id } of kinds) {
    define(listWords.shortNames[id] ?? [], 'kind', { kindId: id });
    define(listWords.sorts[id] ?? [], 'sort', { kindId: id });
  }
  define(listWords.unlistedMakers, 'maker');
  for (const maker of makers) {
    const makerId = maker.id;
    const nicknames = listWords.makerNicknames[makerId] ?? [];
    define([...namesOfMaker(maker), ...maker.readings, ...nicknames], 'maker', { makerId });
    for (const { name, kindId } of maker.productLines) define([name], 'line', { makerId, kindId });
  }
  define(listWords.notItems, 'not-item');
  define(listWords.places, 'place');
  define(listWords.titles, 'title');
  define(listWords.plainWords, 'plain');
  return [...terms.values()];
}

function wordsOf(kind: Kind): string[] {
  const plainLabelEn = kind.labelEn.replace(/ \(.*\)/, '');
  return [...namesOfKind(kind), ...plainLabelJa(kind).split('・'), ...plainLabelEn.split(' or ')];
}

/** プリンター is also プリンタ, and Blu-ray also Bluray and Blu ray. */
function spellingsOf(word: string): string[] {
  const folded = fold(normalise(word));
  const parts = folded.split(/[ ・-]/);
  if (parts.length > 1) return [folded, parts.join(''), parts.join(' '), parts.join('-')];
  return folded.length > 3 && folded.endsWith('ー') ? [folded, folded.slice(0, -1)] : [folded];
}

function byFirstCharacter(terms: Term[]): Map<string, Term[]> {
  const longestFirst = terms.sort((a, b) => b.folded.length - a.folded.length);
  return groupBy(longestFirst, (term) => term.folded.charAt(0));
}

function commercialMakerIdsOf({ kinds }: Catalog): Set<string> {
  const household = new Set(
    kinds.filter((kind) => kind.group !== 'commercial').flatMap((kind) => kind.makerIds),
  );
  return new Set(kinds.flatMap((kind) => kind.makerIds).filter((id) => !household.has(id)));
}
