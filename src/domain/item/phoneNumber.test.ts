import { dialledNumber } from './phoneNumber';

test.each([
  ['03(1234)5678', '0312345678'],
  ['(03) 1234 5678', '0312345678'],
  ['+81 90-1234-5678', '+819012345678'],
  ['0120-123-456 9:00-18:00', '0120123456'],
  ['03-1234-5678 090-1234-5678', null],
  ['1234-5678', null],
])('for "%s" the number to dial is %s', (text, number) => {
  expect(dialledNumber(text)).toBe(number);
});
