import { Switch, View } from 'react-native';
import { Text } from './Text';
import { layout, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, on, onChange }: Props) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={layout.row}
    >
      <Text style={layout.fill}>{label}</Text>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch value={on} trackColor={{ true: colors.accent, false: colors.outline }} />
      </View>
    </Touchable>
  );
}
