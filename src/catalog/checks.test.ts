import { catalog } from '../../test/builders';
import { checks, checkSources } from './checks';

test('every check has a source', () => {
  expect(checks.filter(({ source }) => !checkSources.includes(source))).toEqual([]);
});

test('every check is of a known type', () => {
  expect(new Set(checks.map((check) => check.type))).toEqual(new Set(['ageing', 'refrigerant']));
});

test('every checked kind is in the catalog', () => {
  expect(checks.flatMap(({ kindIds }) => kindIds).filter((id) => !catalog.kindIds.has(id))).toEqual(
    [],
  );
});
