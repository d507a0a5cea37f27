import { useState } from 'react';
import type { Draft } from '../../domain/item/draft';
import { EARLIEST_YEAR } from '../../domain/item/limits';
import { findKinds } from '../../domain/label/findKinds';
import { parseLabel } from '../../domain/label/parseLabel';
import { onlyOne } from '../../domain/label/patterns';
import { useCatalog, useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { YearChoice } from '../../ui/YearChoice';
import { STATUS_LOOKS } from '../item/looks';
import { MakerField } from '../pickers/MakerField';
import { WidePicture } from '../picture/Picture';
import { KindChoice } from './KindChoice';
import { PrivacyLine } from './PrivacyLine';
import type { Reading } from './useScan';

type LabelValues = Pick<Draft, 'makerId' | 'makerFree' | 'model' | 'mfgYear'>;

export type ConfirmedLabel = LabelValues & { kindId: string };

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
  const [kindId, setKindId] = useState(initialKindId);
  const [triedToConfirm, setTriedToConfirm] = useState(false);

  const foundNothing = found.makerId === null && found.model === null && found.years.length === 0;
  const notFound = <Badge label={text.scan.notFound} {...STATUS_LOOKS.noData} />;
  const yearLabel =
    found.years.length > 1 ? text.scan.yearCandidates(found.years.length) : text.fields.mfgYear;

  function edit(changed: Partial<LabelValues>) {
    setValues({ ...values, ...changed });
    onEdit();
  }

  function confirm() {
    setTriedToConfirm(true);
    if (kindId !== null) onConfirm({ ...values, kindId });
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
            badge={found.makerId === null && notFound}
          />
          <TextField
            label={text.fields.model}
            badge={found.model === null && notFound}
            autoCapitalize="characters"
            text={values.model}
            onChangeText={(model) => edit({ model })}
          />
          <Field label={yearLabel} badge={found.years.length === 0 && notFound}>
            <YearChoice
              label={text.fields.mfgYear}
              likely={found.years}
              year={values.mfgYear}
              earliest={EARLIEST_YEAR}
              latest={currentYear}
              onChange={(mfgYear) => edit({ mfgYear })}
            />
          </Field>
          <KindChoice namedKinds={namedKinds} kindId={kindId} onChange={setKindId} />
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
