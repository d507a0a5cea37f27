import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { inScope, SCOPES } from '../../domain/search/filters';
import { indexItems } from '../../domain/search/indexItems';
import { search } from '../../domain/search/matching';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { space } from '../../ui/theme';
import { NO_FILTER, useChangeFilter, useFilter, useItemsAtPlace } from '../filter/FilterProvider';
import { PlaceChips } from '../filter/PlaceChips';
import { HistoryLink } from '../history/HistoryLink';
import { TabTitle } from '../shell/TabTitle';
import { BackupPrompt } from './BackupPrompt';
import { Headlines } from './Headlines';
import { ListCard } from './ListCard';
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
      ListHeaderComponent={
        <View style={styles.header}>
          <TabTitle title={text.list.title} />
          {/* They make way for a search's results, which the keyboard would otherwise cover. */}
          {query === '' && (
            <>
              <Headlines />
              <BackupPrompt />
            </>
          )}
          <SearchField
            label={text.list.search}
            query={query}
            onChange={(typed) => changeFilter({ query: typed })}
          />
          <Segments
            values={SCOPES}
            labels={text.list.scopes}
            selected={scope}
            onSelect={(chosen) => changeFilter({ scope: chosen })}
          />
          <PlaceChips />
        </View>
      }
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

const styles = StyleSheet.create({ header: { gap: space.s } });
