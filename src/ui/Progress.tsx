import { ActivityIndicator, View } from 'react-native';
import { Meter } from './Meter';
import { Hint } from './Text';
import { layout, useColors } from './theme';

interface Props {
  label: string;
  /** Zero while it is not known. */
  percent?: number;
}

export function Progress({ label, percent = 0 }: Props) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={percent > 0 ? `${percent}%` : undefined}
      style={layout.tightStack}
    >
      <View style={layout.row}>
        <ActivityIndicator color={colors.accent} />
        <Hint style={layout.fill}>{label}</Hint>
      </View>
      {percent > 0 && <Meter fill={percent / 100} color="accent" height={6} />}
    </View>
  );
}
