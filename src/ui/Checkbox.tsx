import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { layout } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** What a screen reader says. */
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  /** Stands beside the box, and can be tapped with it. */
  children?: ReactNode;
}

export function Checkbox({ label, ticked, onChange, children }: Props) {
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={layout.row}
    >
      <Icon
        name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={ticked ? 'accent' : 'muted'}
      />
      {children && <View style={layout.fill}>{children}</View>}
    </Touchable>
  );
}

export function CheckboxRow(props: Omit<Props, 'children'>) {
  return (
    <Checkbox {...props}>
      <Text>{props.label}</Text>
    </Checkbox>
  );
}
