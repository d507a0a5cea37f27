import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useColors, type ColorRole } from './theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'accent' }: Props) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
