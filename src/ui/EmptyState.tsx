import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors.tint }]}>
        <Icon name={icon} size={44} />
      </View>
      <Heading variant="title" style={styles.centred}>
        {title}
      </Heading>
      <Text color="muted" style={styles.centred}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: space.m, paddingTop: 2 * space.xl, paddingBottom: space.l },
  disc: { alignSelf: 'center', padding: space.xl, borderRadius: radius.round },
  centred: { textAlign: 'center' },
});
