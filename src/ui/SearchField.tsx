import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../text/TextProvider';
import { Icon } from './Icon';
import { Input } from './Input';
import { layout, MIN_TOUCH_SIZE, radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: Props) {
  const text = useText();
  const colors = useColors();
  // Clearing makes the input anew, and the new one has to take the keyboard over.
  const [justCleared, setJustCleared] = useState(false);

  function change(next: string) {
    setJustCleared(next === '');
    onChange(next);
  }
  return (
    <View style={[layout.tightRow, styles.field, { backgroundColor: colors.track }]}>
      <Icon name="magnify" size={22} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        text={query}
        onChangeText={change}
        autoFocus={justCleared}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <Touchable label={text.common.clear} onPress={() => change('')} style={styles.clear}>
          <Icon name="close-circle" size={20} color="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: space.m, borderRadius: radius.control },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
