import { parseYears, parseYen } from './typedNumbers';

test.each([
  '230000',
  '230,000',
  '２３万',
  '¥230,000',
  '￥２３０，０００',
  '23万円',
  ' 23 万 円 ',
  '\\230,000-',
])('%s is 230,000 yen', (typed) => {
  expect(parseYen(typed)).toBe(230_000);
});

test.each(['23.5万', '23万5000', '23万5,000円', '23万5千円'])('%s is 235,000 yen', (typed) => {
  expect(parseYen(typed)).toBe(235_000);
});

test.each(['23万5', '230.000', '23,5', '-5000', '20〜25万', '20 25万', '1e5', '万', '¥'])(
  '%s is not guessed at as yen',
  (typed) => {
    expect(parseYen(typed)).toBeNaN();
  },
);

test.each([
  ['約65万円', 650_000],
  ['5万5千円くらい', 55_000],
  ['90,390円(税込)', 90_390],
  ['税込 ¥90,390', 90_390],
])('the words around %s do not change its amount', (typed, yen) => {
  expect(parseYen(typed)).toBe(yen);
});

test.each(['5千5000', '2万15千', '0,500', '2300,000'])('%s is a slip, not an amount', (typed) => {
  expect(parseYen(typed)).toBeNaN();
});

test.each(['7.5', '７．５', '7,5', '7.5年', '7.5 years'])('%s is 7.5 years', (typed) => {
  expect(parseYears(typed)).toBe(7.5);
});

test.each(['6-8', '1 5', '0x10', 'seven'])('%s is not guessed at as years', (typed) => {
  expect(parseYears(typed)).toBeNaN();
});
