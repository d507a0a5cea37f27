import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { TabScreen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { space } from '../../ui/theme';
import { PlaceChips } from '../filter/PlaceChips';
import { openAdd } from '../navigation';
import { TabTitle } from '../shell/TabTitle';
import { BudgetView } from './BudgetView';
import { TimelineView } from './TimelineView';

const VIEWS = ['budget', 'timeline'] as const;

export function PlanScreen() {
  const { plan, common } = useText();
  const hasItems = useItemsInUse().length > 0;
  const [view, setView] = useState<(typeof VIEWS)[number]>('budget');

  if (!hasItems) {
    return (
      <TabScreen>
        <Page>
          <TabTitle title={plan.title} />
          <EmptyState icon="chart-gantt" title={plan.emptyTitle} hint={plan.emptyHint}>
            <Button label={common.add} icon="plus" onPress={() => openAdd()} />
          </EmptyState>
        </Page>
      </TabScreen>
    );
  }

  const header = (
    <View style={styles.header}>
      <TabTitle title={plan.title} />
      <Segments values={VIEWS} labels={plan.views} selected={view} onSelect={setView} />
      <PlaceChips />
    </View>
  );
  return (
    <TabScreen>
      {view === 'budget' ? <BudgetView header={header} /> : <TimelineView header={header} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.s } });
