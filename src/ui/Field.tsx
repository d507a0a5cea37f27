import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';
import { Hint } from './Text';
import { layout, radius, space, useColors } from './theme';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown at the end of the label's line. */
  badge?: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, badge, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        <Hint>{label}</Hint>
        {badge}
      </View>
      {children}
      <Notice message={error} />
    </View>
  );
}

/** The outline that every control in a field has. */
export function useFieldBox(error?: string | null) {
  const colors = useColors();
  return [styles.box, { borderColor: error ? colors.past : colors.outline }];
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
