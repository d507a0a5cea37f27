import { StyleSheet, View } from 'react-native';
import { useText } from '../text/TextProvider';
import { Icon, type IconName } from './Icon';
import { Hint, Text } from './Text';
import { layout, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  detail?: string;
  /** Marks a row that opens a web page. */
  external?: boolean;
  disabled?: boolean;
}

export function Row({ label, onPress, icon, detail, external, disabled }: Props) {
  const text = useText();
  return (
    <Touchable
      label={detail ? text.common.sentence([label, detail]) : label}
      role={external ? 'link' : 'button'}
      onPress={onPress}
      disabled={disabled}
      style={[layout.row, styles.row]}
    >
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <Text>{label}</Text>
        {detail !== undefined && <Hint>{detail}</Hint>}
      </View>
      <Icon name={external ? 'open-in-new' : 'chevron-right'} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingVertical: space.s } });
