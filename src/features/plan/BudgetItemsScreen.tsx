import { Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Timed } from '../../domain/timing/timing';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { FieldScroller } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { PlaceLine } from '../filter/PlaceLine';
import { ItemSummary } from '../item/ItemCard';
import { BudgetField } from './BudgetField';
import { PlanYearLink } from './PlanYearLink';
import { usePlan } from './usePlan';

/** The items of one year, or those with no date or no amount. Each can be given either right here. */
export function BudgetItemsScreen() {
  const { plan } = useText();
  const { part } = useLocalSearchParams<{ part: string }>();
  const { items, budget } = usePlan();
  const year = budget.years.find((candidate) => candidate.year === Number(part));
  const lacking =
    part === 'undated'
      ? { title: plan.noDate, items: budget.undated }
      : { title: plan.noAmount, items: budget.withoutAmount };
  const rows = useSteadyRows(year?.items ?? lacking.items, items);

  return (
    <Screen>
      <Stack.Screen options={{ title: year ? plan.dueIn(year.year) : lacking.title }} />
      <List
        data={rows}
        keyExtractor={({ item }) => item.id}
        // The key, because a reused row must not hand its half-typed amount to another item.
        renderItem={({ item: timed }) => <BudgetItemCard key={timed.item.id} timed={timed} />}
        renderScrollComponent={FieldScroller}
        ListHeaderComponent={
          <View style={styles.header}>
            <PlaceLine />
            <View style={layout.wrap}>
              {year && <Amount label={plan.total} amountYen={year.totalYen} />}
              <Amount label={plan.monthly} amountYen={budget.monthlyYen} />
            </View>
            {budget.withoutAmount.length > 0 && (
              <Hint>{plan.coversSome(budget.withoutAmount.length)}</Hint>
            )}
          </View>
        }
        ListEmptyComponent={<Hint>{plan.nothingDue}</Hint>}
      />
    </Screen>
  );
}

/** An item stays in its row once it no longer belongs here, so that nothing moves under the finger. */
function useSteadyRows(belonging: readonly Timed[], all: readonly Timed[]): Timed[] {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const arrivals = belonging.map(({ item }) => item.id).filter((id) => !ids.has(id));
  if (arrivals.length > 0) setIds(new Set([...ids, ...arrivals]));

  return useMemo(() => {
    const byId = new Map(all.map((timed) => [timed.item.id, timed]));
    return [...ids].flatMap((id) => byId.get(id) ?? []);
  }, [ids, all]);
}

function Amount({ label, amountYen }: { label: string; amountYen: number }) {
  const { common } = useText();
  return (
    <View accessible aria-label={common.sentence([label, yen(amountYen)])} style={styles.amount}>
      <Hint>{label}</Hint>
      <Text variant="title">{yen(amountYen)}</Text>
    </View>
  );
}

function BudgetItemCard({ timed }: { timed: Timed }) {
  const { fields } = useText();
  return (
    <Card style={styles.card}>
      <ItemSummary item={timed.item} spoken={[]} />
      <BudgetField item={timed.item} label={fields.budgetYen} />
      <PlanYearLink timed={timed} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.m },
  amount: { flexGrow: 1, maxWidth: '100%' },
  card: { gap: 0, paddingVertical: 0, marginBottom: space.s },
});
