import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemDetails } from '../../domain/item/item';
import type { Bar } from '../../domain/timing/bar';
import { BAR_NAMES, type Timed } from '../../domain/timing/timing';
import { useText } from '../../text/TextProvider';
import { Hint } from '../../ui/Text';
import { layout, space, useLargeText } from '../../ui/theme';
import { BarMeter } from './BarMeter';
import { StatusText } from './StatusText';
import { useWording } from './useWording';

export function MiniBars({ timed }: { timed: Timed<ItemDetails> }) {
  const text = useText();
  return (
    <View style={layout.tightStack}>
      {BAR_NAMES.map((name) => (
        <MiniBar key={name} title={text.bar.shortTitle[name]} bar={timed[name]} />
      ))}
    </View>
  );
}

function MiniBar({ title, bar }: { title: string; bar: Bar | null }) {
  const text = useText();
  const wording = useWording();
  const largeText = useLargeText();
  const { fontScale } = useWindowDimensions();
  const meter = bar && <BarMeter bar={bar} height={6} />;
  const verdict = bar ? (
    <StatusText status={bar.status} label={wording.remaining(bar)} />
  ) : (
    <Hint>{text.bar.noFigure}</Hint>
  );

  if (largeText || !bar) {
    return (
      <View>
        <View style={layout.spread}>
          <Hint>{title}</Hint>
          {verdict}
        </View>
        {meter}
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Hint style={{ minWidth: text.bar.columnWidths.title * fontScale }}>{title}</Hint>
      <View style={layout.fill}>{meter}</View>
      <View style={[styles.verdict, { minWidth: text.bar.columnWidths.yearsLeft * fontScale }]}>
        {verdict}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  verdict: { alignItems: 'flex-end' },
});
