import { yearOfEra } from './eras';

test.each([
  ['昭和', '60', 1985],
  ['S', '64', 1989],
  ['平成', '元', 1989],
  ['H', '25', 2013],
  ['令和', '元', 2019],
  ['R', '3', 2021],
])('%s %s is %i', (era, yearInEra, year) => {
  expect(yearOfEra(era, yearInEra)).toBe(year);
});
