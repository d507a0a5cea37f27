import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { layout, MIN_TOUCH_SIZE, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
}

export function Chip({ label, onPress, selected = false }: Props) {
  const colors = useColors();
  const look = selected
    ? { backgroundColor: colors.tint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.track };
  return (
    <Touchable
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={[layout.tightRow, styles.chip, look]}
    >
      {selected && <Icon name="check" size={16} />}
      <Text
        variant={selected ? 'detailStrong' : 'detail'}
        color={selected ? 'accent' : 'text'}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
