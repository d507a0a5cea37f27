import { isAt, NO_PLACE, placesOf } from './places';

const at = (...places: (string | null)[]) => places.map((place) => ({ place }));

test('the most used place comes first', () => {
  expect(placesOf(at('Shop', 'Home', null, 'Home'))).toEqual(['Home', 'Shop']);
});

test.each([
  ['LDK', 'ldk'],
  ['キッチン', 'ｷｯﾁﾝ'],
  ['実家 2階', '実家２階'],
])('%s and %s are one place', (first, second) => {
  expect(placesOf(at(first, second))).toEqual([first]);
});

test('"no place" holds only the items without one', () => {
  expect(at('Home', null).filter(isAt(NO_PLACE))).toEqual(at(null));
});
