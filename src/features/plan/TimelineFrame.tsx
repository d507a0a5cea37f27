import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { axisMarks, positionOf } from '../../domain/plan/timeline';
import { BAR_NAMES } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { CardSlice, Divider } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { PlannedMark, Stripe } from './TimelineBar';

export function TimelineLegend() {
  const text = useText();
  return (
    <CardSlice part="top" aria-hidden style={[layout.wrap, styles.legend]}>
      {BAR_NAMES.map((name) => (
        <Key key={name} label={text.bar.shortTitle[name]}>
          <Stripe name={name} style={styles.swatch} />
        </Key>
      ))}
      <Key label={text.fields.plannedYear}>
        <PlannedMark />
      </Key>
    </CardSlice>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={layout.tightRow}>
      {children}
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function TimelineAxis() {
  const currentYear = useCurrentYear();
  return (
    <CardSlice part="middle" aria-hidden style={styles.axis}>
      <View style={styles.marks}>
        {axisMarks(currentYear).map((year) => (
          <Text
            key={year}
            variant={year === currentYear ? 'detailStrong' : 'detail'}
            color={year === currentYear ? 'text' : 'muted'}
            // Five years side by side leave no room to grow. Each row gives its own year in words.
            maxFontSizeMultiplier={1.2}
            style={[styles.mark, { left: `${positionOf(year, currentYear) * 100}%` }]}
          >
            {year}
          </Text>
        ))}
      </View>
      <Divider />
    </CardSlice>
  );
}

const MARK_WIDTH = 52;

const styles = StyleSheet.create({
  legend: { columnGap: space.m },
  swatch: { width: 16 },
  axis: { paddingTop: space.s },
  marks: { height: 26 },
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    textAlign: 'center',
  },
});
