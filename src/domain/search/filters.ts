import type { Catalog } from '../../catalog/createCatalog';
import { isAt, type PlaceChoice } from '../item/places';
import type { Timed } from '../timing/timing';

export const SCOPES = ['all', 'household', 'commercial'] as const;

export type Scope = (typeof SCOPES)[number];

export function inScope(items: readonly Timed[], scope: Scope, catalog: Catalog): readonly Timed[] {
  if (scope === 'all') return items;
  const scopeOf = (kindId: string): Scope =>
    catalog.kind(kindId).group === 'commercial' ? 'commercial' : 'household';
  return items.filter(({ item }) => scopeOf(item.kindId) === scope);
}

export function atPlace(items: readonly Timed[], place: PlaceChoice): readonly Timed[] {
  const isThere = isAt(place);
  return items.filter(({ item }) => isThere(item));
}
