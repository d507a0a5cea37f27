import { useState, type ReactNode } from 'react';
import type { Draft } from '../../domain/item/draft';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { SelectField } from '../../ui/SelectField';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { MakerPicker } from './MakerPicker';

type MakerValue = Pick<Draft, 'makerId' | 'makerFree'>;

interface Props {
  kindId: string | null;
  value: MakerValue;
  onChange: (value: MakerValue) => void;
  nameError?: string;
  badge?: ReactNode;
}

export function MakerField({
  kindId,
  value: { makerId, makerFree },
  onChange,
  nameError,
  badge,
}: Props) {
  const text = useText();
  const maker = useCatalog().maker(makerId);
  const [picking, setPicking] = useState(false);
  // "Other / unknown" with no name is stored just like no choice at all.
  const [touched, setTouched] = useState(false);
  const isOther = maker === null && (touched || makerFree !== '');
  const otherLabel = isOther ? text.form.otherMaker : null;

  function change(value: MakerValue) {
    setTouched(true);
    setPicking(false);
    onChange(value);
  }

  return (
    <>
      <SelectField
        label={text.fields.makerId}
        badge={badge}
        value={maker ? text.catalog.maker(maker) : otherLabel}
        onPress={() => setPicking(true)}
      />
      {isOther && (
        <TextField
          label={text.fields.makerFree}
          placeholder={text.form.optional}
          error={nameError}
          text={makerFree}
          onChangeText={(typed) => change({ makerId: null, makerFree: typed })}
        />
      )}
      {picking && (
        <Sheet title={text.form.chooseMaker} onClose={() => setPicking(false)}>
          <MakerPicker
            kindId={kindId}
            onPick={(picked) => change({ makerId: picked, makerFree })}
          />
        </Sheet>
      )}
    </>
  );
}
