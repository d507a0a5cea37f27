import { catalog } from '../../test/builders';
import { USUAL_KINDS } from './usualKinds';

test('every usual kind is in the catalog', () => {
  expect(
    Object.values(USUAL_KINDS)
      .flat()
      .filter((id) => !catalog.kindIds.has(id)),
  ).toEqual([]);
});
