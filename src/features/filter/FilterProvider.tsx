import { createContext, useMemo, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ALL_PLACES, type PlaceChoice } from '../../domain/item/places';
import { atPlace, type Scope } from '../../domain/search/filters';
import { useProvided } from '../../services/useProvided';
import { useItemsInUse } from '../../storage/InventoryProvider';

export interface Filter {
  /** Every screen follows it, so that a shop is chosen once. */
  place: PlaceChoice;
  // These two narrow only the list.
  scope: Scope;
  query: string;
}

export const NO_FILTER: Filter = { place: ALL_PLACES, scope: 'all', query: '' };

const FilterContext = createContext<StoreApi<Filter> | null>(null);

export function FilterProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore(() => NO_FILTER));
  return <FilterContext value={store}>{children}</FilterContext>;
}

export const useFilterStore = () => useProvided(FilterContext);
export const useFilter = () => useStore(useFilterStore());
export const useChosenPlace = () => useStore(useFilterStore(), ({ place }) => place);
export const useChangeFilter = (): ((changed: Partial<Filter>) => void) =>
  useFilterStore().setState;

/** The items in use at the chosen place, soonest first. */
export function useItemsAtPlace() {
  const items = useItemsInUse();
  const place = useChosenPlace();
  return useMemo(() => atPlace(items, place), [items, place]);
}
