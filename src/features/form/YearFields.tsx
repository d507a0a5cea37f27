import { StyleSheet, View } from 'react-native';
import { isMadeAfterPurchase } from '../../domain/item/item';
import { EARLIEST_YEAR } from '../../domain/item/limits';
import { useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { Hint } from '../../ui/Text';
import { layout, space, useLargeText } from '../../ui/theme';
import { YearWheel } from '../../ui/YearWheel';
import type { Form } from './useDraft';

const YEAR_FIELDS = ['purchaseYear', 'mfgYear'] as const;

export function YearFields({ form: { draft, change, errorFor } }: { form: Form }) {
  const text = useText();
  const currentYear = useCurrentYear();
  const largeText = useLargeText();
  const noYearError = errorFor('years');

  return (
    <View style={layout.tightStack}>
      <View style={largeText ? layout.stack : styles.sideBySide}>
        {YEAR_FIELDS.map((field) => (
          <View key={field} style={!largeText && layout.fill}>
            <Field label={text.fields[field]} error={errorFor(field)}>
              <YearWheel
                label={text.fields[field]}
                year={draft[field]}
                earliest={EARLIEST_YEAR}
                latest={draft.replacedYear ?? currentYear}
                onChange={(year) => change({ [field]: year })}
              />
            </Field>
          </View>
        ))}
      </View>
      {noYearError ? <Notice message={noYearError} /> : <Hint>{text.form.yearsHint}</Hint>}
      {isMadeAfterPurchase(draft) && (
        <Notice tone="warning" message={text.form.madeAfterPurchase} />
      )}
      <SwitchRow
        label={text.fields.purchaseApprox}
        on={draft.purchaseApprox}
        onChange={(purchaseApprox) => change({ purchaseApprox })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
});
