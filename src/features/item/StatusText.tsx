import { View } from 'react-native';
import type { ItemStatus } from '../../domain/timing/timing';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { STATUS_LOOKS } from './looks';

/** Words in a status's colour, with its icon, so that colour never stands alone. */
export function StatusText({ status, label }: { status: ItemStatus; label: string }) {
  const { icon, ink } = STATUS_LOOKS[status];
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="detailStrong" color={ink} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}
