import { useMemo } from 'react';
import { View } from 'react-native';
import { yearsTypedBefore, type CustomYearsField } from '../../domain/item/suggestions';
import { useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { Fold } from '../../ui/Fold';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';
import type { Form } from './useDraft';

const FIELDS: CustomYearsField[] = ['customUseYears', 'customPartsYears'];

/** The years that override the published ones. Folded away unless they matter. */
export function CustomYearsFields({ form }: { form: Form }) {
  const text = useText();
  const matter = FIELDS.some((field) => form.draft[field] !== '' || form.focus === field);
  return (
    <Fold look="heading" label={text.form.customYears} heldOpen={matter}>
      <Hint>{text.form.customYearsHint}</Hint>
      {FIELDS.map((field) => (
        <CustomYears key={field} form={form} field={field} />
      ))}
    </Fold>
  );
}

function CustomYears({ form, field }: { form: Form; field: CustomYearsField }) {
  const text = useText();
  const items = useItems();
  const { kindId, makerId, makerFree } = form.details;
  const typedBefore = useMemo(
    () => yearsTypedBefore(items, { kindId, makerId, makerFree }, field),
    [items, kindId, makerId, makerFree, field],
  );
  const offers = form.draft[field] === '' ? typedBefore : [];

  return (
    <>
      <TextField {...form.textField(field)} inputMode="decimal" placeholder={text.form.optional} />
      {offers.length > 0 && (
        <View style={layout.wrap}>
          {offers.map((years) => (
            <Chip
              key={years}
              label={text.form.typedBefore(years)}
              onPress={() => form.change({ [field]: String(years) })}
            />
          ))}
        </View>
      )}
    </>
  );
}
