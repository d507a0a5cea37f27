import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { inOrderOfReplacement } from '../../domain/plan/timeline';
import { CardSlice } from '../../ui/Card';
import { List } from '../../ui/List';
import { layout } from '../../ui/theme';
import { useItemsAtPlace } from '../filter/FilterProvider';
import { TimelineAxis, TimelineLegend } from './TimelineFrame';
import { TimelineRow } from './TimelineRow';

const AXIS = 'axis';

export function TimelineView({ header }: { header: ReactNode }) {
  const items = useItemsAtPlace();
  const rows = useMemo(() => [AXIS, ...inOrderOfReplacement(items)] as const, [items]);
  return (
    <List
      data={rows}
      keyExtractor={(row) => (row === AXIS ? AXIS : row.item.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row, target }) =>
        row === AXIS ? (
          <View style={target === 'StickyHeader' && layout.margins}>
            <TimelineAxis />
          </View>
        ) : (
          <TimelineRow timed={row} />
        )
      }
      stickyHeaderIndices={STICKY_ROWS}
      ListHeaderComponent={
        <View style={layout.stack}>
          {header}
          <TimelineLegend />
        </View>
      }
      ListFooterComponent={<CardSlice part="bottom" />}
    />
  );
}

const STICKY_ROWS = [0];
