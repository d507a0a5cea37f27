import { useState } from 'react';
import { useText } from '../../text/TextProvider';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { WarrantySheet } from '../warranty/WarrantySheet';
import type { Form } from './useDraft';

/** What helps on the day that it breaks. */
export function ServiceFields({ form: { draft, change, textField } }: { form: Form }) {
  const { form, fields, dates } = useText();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label={fields.warrantyEnd}
        value={draft.warrantyEnd && dates.day(draft.warrantyEnd)}
        onPress={() => setPicking(true)}
      />
      <TextField {...textField('shopPhone')} inputMode="tel" placeholder={form.optional} />
      <TextField {...textField('note')} placeholder={form.hints.note} multiline />
      {picking && (
        <WarrantySheet
          end={draft.warrantyEnd}
          onDone={(warrantyEnd) => change({ warrantyEnd })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
