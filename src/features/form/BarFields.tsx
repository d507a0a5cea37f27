import { useMemo } from 'react';
import { View } from 'react-native';
import { firstYearOfUse } from '../../domain/item/item';
import { yearsTypedBefore, type CustomYearsField } from '../../domain/item/suggestions';
import { timeItem } from '../../domain/timing/timing';
import { useCatalog, useCurrentYear, useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';
import { MiniBars } from '../item/MiniBars';
import { useWording } from '../item/useWording';
import type { Form } from './useDraft';

/** The bars as the form now stands, and the years that override them. */
export function BarFields({ form }: { form: Form }) {
  const text = useText();
  const wording = useWording();
  const timed = timeItem(form.details, useCatalog(), useCurrentYear());

  return (
    <>
      {firstYearOfUse(form.details) === null ? (
        <Hint>{text.form.barsNeedYear}</Hint>
      ) : (
        <View accessible aria-label={text.common.sentence(wording.spokenBars(timed))}>
          <MiniBars timed={timed} />
        </View>
      )}
      <Divider />
      <CustomYears form={form} field="customPartsYears" />
      <CustomYears form={form} field="customUseYears" />
      <Hint>{text.form.customYearsHint}</Hint>
    </>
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
