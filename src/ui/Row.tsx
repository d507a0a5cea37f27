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
  /** A short fact on the label's own line. */
  aside?: string | null;
  detail?: string | null;
  /** An answer is set in bold, and an alarm in red as well. */
  tone?: 'plain' | 'answer' | 'alarm';
  /** Marks a row that opens a web page. */
  external?: boolean;
  disabled?: boolean;
}

export function Row({
  label,
  onPress,
  icon,
  aside,
  detail,
  tone = 'plain',
  external,
  disabled,
}: Props) {
  const text = useText();
  return (
    <Touchable
      label={text.common.sentence([label, aside, detail])}
      role={external ? 'link' : 'button'}
      onPress={onPress}
      disabled={disabled}
      style={[layout.row, styles.row]}
    >
      {icon && <Icon name={icon} color={tone === 'alarm' ? 'past' : 'accent'} />}
      <View style={layout.fill}>
        <Text>
          <Text
            variant={tone === 'plain' ? 'body' : 'bodyStrong'}
            color={tone === 'alarm' ? 'past' : 'text'}
          >
            {label}
          </Text>
          {aside && ` · ${aside}`}
        </Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      <Icon name={external ? 'open-in-new' : 'chevron-right'} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48, paddingVertical: space.s } });
