import { StyleSheet, View } from 'react-native';
import { axisMarks, positionOf } from '../../domain/plan/timeline';
import { BAR_NAMES, type Timed } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { CardSlice, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space, useColors, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { iconOf } from '../item/looks';
import { openDetail } from '../navigation';
import { PlanYearLink } from './PlanYearLink';
import { PlannedMark, TimelineBar } from './TimelineBar';

export function TimelineRow({ timed }: { timed: Timed }) {
  const text = useText();
  const wording = useWording();
  const catalog = useCatalog();
  const colors = useColors();
  const largeText = useLargeText();
  const currentYear = useCurrentYear();
  const { item, next } = timed;
  const title = wording.title(item);
  const at = (year: number) => ({ left: `${positionOf(year, currentYear) * 100}%` as const });

  return (
    <CardSlice part="middle" style={styles.row}>
      <View style={!largeText && layout.row}>
        <Touchable
          label={text.common.sentence([
            title,
            item.place,
            ...wording.spokenBars(timed, wording.end),
          ])}
          onPress={() => openDetail(item.id)}
          style={[layout.tightRow, !largeText && layout.fill]}
        >
          <Icon name={iconOf(catalog.kind(item.kindId))} size={20} color="text" />
          <Text style={layout.shrink}>
            {title} <Hint>{item.place}</Hint>
          </Text>
        </Touchable>
        <PlanYearLink key={item.id} timed={timed} brief />
      </View>
      <View style={styles.bars}>
        {axisMarks(currentYear).map((year) => (
          <View
            key={year}
            style={[
              styles.gridLine,
              at(year),
              { backgroundColor: year === currentYear ? colors.text : colors.track },
            ]}
          />
        ))}
        {BAR_NAMES.map(
          (name) => timed[name] && <TimelineBar key={name} name={name} bar={timed[name]} />,
        )}
        {next?.reason === 'planned' && <PlannedMark style={[styles.planned, at(next.year)]} />}
      </View>
      <Divider />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  bars: { gap: space.xs, minHeight: 20, paddingTop: space.xs, paddingBottom: space.m },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  planned: { position: 'absolute', top: 2, marginLeft: -6 },
});
