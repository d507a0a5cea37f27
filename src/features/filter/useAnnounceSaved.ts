import type { Item } from '../../domain/item/item';
import { atPlace, inScope } from '../../domain/search/filters';
import { indexItems } from '../../domain/search/indexItems';
import { search } from '../../domain/search/matching';
import { timeItemsInUse, type Timed } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';
import { NO_FILTER, useFilterStore, type Filter } from './FilterProvider';

/** Says that items were saved. Any filter that would hide one of them is lifted, and that is said too. */
export function useAnnounceSaved() {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const store = useFilterStore();

  return function announceSaved(items: readonly Item[], message: string): void {
    const saved = timeItemsInUse(items, catalog, currentYear);
    const showsAll = (shown: readonly Timed[]) => shown.length === saved.length;
    const { place, scope, query } = store.getState();
    const lifted: Partial<Filter> = {};
    if (!showsAll(atPlace(saved, place))) lifted.place = NO_FILTER.place;
    if (!showsAll(inScope(saved, scope, catalog))) lifted.scope = NO_FILTER.scope;
    if (!showsAll(search(indexItems(saved, catalog), query))) lifted.query = NO_FILTER.query;

    store.setState(lifted);
    showToast(Object.keys(lifted).length === 0 ? message : text.list.filterLifted(message));
  };
}
