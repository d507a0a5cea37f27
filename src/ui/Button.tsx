import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, radius, space, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'tint', ink: 'accent' },
  danger: { ground: 'pastTint', ink: 'past' },
} satisfies Record<string, { ground: ColorRole; ink: ColorRole }>;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, onPress, look = 'primary', icon, disabled }: Props) {
  const colors = useColors();
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[ground] }]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="bodyStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({ label, onPress }: Pick<Props, 'label' | 'onPress'>) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.textButton}>
      <Text color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or one above the other when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={layout.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 50,
    maxWidth: '100%',
    padding: space.m,
    borderRadius: radius.control,
  },
  textButton: { justifyContent: 'center', paddingHorizontal: space.m },
  label: { flexShrink: 1, textAlign: 'center' },
});
