import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { layout, space } from './theme';

interface Props {
  /** Nothing is shown without one. */
  message: string | null | undefined;
  tone?: 'error' | 'warning';
}

/** A problem, shown where it arose and spoken when it appears. */
export function Notice({ message, tone = 'error' }: Props) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  const color = tone === 'error' ? 'past' : 'soon';
  return (
    <View style={styles.notice}>
      <Icon name="alert-circle-outline" size={20} color={color} />
      <Text role="alert" variant="detail" color={color} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { flexDirection: 'row', gap: space.s } });
