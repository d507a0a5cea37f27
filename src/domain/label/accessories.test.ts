import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const modelOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).model;

test.each([
  ['a battery’s code is passed over', ['専用バッテリー 型番 DY-2216T', '型番 AB-123'], 'AB-123'],
  [
    'an accessory’s heading claims the code below it',
    ['ACアダプター', '型番 AD-566', '型番 AB-123'],
    'AB-123',
  ],
  [
    'headings in a column get their codes in order',
    ['バッテリ', '本体型番', 'BT-5660', 'AB-123'],
    'AB-123',
  ],
  ['a word that describes the product is no accessory', ['紙パック式掃除機 型番 AB-123'], 'AB-123'],
  [
    'a heading reaches past its ratings',
    ['AB-123', 'ACアダプター', '入力 AC100V', '型番 AD-566'],
    'AB-123',
  ],
  [
    'with a heading left over, each code goes to the nearest',
    ['品番', '充電器', 'CH-100', '本体', 'AB-123', '2019年製'],
    'AB-123',
  ],
  [
    'an accessory’s keyword may stand on its own line',
    ['AB-123', 'ACアダプター', '型番', 'AD-566'],
    'AB-123',
  ],
  [
    'a table of parts gives the code under 本体',
    ['名称 充電台 本体', '型番 CH-100 AB-123'],
    'AB-123',
  ],
  ['a table of parts that lost a heading gives none', ['名称 充電台', '型番 CH-100 AB-123'], null],
  ['a recycling mark is no heading', ['Li-ion', '型番 AB-123'], 'AB-123'],
  ['a row with its value is no heading', ['電池 リチウムイオン電池', '型番 AB-123'], 'AB-123'],
  ['a list of contents is no heading', ['同梱品:リモコン', '型番 AB-123'], 'AB-123'],
  ['an accessory may be named in brackets', ['型番 CH-100(充電器)', '型番 AB-123'], 'AB-123'],
  ['an accessory may be named after its code', ['CH-100 専用充電器', 'SV12', 'DC18V'], 'SV12'],
  ['a remark in brackets names no accessory', ['型番 AB-123(バッテリー別売)'], 'AB-123'],
  [
    'a code that one is asked to use is passed over',
    ['AB-123', 'DC18V', '(品番 CH-100)をお使いください'],
    'AB-123',
  ],
  ['本体 ends what is said of an accessory', ['充電台 CH-100 / 本体 AB-123', 'DC18V'], 'AB-123'],
  [
    'the code under 本体 outranks one above it',
    ['MODEL CH-100', '掃除機本体', 'MODEL AB-123'],
    'AB-123',
  ],
  [
    'a cordless product’s headline outranks a keyword',
    ['充電式掃除機 SV07MH', 'SAN 型番 BT-5660'],
    'SV07MH',
  ],
  ['another product’s headline does not', ['電動機 M200A', '型番 AB-123'], 'AB-123'],
  [
    'a garbled name below an accessory is another one',
    ['SV12', 'バッテリー 型番 BT-5660', 'KER 型番 CH-100'],
    'SV12',
  ],
  [
    'the product’s name below an accessory is not',
    ['バッテリー 型番 BT-5660', '掃除機 型番 AB-123'],
    'AB-123',
  ],
  ['a misread battery is still a battery', ['パッテリー 型番 BT-5660'], null],
  ['a consumable’s code is passed over', ['X515JA', 'AC100V', '対応インク PRL-367'], 'X515JA'],
  ['an inkjet printer is no ink', ['インクジェットプリンター 型番 AB-123'], 'AB-123'],
  [
    'any cordless product’s name makes a headline',
    ['EW-DP54 充電式電動歯ブラシ', '洗浄器 型番 CH-100'],
    'EW-DP54',
  ],
  ['a dock is a charger', ['充電ドック 型番 CH-100'], null],
  ['a garbled battery pack is still a heading', ['バッテリラバハック', '型番 BT-5660'], null],
])('%s', (_, lines, model) => {
  expect(modelOn(lines)).toBe(model);
});
