import type { Word } from './findWords';
import { isOtherKind } from './headNoun';
import type { NameReading } from './recogniseName';
import { blankOut, overlap, spanOf, textOf, type Span } from './spans';

interface NameParts {
  name: string | null;
  model: string | null;
  place: string | null;
  makerFree: string | null;
  /** All that these, the kind and the maker account for. */
  spans: Span[];
}

// Capitals and digits, with some of each: NR-F500T, 42Z8, AN22YES-W.
const MODEL = /\b(?=[A-Z\d-]{5})(?=[A-Z-]*\d)(?=[\d-]*[A-Z])[A-Z\d]+(?:-[A-Z\d]+)*\b/;
// 256GB, 1200W
const SIZE = /^[\d-]+(?:[KMGT]?[BWL]|KG|[CM]M|V|HZ|BTU|INCH)$/;
// A run without spaces or punctuation, or several Latin words: 電気ケトル, MacBook Air M1.
const PHRASE = /(?:[^\s,、。:;()[\]【】「」<>/|→⇒・=~〜*.-]|\b[ ./-]\b)+/g;
// The (小) of テレビ(小).
const SHORT_BRACKET = /^ ?\([^()\t]{1,8}\)/;
// The 製の of 日立製の; but not the 製 of ホシザキ製氷機.
const MAKER_SUFFIX = /^(?:社?製(?![氷造品]))?の?/;
const LABELLED_MAKER = /(?:メーカー|maker|brand) ?: ?([^\s,、()/]+)/i;
const BETWEEN_PLACES = /^[ の]?$/;
// The の of のテレビ, the は of テレビは, and the "in" that a date has left behind.
const PARTICLES = /^[のはにでを](?![ぁ-ゖ])|(?<![ぁ-ゖ])[のはをがも]$| (?:in|on|from)$/g;

/** Takes a name apart. In `text`, dates and prices are already blanked out. */
export function nameParts(text: string, { words, head, brand }: NameReading): NameParts {
  const maker = brand?.term.role === 'maker' ? brand : labelledMaker(text, brand);
  const model = findModel(text, words);
  const place = findPlace(text, words, head);
  const parts = [
    maker && extended(maker, MAKER_SUFFIX, text),
    model,
    place && extended(place, /^用?の?/, text),
  ].filter((span) => span !== null);

  const rest = blankOut(text, parts);
  const nameSpan = findName(rest, head);
  const name = nameSpan && textOf(rest, nameSpan).replace(PARTICLES, '').replace(/\s+/g, ' ');
  const repeatsKind = head !== null && onlyNamesKind(head) && name === textOf(text, head);
  return {
    name: repeatsKind ? null : name || null,
    model: model && textOf(text, model),
    place: place && textOf(text, place),
    makerFree: maker && !brand?.term.makerId ? textOf(text, maker) : null,
    spans: nameSpan ? [...parts, nameSpan] : parts,
  };
}

/** "Other appliance" says nothing, so ケトル is worth keeping where レンジ is not. */
const onlyNamesKind = ({ term }: Word) =>
  (term.role === 'kind' || term.role === 'place') && !isOtherKind(term.kindId ?? '');

/** Only its label gives away a maker that nothing lists: メーカー:山田電工. */
function labelledMaker(text: string, brand: Word | null): Span | null {
  const match = brand === null ? LABELLED_MAKER.exec(text) : null;
  if (!match?.[1] || match[1] === '不明') return null;
  const { end } = spanOf(match);
  return { start: end - match[1].length, end };
}

function findModel(text: string, words: Word[]): Span | null {
  const match = MODEL.exec(text);
  if (!match) return null;
  const span = spanOf(match);
  const isProductLine = words.some((word) => word.term.role === 'line' && overlap(word, span));
  return isProductLine || SIZE.test(match[0]) ? findModel(blankOut(text, [span]), words) : span;
}

/** The first place, with those that go on from it: 実家の2階 寝室. */
function findPlace(text: string, words: Word[], head: Word | null): Span | null {
  // ダイニングテーブル and キッチン家電 are one word each.
  const startsName = ({ end }: Word) =>
    (end === head?.start && !onlyNamesKind(head)) ||
    words.some((next) => next.start === end && next.term.role === 'title');
  const [first, ...others] = words.filter(
    (word) => word.term.role === 'place' && word !== head && !startsName(word),
  );
  if (!first) return null;
  return others.reduce<Span>(
    (span, { start, end }) =>
      BETWEEN_PLACES.test(text.slice(span.end, start)) ? { start: span.start, end } : span,
    first,
  );
}

/** The phrase around the head noun, or else the first one. */
function findName(text: string, head: Word | null): Span | null {
  const phrases = Array.from(text.matchAll(PHRASE), spanOf);
  const around = head
    ? [...phrases.filter((span) => overlap(span, head)), head]
    : phrases.slice(0, 1);
  if (around.length === 0) return null;
  // ケース alone would not say what it is a case for.
  if (head?.term.role === 'not-item') around.push(...phrases.slice(0, 1));
  const start = Math.min(...around.map((span) => span.start));
  const end = Math.max(...around.map((span) => span.end));
  return extended({ start, end }, SHORT_BRACKET, text);
}

function extended({ start, end }: Span, suffix: RegExp, text: string): Span {
  return { start, end: end + (suffix.exec(text.slice(end))?.[0].length ?? 0) };
}
