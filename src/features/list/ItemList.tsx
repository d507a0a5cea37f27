import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { atPlace, inScope, SCOPES, type Scope } from '../../domain/search/filters';
import { indexItems } from '../../domain/search/indexItems';
import { search } from '../../domain/search/matching';
import { useCatalog, useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { space } from '../../ui/theme';
import { HistoryLink } from '../history/HistoryLink';
import { PlaceFilter, usePlaceFilter } from '../item/PlaceFilter';
import { ListCard } from './ListCard';
import { isHeading, listRows, type ListRow } from './listRows';
import { StatusHeading } from './StatusHeading';

export function ItemList() {
  const text = useText();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<Scope>('all');
  const { place, choose: choosePlace } = usePlaceFilter();

  const found = useSearchResults(query);
  const rows = useMemo(
    () => listRows(inScope(atPlace(found, place), scope, catalog)),
    [found, place, scope, catalog],
  );

  function showAll() {
    setQuery('');
    setScope('all');
    choosePlace(null);
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => (isHeading(row) ? row.status : row.item.id)}
      getItemType={(row) => (isHeading(row) ? 'heading' : 'card')}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.filters}>
          <SearchField label={text.list.search} query={query} onChange={setQuery} />
          <Segments
            values={SCOPES}
            labels={text.list.scopes}
            selected={scope}
            onSelect={setScope}
          />
          <PlaceFilter />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" title={text.common.noMatches} hint={text.list.noMatchesHint}>
          <TextButton label={text.list.showAll} onPress={showAll} />
        </EmptyState>
      }
      ListFooterComponent={HistoryLink}
    />
  );
}

function renderRow({ item: row }: { item: ListRow }) {
  return isHeading(row) ? <StatusHeading group={row} /> : <ListCard timed={row} />;
}

function useSearchResults(query: string) {
  const catalog = useCatalog();
  const items = useItemsInUse();
  const isSearching = query !== '';
  // Prepared at the first keystroke, so that opening the app does not pay for it.
  const index = useMemo(
    () => (isSearching ? indexItems(items, catalog) : null),
    [isSearching, items, catalog],
  );
  return useMemo(() => (index ? search(index, query) : items), [index, query, items]);
}

const styles = StyleSheet.create({ filters: { gap: space.s, paddingBottom: space.s } });
