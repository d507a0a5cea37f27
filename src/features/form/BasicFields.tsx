import { useState } from 'react';
import { View } from 'react-native';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Link } from '../../ui/Link';
import { Notice } from '../../ui/Notice';
import { SelectField } from '../../ui/SelectField';
import { iconOf } from '../item/looks';
import { KindSheet } from '../pickers/KindPicker';
import { MakerField } from '../pickers/MakerField';
import type { Form } from './useDraft';
import { YearFields } from './YearFields';

export function BasicFields({ form }: { form: Form }) {
  const text = useText();
  const { draft, change, errorFor } = form;
  const kind = useCatalog().kind(draft.kindId);
  const [picking, setPicking] = useState(false);

  return (
    <>
      <SelectField
        label={text.fields.kindId}
        icon={iconOf(kind)}
        value={text.catalog.kind(kind)}
        onPress={() => setPicking(true)}
      />
      <CarriedOverYears form={form} />
      <YearFields form={form} />
      <MakerField
        kindId={kind.id}
        year={draft.mfgYear ?? draft.purchaseYear}
        value={draft}
        onChange={change}
        nameError={errorFor('makerFree')}
      />
      {picking && (
        <KindSheet
          onPick={({ kindId, name }) => change({ kindId, name: draft.name || (name ?? '') })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Custom years that were typed for another kind go on overriding this one's, so they are pointed out. */
function CarriedOverYears({ form: { draft, change } }: { form: Form }) {
  const text = useText();
  const years = draft.customUseYears + draft.customPartsYears;
  const [typed, setTyped] = useState({ years, forKindId: draft.kindId });
  if (years !== typed.years) setTyped({ years, forKindId: draft.kindId });
  if (years === '' || typed.forKindId === draft.kindId) return null;

  return (
    <View>
      <Notice tone="warning" message={text.form.customYearsRemain} />
      <Link
        icon="eraser"
        label={text.form.clearCustomYears}
        onPress={() => change({ customUseYears: '', customPartsYears: '' })}
      />
    </View>
  );
}
