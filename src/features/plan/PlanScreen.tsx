import { View } from 'react-native';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Page } from '../../ui/Page';
import { layout } from '../../ui/theme';
import { openAdd } from '../item/navigation';
import { PlaceFilter } from '../item/PlaceFilter';
import { BudgetCard } from './BudgetCard';
import { TimelineFoot, TimelineHead } from './TimelineFrame';
import { TimelineRow } from './TimelineRow';
import { usePlan } from './usePlan';

export function PlanScreen() {
  const text = useText();
  const { items, budget } = usePlan();

  if (items.length === 0) {
    return (
      <Page>
        <EmptyState icon="chart-gantt" title={text.plan.emptyTitle} hint={text.plan.emptyHint}>
          <Button label={text.common.add} icon="plus" onPress={() => openAdd()} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: timed }) => <TimelineRow timed={timed} />}
      ListHeaderComponent={
        <View style={layout.stack}>
          <PlaceFilter />
          <BudgetCard budget={budget} />
          <TimelineHead />
        </View>
      }
      ListFooterComponent={TimelineFoot}
    />
  );
}
