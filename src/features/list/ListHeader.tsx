import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCOPES } from '../../domain/search/filters';
import { useText } from '../../text/TextProvider';
import { IconButton } from '../../ui/Link';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { space } from '../../ui/theme';
import { useChangeFilter, useFilter } from '../filter/FilterProvider';
import { PlaceChips } from '../filter/PlaceChips';
import { TabTitle } from '../shell/TabTitle';
import { BackupPrompt } from './BackupPrompt';
import { Headlines } from './Headlines';

// In points at the normal text size. Below this, the filters would leave no room for a card.
const HEIGHT_FOR_FILTERS = 600;

export function ListHeader() {
  const { list } = useText();
  const { query, scope } = useFilter();
  const changeFilter = useChangeFilter();
  const { height, fontScale } = useWindowDimensions();
  const [filtersAskedFor, setFiltersAskedFor] = useState(false);
  const showsFilters =
    height / fontScale >= HEIGHT_FOR_FILTERS || filtersAskedFor || query !== '' || scope !== 'all';

  return (
    <View style={styles.header}>
      <TabTitle
        title={list.title}
        action={
          !showsFilters && (
            <IconButton
              icon="magnify"
              label={list.search}
              onPress={() => setFiltersAskedFor(true)}
            />
          )
        }
      />
      {/* They make way for a search's results, which the keyboard would otherwise cover. */}
      {query === '' && (
        <>
          <Headlines />
          <BackupPrompt />
        </>
      )}
      {showsFilters && (
        <>
          <SearchField
            label={list.search}
            query={query}
            onChange={(typed) => changeFilter({ query: typed })}
          />
          <Segments
            values={SCOPES}
            labels={list.scopes}
            selected={scope}
            onSelect={(chosen) => changeFilter({ scope: chosen })}
          />
          <PlaceChips />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.s } });
