import { StyleSheet, View } from 'react-native';
import type { BudgetYear } from '../../domain/plan/budget';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Text } from '../../ui/Text';
import { space, useColors, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TALLEST_COLUMN = 48;

interface Props {
  years: BudgetYear[];
  onPressYear: (year: number) => void;
}

/** The years wrap into rows, because ten in one row would each be narrower than a thumb. */
export function BudgetChart({ years, onPressYear }: Props) {
  const text = useText();
  const colors = useColors();
  const width = useLargeText() ? '33%' : '20%';
  const largestTotal = Math.max(1, ...years.map(({ totalYen }) => totalYen));

  return (
    <View style={styles.chart}>
      {years.map(({ year, totalYen, items }, index) => (
        <Touchable
          key={year}
          label={text.common.sentence([
            text.common.year(year),
            yen(totalYen),
            text.common.items(items.length),
          ])}
          onPress={() => onPressYear(year)}
          style={[styles.year, { width }]}
        >
          {totalYen > 0 && <Text variant="caption">{text.plan.shortYen(totalYen)}</Text>}
          <View
            style={[
              styles.column,
              {
                height: Math.ceil((TALLEST_COLUMN * totalYen) / largestTotal),
                backgroundColor: colors.accent,
              },
            ]}
          />
          <View style={[styles.baseline, { backgroundColor: colors.track }]} />
          <Text variant="caption" color="muted">
            {index === 0 ? text.bar.thisYear : year}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s },
  year: { alignItems: 'center', justifyContent: 'flex-end' },
  column: { width: 28, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  baseline: { alignSelf: 'stretch', height: 1 },
});
