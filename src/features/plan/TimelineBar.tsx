import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spanOf } from '../../domain/plan/timeline';
import type { Bar } from '../../domain/timing/bar';
import type { BarName } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';

const HEIGHT = 8;
const ARROW_SIZE = 16;

/** Solid for the use bar, outlined for the parts bar. */
export function Stripe({ name, style }: { name: BarName; style: StyleProp<ViewStyle> }) {
  const { accent, tint } = useColors();
  return (
    <View
      style={[
        styles.stripe,
        { borderColor: accent, backgroundColor: name === 'use' ? accent : tint },
        style,
      ]}
    />
  );
}

export function PlannedMark({ style }: { style?: StyleProp<ViewStyle> }) {
  const { soonBar, surface } = useColors();
  return (
    <View style={[styles.diamond, { backgroundColor: soonBar, borderColor: surface }, style]} />
  );
}

/** An end that lies off the axis is cut square and gets an arrow. */
export function TimelineBar({ name, bar }: { name: BarName; bar: Bar }) {
  const { start, end, startsEarlier, endsLater } = spanOf(bar, useCurrentYear());
  return (
    <View style={styles.lane}>
      <Stripe
        name={name}
        style={[
          { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
          startsEarlier && styles.cutLeft,
          endsLater && styles.cutRight,
        ]}
      />
      {startsEarlier && (
        <View style={[styles.arrow, { right: '100%' }]}>
          <Icon name="chevron-double-left" size={ARROW_SIZE} />
        </View>
      )}
      {endsLater && (
        <View style={[styles.arrow, { left: '100%' }]}>
          <Icon name="chevron-double-right" size={ARROW_SIZE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diamond: { width: 12, height: 12, borderWidth: 1, transform: [{ rotate: '45deg' }] },
  lane: { height: HEIGHT },
  stripe: { height: HEIGHT, borderWidth: 1, borderRadius: HEIGHT / 2 },
  cutLeft: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  arrow: {
    position: 'absolute',
    top: (HEIGHT - ARROW_SIZE) / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
  },
});
