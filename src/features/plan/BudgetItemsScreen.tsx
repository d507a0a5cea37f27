import { Stack, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Timed } from '../../domain/timing/timing';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { ItemCard, type Invitation } from '../item/ItemCard';
import { useWording } from '../item/useWording';
import { Amount } from './BudgetCard';
import { DueYear } from './DueYear';
import { usePlan } from './usePlan';

/** The items due in `year`, or without a year those that the budget leaves out. */
export function BudgetItemsScreen() {
  const { plan } = useText();
  const { year } = useLocalSearchParams<{ year?: string }>();
  const { budget } = usePlan();
  const due = budget.years.find((candidate) => candidate.year === Number(year));

  return (
    <Screen>
      <Stack.Screen options={{ title: due ? plan.dueIn(due.year) : plan.leftOutTitle }} />
      <List
        data={due ? due.items : budget.leftOut}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: timed }) => <BudgetItemCard timed={timed} />}
        ListHeaderComponent={due && <Amount label={plan.total} amount={due.totalYen} />}
        ListHeaderComponentStyle={styles.total}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-check-outline"
            title={plan.nothingHere}
            hint={plan.nothingHereHint}
          />
        }
      />
    </Screen>
  );
}

function BudgetItemCard({ timed }: { timed: Timed }) {
  const text = useText();
  const wording = useWording();
  const { item, planning } = timed;
  const budget = item.budgetYen === null ? text.plan.noBudget : yen(item.budgetYen);

  function invitation(): Invitation | null {
    if (planning === null) return { label: text.plan.enterYears, field: 'customPartsYears' };
    if (item.budgetYen === null) return { label: text.plan.enterBudget, field: 'budgetYen' };
    return null;
  }

  return (
    <ItemCard item={item} spoken={[wording.due(timed), budget]} invitation={invitation()}>
      <View style={layout.spread}>
        <DueYear timed={timed} />
        <Text variant="bodyStrong" color={item.budgetYen === null ? 'muted' : 'text'}>
          {budget}
        </Text>
      </View>
    </ItemCard>
  );
}

const styles = StyleSheet.create({ total: { paddingBottom: space.m } });
