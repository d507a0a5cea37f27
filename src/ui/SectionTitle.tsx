import { StyleSheet } from 'react-native';
import { Heading } from './Text';
import { space } from './theme';

/** Names the cards or rows below it. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <Heading variant="bodyStrong" color="muted" style={styles.title}>
      {children}
    </Heading>
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: space.s } });
