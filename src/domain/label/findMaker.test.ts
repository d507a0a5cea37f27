import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const makerOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).makerId;

test.each([
  ['a logo names the maker', ['ＳＨＡＲＰ'], 'sharp'],
  ['a company’s name does', ['発売元：株式会社 山善'], 'yamazen'],
  ['an older name does', ['松下電器産業株式会社'], 'panasonic'],
  ['a mention does, on a plate', ['東芝冷凍冷蔵庫', 'AC100V'], 'toshiba'],
  ['a mention elsewhere does not', ['東芝冷凍冷蔵庫フェア'], null],
  ['the longer of two nested names wins', ['株式会社富士通ゼネラル'], 'fujitsu-general'],
  ['the company outranks a shared logo', ['MITSUBISHI', '三菱重工業株式会社'], 'mitsubishi-heavy'],
  [
    'of two companies, the one with the logo wins',
    ['Rinnai', '東京ガス株式会社', 'リンナイ株式会社'],
    'rinnai',
  ],
  ['two companies and no logo give none', ['東京ガス株式会社', 'リンナイ株式会社'], null],
  ['a kanji read as katakana still matches', ['三菱重エ業株式会社'], 'mitsubishi-heavy'],
  ['a company’s name may run on in katakana', ['ハイアールジャパンセールス株式会社'], 'haier'],
  [
    'a name inside a katakana word is none',
    ['モデル名 AB-123', 'インターナショナル株式会社'],
    null,
  ],
  ['a name inside an English word is none', ['Example International Inc.'], null],
  ['a name inside a model number is none', ['型番 HP-200-LG'], null],
  [
    'a brand that the product works with is no maker',
    ['AC100V', 'SHARP Google対応テレビ'],
    'sharp',
  ],
  ['a city is no maker', ['AC100V', '茨城県日立市'], null],
  ['a colour is no maker', ['AC100V', '色：ブラウン'], null],
  [
    'the owner of a trademark is no maker',
    ['AC100V', 'Android is a trademark of Google LLC'],
    null,
  ],
  ['a garbled name is not the shorter one inside it', ['株式会社富士通ゼマネラル'], null],
])('%s', (_, lines, makerId) => {
  expect(makerOn(lines)).toBe(makerId);
});
