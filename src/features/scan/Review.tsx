import { useState } from 'react';
import type { Draft } from '../../domain/item/draft';
import type { ItemDetails } from '../../domain/item/item';
import { EARLIEST_YEAR } from '../../domain/item/limits';
import { findKinds } from '../../domain/label/findKinds';
import { parseLabel } from '../../domain/label/parseLabel';
import { onlyOne } from '../../domain/label/patterns';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckboxRow } from '../../ui/Checkbox';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { YearChoice } from '../../ui/YearChoice';
import { STATUS_LOOKS } from '../item/looks';
import type { PickedKind } from '../pickers/KindPicker';
import { MakerField } from '../pickers/MakerField';
import { WidePicture } from '../picture/Picture';
import { KindChoice } from './KindChoice';
import { PrivacyLine } from './PrivacyLine';
import type { Reading } from './useScan';

type LabelValues = Pick<Draft, 'makerId' | 'makerFree' | 'model' | 'mfgYear'>;

export type ConfirmedLabel = LabelValues & Pick<ItemDetails, 'kindId' | 'name' | 'customUseYears'>;

interface Props {
  reading: Reading;
  initialKindId: string | null;
  onEdit: () => void;
  onRetake: () => void;
  onConfirm: (label: ConfirmedLabel) => void;
}

export function Review({
  reading: { picture, lines },
  initialKindId,
  onEdit,
  onRetake,
  onConfirm,
}: Props) {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();

  const [found] = useState(() => parseLabel(lines ?? [], catalog.makers, currentYear));
  const [namedKinds] = useState(() => findKinds(lines ?? [], catalog.kinds));
  const [values, setValues] = useState<LabelValues>({
    makerId: found.makerId,
    makerFree: '',
    model: found.model ?? '',
    mfgYear: onlyOne(found.years),
  });
  const [picked, setPicked] = useState<PickedKind | null>(null);
  const kindId = picked?.kindId ?? initialKindId;
  const [triedToConfirm, setTriedToConfirm] = useState(false);

  // A published figure is not overridden unasked.
  const [useYearsChoice, setUseYearsChoice] = useState<boolean | null>(null);
  const takesUseYears = useYearsChoice ?? (kindId !== null && catalog.figures(kindId).use === null);

  const isMissing = {
    maker: found.makerId === null && values.makerId === null && values.makerFree === '',
    model: found.model === null && values.model === '',
    year: found.years.length === 0 && values.mfgYear === null,
  };
  const foundNothing =
    isMissing.maker && isMissing.model && isMissing.year && found.useYears === null;
  const notFound = (
    <Badge label={text.scan.notFound} ground="background" {...STATUS_LOOKS.noData} />
  );
  const yearLabel =
    found.years.length > 1 ? text.scan.yearCandidates(found.years.length) : text.fields.mfgYear;

  function edit(changed: Partial<LabelValues>) {
    setValues({ ...values, ...changed });
    onEdit();
  }

  function confirm() {
    setTriedToConfirm(true);
    if (kindId !== null)
      onConfirm({
        ...values,
        kindId,
        name: picked?.name ?? null,
        customUseYears: takesUseYears ? found.useYears : null,
      });
  }

  return (
    <>
      <Page>
        <WidePicture path={picture} label={text.scan.photo} />
        <PrivacyLine />
        {foundNothing && (
          <Notice
            tone="warning"
            message={lines ? text.scan.nothingFound : text.scan.readingFailed}
          />
        )}
        <Card>
          <MakerField
            kindId={kindId}
            value={values}
            onChange={edit}
            year={values.mfgYear}
            badge={isMissing.maker && notFound}
          />
          <TextField
            label={text.fields.model}
            badge={isMissing.model && notFound}
            autoCapitalize="characters"
            text={values.model}
            onChangeText={(model) => edit({ model })}
          />
          <Field label={yearLabel} badge={isMissing.year && notFound}>
            <YearChoice
              label={text.fields.mfgYear}
              likely={found.years}
              year={values.mfgYear}
              earliest={EARLIEST_YEAR}
              latest={currentYear}
              onChange={(mfgYear) => edit({ mfgYear })}
            />
          </Field>
          <KindChoice namedKinds={namedKinds} kindId={kindId} onChange={setPicked} />
          {found.useYears !== null && (
            <CheckboxRow
              label={text.scan.takeUseYears(found.useYears)}
              ticked={takesUseYears}
              onChange={setUseYearsChoice}
            />
          )}
        </Card>
        <Hint>{text.scan.nothingSavedYet}</Hint>
      </Page>
      <Footer>
        {triedToConfirm && kindId === null && <Notice message={text.scan.needsKind} />}
        <ButtonRow>
          <Button label={text.scan.retake} look="secondary" onPress={onRetake} />
          <Button label={text.scan.confirm} onPress={confirm} />
        </ButtonRow>
      </Footer>
    </>
  );
}
