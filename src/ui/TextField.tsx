import { StyleSheet } from 'react-native';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ label, error, badge, ...input }: FieldProps & InputProps) {
  const box = useFieldBox(error);
  return (
    <Field label={label} error={error} badge={badge}>
      <Input aria-label={label} style={[box, input.multiline && styles.multiline]} {...input} />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
