import { useState } from 'react';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { SelectField } from '../../ui/SelectField';
import { iconOf } from '../item/looks';
import { KindSheet } from '../pickers/KindPicker';
import { MakerField } from '../pickers/MakerField';
import type { ConfirmedLabel } from '../scan/Review';
import { ScanSheet } from '../scan/ScanSheet';
import type { Form } from './useDraft';
import { YearFields } from './YearFields';

export function BasicFields({ form }: { form: Form }) {
  const text = useText();
  const { draft, change, errorFor } = form;
  const kind = useCatalog().kind(draft.kindId);
  const [sheet, setSheet] = useState<'kind' | 'scan' | null>(null);
  const closeSheet = () => setSheet(null);

  // What the label lacks must not erase what the form already has.
  function fillFromLabel({ kindId, makerId, makerFree, model, mfgYear }: ConfirmedLabel) {
    change({ kindId });
    if (makerId !== null || makerFree !== '') change({ makerId, makerFree });
    if (model !== '') change({ model });
    if (mfgYear !== null) change({ mfgYear });
    closeSheet();
  }

  return (
    <>
      <SelectField
        label={text.fields.kindId}
        icon={iconOf(kind)}
        value={text.catalog.kind(kind)}
        onPress={() => setSheet('kind')}
      />
      <YearFields form={form} />
      <MakerField
        kindId={kind.id}
        value={draft}
        onChange={change}
        nameError={errorFor('makerFree')}
      />
      <Button
        label={text.form.scanLabel}
        icon="line-scan"
        look="secondary"
        onPress={() => setSheet('scan')}
      />

      {sheet === 'kind' && (
        <KindSheet onPick={(kindId) => change({ kindId })} onClose={closeSheet} />
      )}
      {sheet === 'scan' && (
        <ScanSheet kindId={kind.id} onConfirm={fillFromLabel} onClose={closeSheet} />
      )}
    </>
  );
}
