import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors, type ColorRole } from './theme';

export function Card({ style, ground = 'surface', ...props }: ViewProps & { ground?: ColorRole }) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors[ground] }, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function RowsCard({ children, ground }: { children: ReactNode; ground?: ColorRole }) {
  return (
    <Card ground={ground} style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One slice of what looks like a single card, but is made of a virtualised list's rows. */
export function CardSlice({
  part,
  style,
  ...props
}: ViewProps & { part: 'top' | 'middle' | 'bottom' }) {
  return <Card style={[styles.slice, styles[part], style]} {...props} />;
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.track }} />;
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radius.card },
  rows: { gap: 0, paddingVertical: 0 },
  slice: { gap: space.xs },
  top: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  middle: { paddingVertical: 0, borderRadius: 0 },
  bottom: { paddingTop: 0, marginBottom: space.m, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
