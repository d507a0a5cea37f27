import { useText } from '../text/TextProvider';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout } from './theme';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  value: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen on a sheet. */
export function SelectField({ value, icon, onPress, ...field }: Props) {
  const text = useText();
  const box = useFieldBox(field.error);
  const shown = value ?? text.common.choose;
  return (
    <Field {...field}>
      <Touchable
        label={text.common.sentence([field.label, shown])}
        onPress={onPress}
        style={[layout.row, box]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value === null ? 'muted' : 'text'} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>
    </Field>
  );
}
