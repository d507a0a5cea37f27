import { StyleSheet, View } from 'react-native';
import { useText } from '../../text/TextProvider';
import { Icon } from '../../ui/Icon';
import { Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';

export function PrivacyLine() {
  const text = useText();
  return (
    <View style={[layout.tightRow, styles.centred]}>
      <Icon name="lock-outline" size={18} color="muted" />
      <Hint style={layout.shrink}>{text.scan.staysOnPhone}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
