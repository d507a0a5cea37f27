import { StyleSheet, View } from 'react-native';
import type { BudgetYear } from '../../domain/plan/budget';
import type { Timed } from '../../domain/timing/timing';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { openPlanPart } from '../navigation';
import { useNames } from './useNames';

interface Props {
  budgetYear: BudgetYear;
  /** The total that fills the row's bar. */
  largestYen: number;
}

export function YearRow({ budgetYear: { year, totalYen, items }, largestYen }: Props) {
  const { plan, common } = useText();
  const wording = useWording();
  const colors = useColors();
  const namesOf = useNames();

  if (items.length === 0) {
    return (
      <View
        accessible
        aria-label={common.sentence([common.year(year), plan.nothingDue])}
        style={[layout.spread, styles.emptyYear]}
      >
        <Text color="muted">{year}</Text>
        <Text color="muted">–</Text>
      </View>
    );
  }

  function nameOf({ item, next }: Timed): string {
    const title = wording.fullTitle(item);
    if (next?.year !== year) return common.qualified(title, plan.again);
    return next.reason === 'planned' ? common.qualified(title, plan.planned) : title;
  }
  const names = namesOf(items, nameOf);
  const total = wording.total(items);

  return (
    <Touchable
      label={common.sentence([common.year(year), total, names])}
      onPress={() => openPlanPart(year)}
      style={styles.year}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong">{year}</Text>
        <View style={layout.fill}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * totalYen) / largestYen}%`, backgroundColor: colors.accent },
            ]}
          />
        </View>
        <Text variant={totalYen > 0 ? 'bodyStrong' : 'detail'} style={styles.total}>
          {total}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
      <Hint>{names}</Hint>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  year: { paddingVertical: 6 },
  emptyYear: { paddingVertical: 6, paddingRight: 28 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  // Wide enough for most totals, so that every row's bar is on one scale.
  total: { minWidth: '34%', flexShrink: 1, textAlign: 'right' },
  bar: { height: 12, borderRadius: 4 },
});
