import { StyleSheet, View } from 'react-native';
import { AXIS_REACH_YEARS } from '../../domain/plan/timeline';
import { BAR_NAMES } from '../../domain/timing/timing';
import { useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Heading, Text } from '../../ui/Text';
import { layout, radius, space, useColors } from '../../ui/theme';
import { Stripe } from './TimelineBar';

// The timeline looks like one card, but its rows are virtualised between this head and foot.

export function TimelineHead() {
  const text = useText();
  return (
    <Card style={styles.head}>
      <View style={layout.spread}>
        <Heading>{text.plan.timeline}</Heading>
        <View aria-hidden style={[layout.wrap, layout.shrink]}>
          {BAR_NAMES.map((name) => (
            <View key={name} style={layout.tightRow}>
              <Stripe name={name} style={styles.swatch} />
              <Text variant="caption" color="muted">
                {text.bar.shortTitle[name]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Axis />
    </Card>
  );
}

export function TimelineFoot() {
  return (
    <Card style={styles.foot}>
      <Axis />
    </Card>
  );
}

function Axis() {
  const text = useText();
  const colors = useColors();
  const currentYear = useCurrentYear();
  return (
    <View aria-hidden style={layout.tightRow}>
      <Text variant="caption" color="muted" style={layout.fill}>
        {currentYear - AXIS_REACH_YEARS}
      </Text>
      <View style={[styles.thisYear, { backgroundColor: colors.text }]}>
        <Text variant="caption" color="surface">
          {text.bar.thisYear}
        </Text>
      </View>
      <Text variant="caption" color="muted" style={styles.lastYear}>
        {currentYear + AXIS_REACH_YEARS}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  foot: { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  swatch: { width: 16 },
  thisYear: { paddingHorizontal: space.s, borderRadius: radius.round },
  lastYear: { flex: 1, textAlign: 'right' },
});
