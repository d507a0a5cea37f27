import { THIS_YEAR } from '../../../test/builders';
import { findYears } from './findYears';
import { tidyLines } from './plateText';

const yearsOn = (lines: string[]) => findYears(tidyLines(lines), THIS_YEAR);

test.each([
  '製 造 年 2019',
  '【製造年】2019年',
  '製造:2019年4月',
  '製造年月 19.04',
  '製造年月 201904',
  '年式 H31',
  'Mfg Date: 04/2019',
  'Mfd. April 2019',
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
])('%s is no year of manufacture', (line) => {
  expect(yearsOn(['AC100V', line])).toEqual([]);
});

test.each([
  ['two digits from 80 are last century’s', ['94年製'], [1994]],
  ['a gas appliance’s number opens with its year', ['15.03-012345'], [2015]],
  ['a date alone on a plate counts', ['AC100V', '2019-04'], [2019]],
  ['so does one whose keyword was garbled', ['AC100V', 'Eo 2019年'], [2019]],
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
  ['every candidate is given', ['製造 2020年 製造 2019年'], [2019, 2020]],
  ['years before 1980 or still to come are dropped', ['1979年製', '2028年製'], []],
])('%s', (_, lines, years) => {
  expect(yearsOn(lines)).toEqual(years);
});
