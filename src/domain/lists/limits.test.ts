import { isTooLong, MAX_LIST_BYTES, MAX_LIST_LINES } from './limits';

test('a list of the most lines is not too long, whatever blank rows it has', () => {
  expect(isTooLong('TV\r\n,,,\r\n\r\n'.repeat(MAX_LIST_LINES))).toBe(false);
});

test('one more line is too long', () => {
  expect(isTooLong('TV\n'.repeat(MAX_LIST_LINES + 1))).toBe(true);
});

test('the size counts bytes, not characters', () => {
  expect(isTooLong('あ'.repeat(MAX_LIST_BYTES / 2))).toBe(true);
});
