import { StyleSheet, View } from 'react-native';
import type { StatusGroup } from '../../domain/timing/order';
import { useText } from '../../text/TextProvider';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { STATUS_LOOKS } from '../item/looks';

export function StatusHeading({ group: { status, items } }: { group: StatusGroup }) {
  const text = useText();
  const { icon, ink } = STATUS_LOOKS[status];
  const count = text.common.items(items.length);
  return (
    <View
      accessible
      role="heading"
      aria-label={text.common.sentence([text.status[status], count])}
      style={[layout.wrap, styles.heading]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text variant="bodyStrong" color={ink}>
        {text.status[status]}
      </Text>
      <Hint>{count}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', paddingVertical: space.s } });
