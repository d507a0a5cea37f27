import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.track }} />;
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radius.card },
  rows: { gap: 0, paddingVertical: 0 },
});
