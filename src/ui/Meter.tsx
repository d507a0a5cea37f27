import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorRole } from './theme';

interface Props {
  /** From 0 to 1. */
  fill: number;
  color: ColorRole;
  height: number;
}

export function Meter({ fill, color, height }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.rounded, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.rounded,
          { height, width: `${fill * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: radius.round, overflow: 'hidden' } });
