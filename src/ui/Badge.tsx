import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, radius, space, useColors, type ColorRole } from './theme';

interface Props {
  label: string;
  icon: IconName;
  ink: ColorRole;
  ground: ColorRole;
}

export function Badge({ label, icon, ink, ground }: Props) {
  const colors = useColors();
  return (
    <View style={[layout.tightRow, styles.badge, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="detailStrong" color={ink} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
