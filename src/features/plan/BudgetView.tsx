import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Timed } from '../../domain/timing/timing';
import { dotted } from '../../text/facts';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { space } from '../../ui/theme';
import { openPlanPart } from '../navigation';
import { MonthlyCard } from './MonthlyCard';
import { useNames } from './useNames';
import { usePlan } from './usePlan';
import { YearRow } from './YearRow';

export function BudgetView({ header }: { header: ReactNode }) {
  const { plan } = useText();
  const wording = useWording();
  const namesOf = useNames();
  const { items, budget, place, saving } = usePlan();
  const { years, undated, undatedYen, withoutAmount } = budget;
  const largestYen = Math.max(1, ...years.map(({ totalYen }) => totalYen));
  const titleOf = ({ item }: Timed) => wording.fullTitle(item);

  return (
    <Page>
      {header}
      <MonthlyCard
        budget={budget}
        hasAmounts={withoutAmount.length < items.length}
        place={place}
        saving={saving}
      />
      <RowsCard>
        {withoutAmount.length > 0 && (
          <Row
            tone="answer"
            icon="currency-jpy"
            label={plan.withoutAmount(withoutAmount.length)}
            detail={namesOf(withoutAmount, titleOf)}
            onPress={() => openPlanPart('no-amount')}
          />
        )}
        {undated.length > 0 && (
          <Row
            tone="answer"
            icon="calendar-question"
            label={plan.noDate}
            aside={undatedYen > 0 ? yen(undatedYen) : null}
            detail={dotted([namesOf(undated, titleOf), undatedYen > 0 && plan.spread])}
            onPress={() => openPlanPart('undated')}
          />
        )}
        {undated.length < items.length && (
          <View style={styles.years}>
            {years.map((year) => (
              <YearRow key={year.year} budgetYear={year} largestYen={largestYen} />
            ))}
          </View>
        )}
      </RowsCard>
      <Hint>{plan.method}</Hint>
    </Page>
  );
}

const styles = StyleSheet.create({ years: { paddingVertical: space.xs } });
