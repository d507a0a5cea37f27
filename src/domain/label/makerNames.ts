import { namesOfMaker } from '../../catalog/names';
import type { Maker } from '../../catalog/types';
import { anyOfIgnoringCase } from '../anyOfIgnoringCase';

export interface MakerName {
  makerId: string;
  text: string;
}

export const COMPANY = anyOfIgnoringCase(
  /株式会|式会社/, // 株式会社, with either end misread
  /合同会社|\(株\)/,
  /\b(?:Ltd|Inc|Corp|Corporation|Company|LLC|GmbH)\b/,
);

const ORDINARY_WORD_ENDING = anyOfIgnoringCase(
  /^[市町]/, // 日立市
  /^(?:管|放電)/, // ブラウン管, コロナ放電
  /^(?:能|製氷| ?\d+ ?kg)/, // an ice maker's daily output: 日産能力, 日産 25kg
);
const COLOUR_KEYWORD = /(?:色|カラー)[ :]*$/; // 色:ブラウン

// Recognition confuses these, as in ダイニチエ業. 工, 二, ニ and エ all count as one letter.
const LOOK_ALIKES: Record<string, string> = {
  工: 'エ',
  力: 'カ',
  二: 'エ',
  ニ: 'エ',
  口: 'ロ',
  夕: 'タ',
  卜: 'ト',
  一: 'ー',
};

/** Names nest (三菱 and 三菱重工), so the longer one has to claim its text first. */
export function namesLongestFirst(makers: readonly Maker[]): MakerName[] {
  return makers
    .flatMap((maker) =>
      namesOfMaker(maker).map((name) => ({ makerId: maker.id, text: comparable(name) })),
    )
    .sort((a, b) => b.text.length - a.text.length);
}

/** The ids of the makers whose name is the whole line. */
export function logosOn(line: string, names: readonly MakerName[]): string[] {
  const text = comparable(line).replace(/ ?®$/, '');
  return names.filter((name) => name.text === text).map((name) => name.makerId);
}

/** The ids of the makers that the line names anywhere. */
export function makersOn(line: string, names: readonly MakerName[]): string[] {
  const makerIds: string[] = [];
  let unclaimed = comparable(line);
  for (const name of names) {
    const start = unclaimed.indexOf(name.text);
    if (start < 0) continue;

    const before = unclaimed.slice(0, start);
    const after = unclaimed.slice(start + name.text.length);
    if (isPartOfAnotherWord(before, name.text, after)) continue;
    if (startsAnotherMaker(name, after, names)) continue;
    makerIds.push(name.makerId);
    unclaimed = `${before} ${after}`;
  }
  return makerIds;
}

function comparable(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/./g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

/** 富士通ゼマネラル is a garbled 富士通ゼネラル, and not 富士通. */
function startsAnotherMaker(name: MakerName, after: string, names: readonly MakerName[]): boolean {
  const nextLetter = after.charAt(0).trim();
  const others = names.filter(({ makerId }) => makerId !== name.makerId);
  return nextLetter !== '' && others.some(({ text }) => text.startsWith(name.text + nextLetter));
}

function isPartOfAnotherWord(before: string, name: string, after: string): boolean {
  if (/^[A-Z]/.test(name)) return isInLatinWord(before, after);
  const isOrdinaryWord = ORDINARY_WORD_ENDING.test(after) || COLOUR_KEYWORD.test(before);
  return isOrdinaryWord || isInKatakanaWord(before, name, after);
}

/** National in International; HP or LG in a model number. */
const isInLatinWord = (before: string, after: string) =>
  /[A-Z\d]-?$/.test(before) || /^-?[A-Z\d]/.test(after);

/** デル in モデル, アンカー in アンカーボルト. A company's own name may run on: ハイアールジャパン. */
function isInKatakanaWord(before: string, name: string, after: string): boolean {
  const runsIn = /[ァ-ヺー]$/.test(before) && /^[ァ-ヺ]/.test(name);
  const runsOn = /[ァ-ヺー]$/.test(name) && /^[ァ-ヺー]/.test(after);
  return runsIn || (runsOn && !COMPANY.test(after));
}
