import { catalog, THIS_YEAR } from '../../../test/builders';
import { draftChecker, draftOf, type Draft } from './draft';

const checkDraft = draftChecker(catalog.kindIds, THIS_YEAR);
const check = (typed: Partial<Draft>) =>
  checkDraft({ ...draftOf({ kindId: 'tv', purchaseYear: 2020 }), ...typed });

test.each([1950, THIS_YEAR])('%i is a valid year', (purchaseYear) => {
  expect(check({ purchaseYear }).problems).toEqual([]);
});

test.each([1949, THIS_YEAR + 1, 2020.5])('%d is no valid year', (purchaseYear) => {
  expect(check({ purchaseYear }).problems).toEqual(['purchaseYear']);
});

test.each(['1', '7.5', '50'])('custom years may be %s', (customUseYears) => {
  expect(check({ customUseYears }).problems).toEqual([]);
});

test.each(['0.5', '7.25', '50.5', 'long'])('custom years may not be %s', (customUseYears) => {
  expect(check({ customUseYears }).problems).toEqual(['customUseYears']);
});

test('a faulty field is left blank, so that no bar is drawn from it', () => {
  expect(check({ customUseYears: '700' }).details.customUseYears).toBeNull();
});

test('a control character becomes a space', () => {
  expect(check({ note: 'one\ttwo' }).details.note).toBe('one two');
});

test('lengths count code points', () => {
  expect(check({ name: '𠮷'.repeat(40) }).problems).toEqual([]);
});

test('text that is only spaces counts as none', () => {
  expect(check({ name: ' \u3000' }).details.name).toBeNull();
});

test('full-width digits and letters become half-width, and the rest stays as typed', () => {
  expect(check({ name: '２階のＴＶ（①）' }).details.name).toBe('2階のTV（①）');
});

test.each(['ＮＲ－Ｆ５０７', 'NRーF507', 'NR−F507', 'NR‐F507'])(
  'the model %s gets a plain hyphen',
  (model) => {
    expect(check({ model }).details.model).toBe('NR-F507');
  },
);

test('ー stays a letter after katakana', () => {
  expect(check({ model: 'ルーター X1' }).details.model).toBe('ルーター X1');
});

test.each(['ask at the desk', '123', '03-1234-5678 / 090-1234-5678'])(
  '"%s" is not one phone number',
  (shopPhone) => {
    expect(check({ shopPhone }).problems).toEqual(['shopPhone']);
  },
);

test.each([
  [50, []],
  [51, ['plannedYear']],
])('a plan %i years ahead has the problems %j', (ahead, problems) => {
  expect(check({ plannedYear: THIS_YEAR + ahead }).problems).toEqual(problems);
});

test('choosing a listed maker drops a typed maker’s name', () => {
  expect(check({ makerId: 'sony', makerFree: 'Typed earlier' }).details.makerFree).toBeNull();
});
