import { findModel } from './findModel';
import { tidyLines } from './plateText';

const modelOn = (lines: string[]) => findModel(tidyLines(lines));

test.each([
  '型番',
  '型式',
  '品番',
  '形 名',
  '形式',
  '機種名',
  '型式の呼び',
  'モデル名',
  '【型名】',
  'Model No.:',
])('a code beside %s is the model', (keyword) => {
  expect(modelOn(['XY-900', `${keyword} AB-123`])).toBe('AB-123');
});

test.each(['TCF6021', '4T-C40BJ1', '115-1076', 'YAS-108(B)', 'LL550/HG', 'R-3D', '14-dv0003TU'])(
  '%s is read whole',
  (model) => {
    expect(modelOn([`型番 ${model} 100V`])).toBe(model);
  },
);

test.each([
  'AC100V',
  '50/60Hz',
  'R410A',
  'IPX4',
  '2700K',
  '2019.04',
  '0120-000-000',
  '02-00-5E-33-86-02',
])('%s is never a model', (code) => {
  expect(modelOn(['型番', code])).toBeNull();
});

test.each(['LC-32Ss', 'SK-LGO8', 'A0W-S60B', 'AB-1$3', 'XRJ-55A80)'])(
  '%s looks misread, so the field stays empty',
  (code) => {
    expect(modelOn([`型番 ${code}`])).toBeNull();
  },
);

test.each([
  ['full-width forms and odd dashes are folded', ['品番 ＮＲーＦ５０７Ｔ'], 'NR-F507T'],
  ['a hyphen that was set apart is closed up', ['形名RC- 10ZPK'], 'RC-10ZPK'],
  ['the sales code outranks the type approval’s', ['型式名 GT-1650', '型番 133-H921'], '133-H921'],
  [
    'the value may follow a column of keywords',
    ['品番', '電源', '製造番号', '115-1076', 'AC100V', 'ZZ-1234'],
    '115-1076',
  ],
  ['a serial number does not fill in for a lost value', ['品番', '製造番号', 'JT-407633'], null],
  ['a code followed by 型 is the model', ['115-1076 型', 'AC100V'], '115-1076'],
  ['a dash between two values is not closed up', ['型番 AB-123 - 100V'], 'AB-123'],
  ['half of a code that lost its hyphen is no model', ['型番 KJ 43X8000H'], null],
  ['a screen size followed by 型 is no model', ['21.5型', 'AC100V'], null],
  [
    'a code after the product’s name is the model',
    ['XY-900', '充電式掃除機 SV07MH', 'AC100V'],
    'SV07MH',
  ],
  ['the only code on a plate is the model', ['GQ-1037W', 'AC100V'], 'GQ-1037W'],
  ['of two bare codes, the hyphenated one is', ['GQ-1037W', '088J', 'AC100V'], 'GQ-1037W'],
  ['two equally likely codes give none', ['GQ-1037W', 'XY-900', 'AC100V'], null],
  ['a bare code on something that is no plate gives none', ['GQ-1037W'], null],
  ['a code that another keyword claims is none', ['S/N AB-123', 'AC100V'], null],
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
])('%s', (_, lines, model) => {
  expect(modelOn(lines)).toBe(model);
});
