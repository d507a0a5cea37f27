import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Budget } from '../../domain/plan/budget';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card, Divider } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { BudgetChart } from './BudgetChart';

export function BudgetCard({ budget }: { budget: Budget }) {
  const { plan } = useText();
  const openItems = (year?: number) => router.navigate({ pathname: '/budget', params: { year } });

  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>
        <Amount label={plan.dueThisYear} amount={budget.thisYearYen} />
        <Amount label={plan.monthly} amount={budget.monthlyYen} />
      </View>
      <Hint>{plan.steadyRate}</Hint>
      <BudgetChart years={budget.years} onPressYear={openItems} />
      {budget.leftOut.length > 0 && (
        <View>
          <Divider />
          <Row
            label={plan.leftOut(budget.leftOut.length)}
            detail={plan.leftOutReason}
            onPress={() => openItems()}
          />
        </View>
      )}
    </Card>
  );
}

export function Amount({ label, amount }: { label: string; amount: number }) {
  const { common } = useText();
  return (
    <View accessible aria-label={common.sentence([label, yen(amount)])} style={styles.amount}>
      <Hint>{label}</Hint>
      <Text variant="figure">{yen(amount)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingBottom: space.s },
  amount: { flexGrow: 1, maxWidth: '100%' },
});
