import { anItem } from '../../../test/builders';
import { historyOf } from './history';

test('the latest replacement comes first', () => {
  const items = [2021, 2026, null, 2023].map((replacedYear) => anItem({ replacedYear }));

  expect(historyOf(items).map(({ replacedYear }) => replacedYear)).toEqual([2026, 2023, 2021]);
});
