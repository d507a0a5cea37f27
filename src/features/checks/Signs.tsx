import { StyleSheet, View } from 'react-native';
import type { Check } from '../../catalog/checks';
import { useText } from '../../text/TextProvider';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { useOpenPage } from '../web/useOpenPage';

/** What to look for, and who says so. */
export function Signs({ check: { type, signs, source } }: { check: Check }) {
  const text = useText();
  const openPage = useOpenPage();
  return (
    <View style={layout.tightStack}>
      <Text variant="bodyStrong">
        {signs.length > 0 ? text.checks.lead[type] : text.checks.replaceByAge}
      </Text>
      {signs.map((sign) => (
        <View key={sign.en} style={styles.sign}>
          <Text aria-hidden>•</Text>
          <Text style={layout.fill}>{text.catalog.note(sign)}</Text>
        </View>
      ))}
      <Link
        icon="open-in-new"
        label={text.catalog.publisher(source)}
        onPress={() => openPage(source.url)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sign: { flexDirection: 'row', gap: space.s } });
