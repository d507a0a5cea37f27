import { useMemo } from 'react';
import { inScope } from '../../domain/search/filters';
import { indexItems } from '../../domain/search/indexItems';
import { search } from '../../domain/search/matching';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { FieldScroller } from '../../ui/Page';
import { NO_FILTER, useChangeFilter, useFilter, useItemsAtPlace } from '../filter/FilterProvider';
import { HistoryLink } from '../history/HistoryLink';
import { ListCard } from './ListCard';
import { ListHeader } from './ListHeader';
import { isHeading, listRows, type ListEntry } from './listRows';
import { StatusHeading } from './StatusHeading';

export function ItemList() {
  const text = useText();
  const catalog = useCatalog();
  const { query, scope } = useFilter();
  const changeFilter = useChangeFilter();

  const found = useSearchResults(query);
  const rows = useMemo(() => listRows(inScope(found, scope, catalog)), [found, scope, catalog]);

  return (
    <List
      data={rows}
      keyExtractor={(row) => (isHeading(row) ? row.status : row.item.id)}
      getItemType={(row) => (isHeading(row) ? 'heading' : 'card')}
      renderItem={renderRow}
      renderScrollComponent={FieldScroller}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={text.common.noMatches} hint={text.list.noMatchesHint}>
          <TextButton label={text.list.showAll} onPress={() => changeFilter(NO_FILTER)} />
        </EmptyState>
      }
      ListFooterComponent={HistoryLink}
    />
  );
}

function renderRow({ item: row }: { item: ListEntry }) {
  return isHeading(row) ? <StatusHeading group={row} /> : <ListCard timed={row} />;
}

function useSearchResults(query: string) {
  const catalog = useCatalog();
  const items = useItemsAtPlace();
  const isSearching = query !== '';
  // Prepared at the first keystroke, so that opening the app does not pay for it.
  const index = useMemo(
    () => (isSearching ? indexItems(items, catalog) : null),
    [isSearching, items, catalog],
  );
  return useMemo(() => (index ? search(index, query) : items), [index, query, items]);
}
