/** A stretch of a line. `end` is the first position after it. */
export interface Span {
  start: number;
  end: number;
}

// NFKC would make エアコン②2015年 into エアコン22015年.
const ALL_BUT_CIRCLED_NUMBERS = /[^①-⑳]+/g;
// 冷 蔵 庫, spread out to fill its column.
const SPREAD_OUT_WORD = /(?<!\S)(?:[ァ-ー一-鿿] ){2,}[ァ-ー一-鿿](?![ぁ-ー一-鿿])/g;

/** One width for digits, letters and kana. Every pattern in this folder expects it. */
export const normalise = (text: string) =>
  text
    .replace(ALL_BUT_CIRCLED_NUMBERS, (run) => run.normalize('NFKC'))
    .replace(SPREAD_OUT_WORD, (word) => word.replaceAll(' ', ''));

export const textOf = (text: string, { start, end }: Span) => text.slice(start, end);

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const byStart = (a: Span, b: Span) => a.start - b.start;

export const spanOf = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

/** Puts tabs where the spans were, so that everything else keeps its position. */
export function blankOut(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + '\t'.repeat(end - start) + rest.slice(end),
    text,
  );
}

export const blankOutMatches = (text: string, pattern: RegExp) =>
  text.replace(pattern, (match) => '\t'.repeat(match.length));
