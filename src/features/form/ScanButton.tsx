import { useState } from 'react';
import type { FormInProgress } from '../../storage/cameraWork';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import type { ConfirmedLabel } from '../scan/Review';
import { ScanSheet } from '../scan/ScanSheet';
import type { Form } from './useDraft';

interface Props {
  form: Form;
  inProgress: FormInProgress;
  /** A label that was photographed while Android ended the app. */
  recovered: string | null;
}

export function ScanButton({ form: { draft, change }, inProgress, recovered }: Props) {
  const text = useText();
  const [scan, setScan] = useState<Pick<Props, 'recovered'> | null>(
    recovered === null ? null : { recovered },
  );

  // What the label lacks must not erase what the form already has.
  function fill({
    kindId,
    name,
    makerId,
    makerFree,
    model,
    mfgYear,
    customUseYears,
  }: ConfirmedLabel) {
    change({ kindId, name: draft.name || (name ?? '') });
    if (makerId !== null || makerFree !== '') change({ makerId, makerFree });
    if (model !== '') change({ model });
    if (mfgYear !== null) change({ mfgYear });
    if (customUseYears !== null) change({ customUseYears: String(customUseYears) });
    setScan(null);
  }

  return (
    <>
      <Button
        label={text.form.scanLabel}
        icon="line-scan"
        look="secondary"
        onPress={() => setScan({ recovered: null })}
      />
      {scan && (
        <ScanSheet
          form={inProgress}
          recovered={scan.recovered}
          onConfirm={fill}
          onClose={() => setScan(null)}
        />
      )}
    </>
  );
}
