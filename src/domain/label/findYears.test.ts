import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const yearsOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).years;

test.each([
  '製 造 年 2019',
  '【製造年】2019年',
  '製造:2019年4月',
  '製造年月 19.04',
  '製造年月 201904',
  '年式 H31',
  '製作年月 2019年3月',
  '製作 平成31年3月',
  '製造年(Year) 2019',
  '製造年・製造番号 2019・B3897490',
  '製千年 2019',
  '製造年は2019年です',
  '製造年 ~2019',
  '形名 AW-7D2 年 式 2019',
  'Mfg Date: 04/2019',
  'Mfd. April 2019',
  'MADE IN JAPAN 2019',
])('a date after a keyword is read: %s', (line) => {
  expect(yearsOn([line])).toEqual([2019]);
});

test.each([
  '２０１９年製',
  '19年製',
  "'19年製",
  '2019年4月製造',
  '2019.04製',
  '平成31年製',
  '令和元年製',
  '2019年 7-12月期',
  '2019 7-12月期',
  '2019年上期',
  '2019 年式',
  '2019年製 品番 AB-123',
])('a date marked as made is read: %s', (line) => {
  expect(yearsOn([line])).toEqual([2019]);
});

test.each([
  'JIS C 9612:2005',
  '目標年度2010年度',
  '©2009 All rights reserved.',
  '製造番号 20150591',
  '点検期間 2022年4月〜2025年3月',
  '消費電力 1980W',
  '2018年製以降',
  '2018年モデル',
  'Bae 2022年4月 〜 2035年3月',
])('%s is no year of manufacture', (line) => {
  expect(yearsOn(['AC100V', line])).toEqual([]);
});

test.each([
  ['two digits from 80 are last century’s', ['94年製'], [1994]],
  ['a gas appliance’s number opens with its year', ['15.03-012345'], [2015]],
  ['a date alone on a plate counts', ['AC100V', '2019-04'], [2019]],
  ['a date whose keyword was garbled counts', ['AC100V', 'Eo 2019年'], [2019]],
  ['a date alone elsewhere does not', ['2019-04'], []],
  ['a date below another heading does not', ['AC100V', '設置年月', '2021年5月'], []],
  ['a stated year silences a date alone', ['2019年製', '2021年5月'], [2019]],
  [
    'a bare year counts when a keyword lacks its value',
    ['製造年', '電源', '2019', 'AC100V'],
    [2019],
  ],
  ['a bare year does not otherwise', ['2019', 'AC100V'], []],
  ['a header row gives the cell below it', ['型式 製造番号 製造年', 'AB-123 0000025 2017'], [2017]],
  [
    'the design life beside the keyword is no year',
    ['【設計上の標準使用期間】10年 【製造年】2021年'],
    [2021],
  ],
  ['a model’s colour suffix is no era', ['JR-N40H-H 19年製'], [2019]],
  ['a short date with no clear order gives none', ['MFG DATE 12/05/19'], []],
  ['a header row tells two dates apart', ['据付年月 製造年月', '2020年3月 2019年6月'], [2019]],
  [
    'a column of keywords tells two dates apart',
    ['据付年月', '製造年月', '2020年3月', '2019年6月'],
    [2019],
  ],
  ['a header row tells a year from watts', ['消費電力(W) 製 造 年', '2000 2019'], [2019]],
  ['a cell may be spaced out', ['形名 製造年月', 'AB-123 平成 29 年 4 月'], [2017]],
  ['a cell may be two rows below its keyword', ['型式 製造年', 'TYPE Y', 'AB-123 2019'], [2019]],
  ['a cell may hold the serial too', ['製造番号/製造年 20155555/2019'], [2019]],
  ['a row that lost its header keeps its year', ['AC100V', 'AB-123 0000025 2017'], [2017]],
  ['a bare year next to the serial counts', ['製造番号 4304652', 'Bis 2019'], [2019]],
  ['a bare year by the use years counts', ['2019', '設計上の標準使用期間 7年'], [2019]],
  ['a rating does not fill in for a lost year', ['製造年', '消費電力(W) 1990'], []],
  ['a quantity next to the serial is no year', ['製造番号 4304652', '100V 2000 W'], []],
  ['a misread © next to the serial is no year', ['製造番号 4304652', '@ 2015'], []],
  ['a cell may hold two digits', ['年式', '19年'], [2019]],
  ['use years do not fill in for a lost year', ['製造年', '設計上の標準使用期間', '10年'], []],
  ['an energy label’s garbled year is none', ['省エネ性能', '年間消費電力量', 'ARF 2021年'], []],
  ['every candidate is given', ['製造 2020年 製造 2019年'], [2019, 2020]],
  ['years before 1980 or still to come are dropped', ['1979年製', '2028年製'], []],
  ['the cell after the keyword outranks watts', ['製造年', '2019', '消費電力(W)', '1990'], [2019]],
  [
    'a column of keywords tells a year from watts',
    ['消費電力(W)', '製造年', '1990', '2019'],
    [2019],
  ],
  ['a spaced model is still one cell', ['形名 暖房(W) 製造年', 'AS - Z40H 2010 2019'], [2019]],
  ['a bare year in the serial’s own row counts', ['Bis 2019 製造番号 4304652'], [2019]],
  ['a short serial is no year', ['製造番号 2019'], []],
])('%s', (_, lines, years) => {
  expect(yearsOn(lines)).toEqual(years);
});

test.each([
  ['昭和60年製', 1985],
  ['製造年 S60', 1985],
  ['平成元年製', 1989],
  ['R2年製', 2020],
])('%s is %i', (line, year) => {
  expect(yearsOn([line])).toEqual([year]);
});
