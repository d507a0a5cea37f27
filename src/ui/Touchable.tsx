import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTapGuard } from './TapGuard';
import { MIN_TOUCH_SIZE } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, disabled, onPress, ...props }: Props) {
  const guard = useTapGuard();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={({ nativeEvent }) => guard.touchDown(nativeEvent)}
      onPress={(event) => guard.admitsTap() && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});
