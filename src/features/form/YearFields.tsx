import { StyleSheet, View } from 'react-native';
import { isMadeAfterPurchase, isReplacedBeforeItsYears } from '../../domain/item/item';
import { EARLIEST_YEAR } from '../../domain/item/limits';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { Hint } from '../../ui/Text';
import { layout, space, useLargeText } from '../../ui/theme';
import { YearWheel } from '../../ui/YearWheel';
import { AgeChoice } from '../pickers/AgeChoice';
import type { Form } from './useDraft';

type YearField = 'purchaseYear' | 'mfgYear' | 'replacedYear';

export function YearFields({ form }: { form: Form }) {
  const text = useText();
  const largeText = useLargeText();
  const { draft, change, errorFor } = form;
  const noYearError = errorFor('years');

  return (
    <View style={layout.tightStack}>
      <Hint>{text.several.howOld}</Hint>
      <AgeChoice age={draft} onChange={change} />
      <View style={largeText ? layout.stack : styles.sideBySide}>
        <View style={!largeText && layout.fill}>
          <Wheel form={form} field="purchaseYear" />
        </View>
        <View style={!largeText && layout.fill}>
          <Wheel form={form} field="mfgYear" />
        </View>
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
      {draft.replacedYear !== null && <Wheel form={form} field="replacedYear" />}
      {isReplacedBeforeItsYears(draft) && (
        <Notice tone="warning" message={text.form.replacedTooEarly} />
      )}
    </View>
  );
}

function Wheel({ form: { draft, change, errorFor }, field }: { form: Form; field: YearField }) {
  const label = useText().fields[field];
  const currentYear = useCurrentYear();
  return (
    <Field label={label} error={errorFor(field)}>
      <YearWheel
        label={label}
        year={draft[field]}
        earliest={EARLIEST_YEAR}
        latest={currentYear}
        // Leaving the history is "Bring it back", which asks about the successor.
        required={field === 'replacedYear'}
        onChange={(year) => change({ [field]: year })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
});
