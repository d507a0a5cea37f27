import { plainLabelJa } from '../../catalog/names';
import type { Kind } from '../../catalog/types';
import { tidyLines } from './plateText';

const MAX_KINDS = 4;

/** The kinds that a label names, the most specific first: 業務用冷蔵庫 before 冷蔵庫. */
export function findKinds(lines: readonly string[], kinds: readonly Kind[]): Kind[] {
  const text = tidyLines(lines).join('\n');
  const longestMatch = (kind: Kind) =>
    Math.max(
      0,
      ...plateWordsFor(kind)
        .filter((word) => text.includes(word))
        .map((word) => word.length),
    );

  return kinds
    .map((kind) => ({ kind, length: longestMatch(kind) }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_KINDS)
    .map(({ kind }) => kind);
}

// Latin and very short words (PC, IH, 机) turn up inside model numbers and other words.
function plateWordsFor(kind: Kind): string[] {
  const labelWords = plainLabelJa(kind).split('・');
  return [...labelWords, ...kind.searchWords].filter(
    (word) => word.length >= 3 && /[^ -~]/.test(word),
  );
}
