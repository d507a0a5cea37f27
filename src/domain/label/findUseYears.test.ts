import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const yearsOfUseOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).useYears;

test.each([
  ['beside the keyword', ['【設計上の標準使用期間】７年']],
  ['in the shorter wording', ['設計標準使用期間：7年間']],
  ['in a sentence', ['設計上の標準使用期間は、7年です。']],
  ['on the next line', ['【設計上の', '標準使用期間】', '7 年']],
  ['below a header row', ['保証期間 設計標準使用期間', '1年 7年']],
  ['after a column of keywords', ['製造年', '設計標準使用期間', '保証期間', '19年', '7年', '1年']],
  ['before a warranty on the same line', ['設計標準使用期間 7年 保証期間 1年']],
])('use years are read %s', (_, lines) => {
  expect(yearsOfUseOn(lines)).toBe(7);
});

test.each([
  ['a warranty', ['設計上の標準使用期間', '保証期間 1年']],
  ['a warranty in a cell', ['設計上の標準使用期間', '保証期間', '1年']],
  ['an inspection period', ['設計標準使用期間', '点検期間 9年〜11年']],
  ['a parts period', ['補修用性能部品の保有期間 8年']],
  ['a year of manufacture', ['設計上の標準使用期間 19年製']],
  ['a period below the warning', ['設計上の標準使用期間を超えて使用しない', '5年']],
  ['a period that an item cannot hold', ['設計上の標準使用期間 70年']],
  ['one of two that disagree', ['設計標準使用期間 7年', '設計標準使用期間 10年']],
])('%s is not taken for the use years', (_, lines) => {
  expect(yearsOfUseOn(lines)).toBeNull();
});
