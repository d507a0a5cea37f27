import { StyleSheet, View } from 'react-native';
import type { ItemDetails } from '../../domain/item/item';
import type { Bar } from '../../domain/timing/bar';
import { BAR_NAMES, type BarName, type Timed } from '../../domain/timing/timing';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Hint } from '../../ui/Text';
import { layout, space, useLargeText } from '../../ui/theme';
import { BarMeter } from './BarMeter';
import { StatusText } from './StatusText';

export function MiniBars({ timed }: { timed: Timed<ItemDetails> }) {
  const { shortTitle } = useText().bar;
  const largeText = useLargeText();
  const meter = (name: BarName) => timed[name] && <BarMeter bar={timed[name]} height={6} />;

  if (largeText) {
    return BAR_NAMES.map((name) => (
      <View key={name}>
        <View style={layout.spread}>
          <Hint>{shortTitle[name]}</Hint>
          <Verdict bar={timed[name]} />
        </View>
        {meter(name)}
      </View>
    ));
  }
  // By column, so that the bars line up in either language.
  return (
    <View style={styles.columns}>
      <View>
        {BAR_NAMES.map((name) => (
          <Hint key={name}>{shortTitle[name]}</Hint>
        ))}
      </View>
      <View style={layout.fill}>
        {BAR_NAMES.map((name) => (
          <View key={name} style={styles.meter}>
            {meter(name)}
          </View>
        ))}
      </View>
      <View style={styles.verdicts}>
        {BAR_NAMES.map((name) => (
          <Verdict key={name} bar={timed[name]} />
        ))}
      </View>
    </View>
  );
}

function Verdict({ bar }: { bar: Bar | null }) {
  const text = useText();
  const wording = useWording();
  return bar ? (
    <StatusText status={bar.status} label={wording.remaining(bar)} />
  ) : (
    <Hint>{text.bar.noFigure}</Hint>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.s },
  meter: { flex: 1, justifyContent: 'center' },
  verdicts: { minWidth: '42%', alignItems: 'flex-end' },
});
