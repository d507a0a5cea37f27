import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const modelOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).model;

test.each([
  '型番',
  '型式',
  '品番',
  '形 名',
  '形式',
  '機種名',
  '型式の呼び',
  'モデル名',
  'モデルNo.',
  '機種コード',
  '形式記号',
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
  ['a header row gives the cell below it', ['電源 型式', 'AC100V 115-1076'], '115-1076'],
  ['a garbled keyword does not fill in for the value', ['型番', 'S58', 'AB-123'], 'AB-123'],
  ['a lot is no model', ['22年製 826Z'], null],
  ['a misread voltage is no model', ['DC1SV', '2019年製'], null],
  ['a J read as a bracket empties the field', ['型式 BW-X100」'], null],
  ['letters set apart belong to the model', ['型式 RUF-E2405 SAW'], 'RUF-E2405 SAW'],
  ['an ordinary word after the model is no part of it', ['型式 AB-123 MADE IN JAPAN'], 'AB-123'],
  ['a maker after the model is no part of it', ['型式 AB-123 SONY'], 'AB-123'],
  ['a bullet ends what the last one said', ['●別売フィルター:XY-900 ●型番:AB-123'], 'AB-123'],
  ['a dotted leader is no hyphen', ['BRS----AB-123', 'AC100V'], 'AB-123'],
  ['a dot can be a bullet', ['・定格 100V ・AB-123'], 'AB-123'],
  ['a circled number is no part of the code', ['①扇風機', '②AB-123', '③AC100V'], 'AB-123'],
  ['a ring read as O is no part of the code', ['〇扇風機', 'OAB-123', '〇AC100V'], 'AB-123'],
  ['an O outside a list of rings stays', ['OIL', 'OTQ-4704', 'OUTPUT 50Hz'], 'OTQ-4704'],
  ['a dry cell’s size is no model', ['N3WQ6RWTS', '単1形 LR20×2', '10.5kW'], 'N3WQ6RWTS'],
  [
    'a code of Osaka Gas’s needs no letters',
    ['140-5862', '10.5kW', '大阪ガス株式会社'],
    '140-5862',
  ],
  ['on another’s plate, such a code is none', ['140-5862', '10.5kW', '東京ガス株式会社'], null],
  ['a space before a code’s digits is closed up', ['型番 DBR-W 1009'], 'DBR-W1009'],
  ['a space before a rating is not', ['PD-IN 100W', 'DC20V'], null],
  ['a hyphen after a leading digit is closed up', ['形名 4T - C50DN2'], '4T-C50DN2'],
  ['a list’s number is no part of the code', ['1.扇風機', '2.AB-123', '3.AC100V'], 'AB-123'],
  ['a J read as a square bracket empties the field', ['品番 MC-SB30]'], null],
  ['a letter that also opens the voltage was a bullet', ['WAB-123', 'WAC100V'], 'AB-123'],
])('%s', (_, lines, model) => {
  expect(modelOn(lines)).toBe(model);
});

test.each([
  '型番〈AB-123〉',
  '型番 → AB-123',
  '型番……AB-123',
  '型番(本体) AB-123',
  'Model # AB-123',
  'Item No. AB-123',
])('a list may give the model as %s', (line) => {
  expect(modelOn(['XY-900', line])).toBe('AB-123');
});
