import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { foldDashes } from '../item/typedText';

// No plate has a longer row. The cap bounds every pattern's work on a line, so time is linear.
const MAX_ROW_LENGTH = 300;

const TABLE_RULES_AND_BRACKETS = /[|_[\]{}【】「」〔〕]/g;
// Keywords are often spaced out (形 名). Only between two katakana words does a space matter.
const SPACE_WITHIN_JAPANESE =
  /(?<=[ぁ-ヿ一-鿿]) (?=[ぁ-ゖ一-鿿])|(?<![ァ-ー]{2})(?<=[ぁ-ヿ一-鿿]) (?=[ァ-ー])/g;
const ONE_READ_FOR_A_HYPHEN = /(?<=[A-Z\d])一(?=[A-Z\d])/g;

const PLATE_WORDING = anyOfIgnoringCase(
  /\d ?Hz|(?<![\w-])\d+ ?k?W\b/,
  /[AD]C ?[\d.]+ ?V|\dV\W+[\d.]+ ?m?A\b/,
  /定格|消費電力|ガス消費量|ガス種/,
  /製造番号|製造No|製番|製造年|年製|年式|標準使用期間/,
  /serial|\bS\/N\b|made in|assembled in/,
  /[型形][番式名]|品番|\bmodel\b/,
);

const OTHER_PAPERWORK = anyOfIgnoringCase(
  /賞味期限|消費期限|原材料|栄養成分|保存方法|製造所固有/, // food
  /領収|レシート|小計|税込|税抜|お釣/, // receipts and price tags
  /お届け|送り状|伝票/, // parcels
  /\bISBN/,
);

/** Evens out what differs between plates and between readings of one plate. */
export function tidyLines(lines: readonly string[]): string[] {
  return lines
    .flatMap((line) => line.split('\n'))
    .map(tidyLine)
    .filter((line) => line !== '');
}

function tidyLine(line: string): string {
  const row = line.replace(/\s+/g, ' ').slice(0, MAX_ROW_LENGTH).normalize('NFKC');
  return foldDashes(row)
    .replace(ONE_READ_FOR_A_HYPHEN, '-')
    .replace(/-+/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(TABLE_RULES_AND_BRACKETS, ' ')
    .replace(/ +/g, ' ')
    .replace(SPACE_WITHIN_JAPANESE, '')
    .trim();
}

/** A value with no keyword beside it is believed only on something that reads like a plate. */
export function looksLikePlate(lines: readonly string[]): boolean {
  return lines.some((line) => PLATE_WORDING.test(line) && !isSentence(line));
}

/** A warning or a request may use a plate's keywords, but gives them no values. */
export function isSentence(line: string): boolean {
  return /[をは]|ください/.test(line);
}

/** Food labels, receipts and parcels carry companies, codes and dates too. */
export function isOtherPaperwork(lines: readonly string[]): boolean {
  return lines.some((line) => OTHER_PAPERWORK.test(line));
}
