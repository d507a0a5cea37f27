import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { foldDashes } from '../item/typedText';
import { closeUpCodes } from './codes';
import { isSentence, unfoldHeaderRows } from './tables';

export interface Label {
  lines: readonly string[];
  /** A value with no keyword beside it is believed only on a plate. */
  isPlate: boolean;
}

// No plate has a longer row. The cap bounds every pattern's work on a line, so time is linear.
const MAX_ROW_LENGTH = 300;

const BULLET = anyOfIgnoringCase(
  /[●○〇◎■□◆◇▶▷►▲△▼▽★☆•※]/,
  /[①-⑳]/,
  /(?<=\s)[・･](?!\s)/, // 100V ・AB-123, but not 12A・13A
);
const RING = /^[○〇O]/; // ○扇風機, OAB-123
const LETTER_BEFORE_VOLTAGE = /^[A-Z]AC[12][0O]{2}V/; // WAC100V, which was ▼AC100V
const LEADING_PUNCTUATION = /^[ ・·*+>:-]+/; // ・型番, - AB-123
const LIST_NUMBER = /^\d\.(?=[A-Z])/; // 2.AB-123
const TABLE_RULES_AND_BRACKETS = /[|_[\]{}【】「」〔〕─-╋]/g; // | 型番 |, 【製造年】
// BW-X100」 or BW-X100] was BW-X100J. It stays as a stray round bracket, for looksMisread to see.
const J_READ_AS_A_BRACKET = /^([^「【[|]*[A-Z\d])[」\]]/;
const DOTTED_LEADER = /-{3,}/g; // No……AB-123, read as No----AB-123
const ONE_READ_FOR_A_HYPHEN = /(?<=[A-Z\d])一(?=[A-Z\d])/g; // NR一F507T

const SPACES_WITHIN_A_CELL = [
  /(?<=(?:^| )[一-鿿]) (?=[一-鿿](?: |$))/g, // 製 造 年
  /(?<=昭和|平成|令和) (?=[\d元])/g, // 平成 25年
  /(?<=(?<![\w-])[SHR]?\d{1,4}) (?=年)/g, // 2019 年, but not AB-123 年式 2019
  /(?<=\d) (?=月)/g, // 4 月
  /(?<=\d年) (?=\d\d?月)/g, // 2019年 4月
];
// A space matters only after a date, and between two katakana words.
const SPACES_WITHIN_JAPANESE = [
  /(?<!\d[年月])(?<=[ぁ-ヿ一-鿿]) (?=[ぁ-ゖ一-鿿])/g, // 製造 番号
  /(?<!\d[年月]|[ァ-ー]{2})(?<=[ぁ-ヿ一-鿿]) (?=[ァ-ー])/g, // シ ャ ープ
];

const PLATE_WORDING = anyOfIgnoringCase(
  /(?<![\dK])\d+ ?Hz/, // 50/60Hz, but not a cable's 8K60Hz
  /(?<![\w-])\d+ ?k?W\b/, // 650W, but not GQ-1037W
  /[AD]C ?[\d.]+ ?V/, // AC100V
  /\dV\W*[\d.]+ ?(?:m?A|W)\b/, // 20V 3.25A, 100V-650W
  /定格|消費電力|ガス消費量|ガス種/, // keywords of ratings
  /製造番号|製造No|製番|serial|\bS\/N\b/, // of serial numbers
  /製[造作]年|年製|年式|標準使用期間/, // of years
  /[型形][番式名]|品番|機種名|\bmodel\b/, // of models
  /made in|assembled in/,
);

const OTHER_PAPERWORK = anyOfIgnoringCase(
  /賞味期限|消費期限|原材料|栄養成分|保存方法|製造所固有/, // food
  /領収|レシート|小計|税込|税抜|お釣/, // receipts and price tags
  /お届け|送り状|伝票/, // parcels
  /\bISBN/, // books
);

/** Evens out what differs between plates and between readings of one plate. */
export function tidyLines(lines: readonly string[]): string[] {
  const rows = restoreBullets(lines.flatMap((line) => line.split('\n')))
    .map((line) => line.replace(/\s+/g, ' ').slice(0, MAX_ROW_LENGTH))
    .flatMap((line) => line.split(BULLET))
    .map(foldCharacters)
    .map(closeUpCodes)
    .map((row) => without(SPACES_WITHIN_A_CELL, row))
    .filter((row) => row !== '');
  return unfoldHeaderRows(rows).map((row) => without(SPACES_WITHIN_JAPANESE, row));
}

/** In a list of ○s, OAB-123 was ○AB-123. */
function restoreBullets(lines: string[]): string[] {
  const letter = letterReadForBullet(lines);
  return lines.map((line) => (line.charAt(0) === letter ? `○${line.slice(1)}` : line));
}

function letterReadForBullet(lines: readonly string[]): string | undefined {
  const ringed = lines.filter((line) => RING.test(line));
  const isRingList = ringed.length >= 3 && ringed.some((line) => !line.startsWith('O'));
  return isRingList ? 'O' : lines.find((line) => LETTER_BEFORE_VOLTAGE.test(line))?.charAt(0);
}

function foldCharacters(row: string): string {
  return foldDashes(row.normalize('NFKC'))
    .replace(ONE_READ_FOR_A_HYPHEN, '-')
    .replace(DOTTED_LEADER, ' ')
    .replace(/-+/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(J_READ_AS_A_BRACKET, '$1)')
    .replace(TABLE_RULES_AND_BRACKETS, ' ')
    .replace(LEADING_PUNCTUATION, '')
    .replace(LIST_NUMBER, '')
    .replace(/ +/g, ' ')
    .trim();
}

function without(patterns: readonly RegExp[], row: string): string {
  return patterns.reduce((text, pattern) => text.replace(pattern, ''), row);
}

/** Whether the lines have a plate's ratings or keywords. */
export function looksLikePlate(lines: readonly string[]): boolean {
  return lines.some((line) => PLATE_WORDING.test(line) && !isSentence(line));
}

/** Food labels, receipts and parcels carry companies, codes and dates too. */
export function isOtherPaperwork(lines: readonly string[]): boolean {
  return lines.some((line) => OTHER_PAPERWORK.test(line));
}
