import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { COMPANY, logosOn, type MakerName, makersOn } from './makerNames';
import { onlyOne } from './patterns';
import type { Label } from './plateText';

type Rule = (lines: readonly string[], names: readonly MakerName[]) => string[];

const MADE_BY = anyOfIgnoringCase(
  /製造元|製造者|製造事業者|メーカー/,
  /(?:designed|made|manufactured) by/,
);
const ABOUT_ANOTHER_COMPANY = anyOfIgnoringCase(
  /商標|ライセンス|trademark|licen[sc]e/, // Android is a trademark of Google LLC
  /compatible|works with|made for|windows/, // Works with Apple Home
);
const WORKS_WITH = /(?:^| )\S+ ?(?:対応|互換)/g; // Google対応

/** The rules, the surest first. The first that finds anything decides, even if it finds two. */
export function findMaker({ lines, isPlate }: Label, names: readonly MakerName[]): string | null {
  const rules = [companiesWithLogo, companies, logos, ...(isPlate ? [mentions] : [])];
  const ownLines = withoutOtherCompanies(lines);
  const candidates = rules.map((rule) => rule(ownLines, names));
  return onlyOne(candidates.find((makerIds) => makerIds.length > 0) ?? []);
}

function withoutOtherCompanies(lines: readonly string[]): string[] {
  return lines
    .filter((line) => !ABOUT_ANOTHER_COMPANY.test(line))
    .map((line) => line.replace(WORKS_WITH, ' '));
}

/** A plate that names both a seller and a manufacturer belongs to the one whose logo it bears. */
const companiesWithLogo: Rule = (lines, names) => {
  const withLogo = new Set(logos(lines, names));
  return companies(lines, names).filter((makerId) => withLogo.has(makerId));
};

/** シャープ株式会社, 製造元 シャープ. */
const companies: Rule = (lines, names) => {
  const companyLines = lines.filter((line) => COMPANY.test(line) || MADE_BY.test(line));
  return mentions(companyLines, names);
};

/** SHARP, on a line of its own. */
const logos: Rule = (lines, names) => lines.flatMap((line) => logosOn(line, names));

/** シャープ冷凍冷蔵庫. */
const mentions: Rule = (lines, names) => lines.flatMap((line) => makersOn(line, names));
