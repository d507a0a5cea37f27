import { namesOfMaker } from '../../catalog/names';
import type { Maker } from '../../catalog/types';
import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { onlyOne } from './patterns';
import { looksLikePlate } from './plateText';

interface Name {
  makerId: string;
  text: string;
}

const COMPANY = anyOfIgnoringCase(
  /株式会|式会社|合同会社|\(株\)/,
  /\b(?:Ltd|Inc|Corp|Corporation|Company|LLC|GmbH)\b/,
);
const MADE_BY = anyOfIgnoringCase(
  /製造元|製造者|製造事業者|メーカー/,
  /(?:designed|made|manufactured) by/,
);
const ABOUT_ANOTHER_COMPANY = anyOfIgnoringCase(
  /商標|ライセンス/,
  /trademark|licen[sc]e|compatible|works with|made for|windows/,
);

const WORKS_WITH = /(?:^| )\S+ ?(?:対応|互換)/g;

// What follows a name when it is an ordinary word: 日立市, ブラウン管, コロナ放電, 日産 25kg.
const ORDINARY_WORD_ENDING = /^(?:[市町管能]|放電|製氷| ?\d+ ?KG)/;
const COLOUR_KEYWORD = /(?:色|カラー)[ :]*$/;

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

export function findMaker(lines: readonly string[], makers: readonly Maker[]): string | null {
  const names = longestFirst(makers);
  const ownLines = lines
    .filter((line) => !ABOUT_ANOTHER_COMPANY.test(line))
    .map((line) => line.replace(WORKS_WITH, ' '));

  const companies = ownLines
    .filter((line) => COMPANY.test(line) || MADE_BY.test(line))
    .flatMap((line) => makersOn(line, names));
  const logos = ownLines.flatMap((line) => logoOn(line, names));
  const mentions = looksLikePlate(lines) ? ownLines.flatMap((line) => makersOn(line, names)) : [];

  // A plate that names both a seller and a manufacturer belongs to the one whose logo it bears.
  const companiesWithLogo = [...new Set(companies)].filter((makerId) => logos.includes(makerId));
  const bestEvidence = [companiesWithLogo, companies, logos, mentions].find(
    (ids) => ids.length > 0,
  );
  return onlyOne(bestEvidence ?? []);
}

function comparable(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/./g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

// Names nest (三菱 and 三菱重工), so the longer one has to claim its text first.
function longestFirst(makers: readonly Maker[]): Name[] {
  return makers
    .flatMap((maker) =>
      namesOfMaker(maker).map((name) => ({ makerId: maker.id, text: comparable(name) })),
    )
    .sort((a, b) => b.text.length - a.text.length);
}

function logoOn(line: string, names: readonly Name[]): string[] {
  const text = comparable(line).replace(/ ?®$/, '');
  return names.filter((name) => name.text === text).map((name) => name.makerId);
}

function makersOn(line: string, names: readonly Name[]): string[] {
  const makerIds: string[] = [];
  let unclaimed = comparable(line);
  for (const { makerId, text } of names) {
    const start = unclaimed.indexOf(text);
    if (start < 0) continue;

    const before = unclaimed.slice(0, start);
    const after = unclaimed.slice(start + text.length);
    if (isPartOfAnotherWord(before, text, after)) continue;
    makerIds.push(makerId);
    unclaimed = `${before} ${after}`;
  }
  return makerIds;
}

function isPartOfAnotherWord(before: string, name: string, after: string): boolean {
  // National in International; HP or LG in a model number.
  if (/^[A-Z]/.test(name)) return /[A-Z\d]-?$/.test(before) || /^-?[A-Z\d]/.test(after);
  // デル in モデル, アンカー in アンカーボルト. A company's own name may run on: ハイアールジャパン.
  const runsOn = /[ァ-ヺー]$/.test(name) && /^[ァ-ヺー]/.test(after) && !COMPANY.test(after);
  if (runsOn || (/^[ァ-ヺ]/.test(name) && /[ァ-ヺー]$/.test(before))) return true;
  return ORDINARY_WORD_ENDING.test(after) || COLOUR_KEYWORD.test(before);
}
