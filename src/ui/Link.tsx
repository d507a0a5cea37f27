import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, type ColorRole } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** For a screen reader, where the label leans on what stands beside it. */
  spoken?: string;
}

/** A small action within a card. */
export function Link({ label, icon, onPress, spoken = label }: Props) {
  return (
    <Touchable label={spoken} onPress={onPress} style={[layout.tightRow, layout.shrink]}>
      <Icon name={icon} size={18} />
      <Text variant="detail" color="accent" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
}: Omit<Props, 'spoken'> & { color?: ColorRole }) {
  return (
    <Touchable label={label} onPress={onPress} style={layout.centred}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
