import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Draft } from '../../domain/item/draft';
import { recogniseName } from '../../domain/lists/recogniseName';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { SelectField } from '../../ui/SelectField';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';
import { MakerPicker } from './MakerPicker';

type MakerValue = Pick<Draft, 'makerId' | 'makerFree'>;

interface Props {
  kindId: string | null;
  /** The year that the parts bar starts in, since a maker's figure can depend on it. */
  year: number | null;
  value: MakerValue;
  onChange: (value: MakerValue) => void;
  nameError?: string;
  badge?: ReactNode;
}

export function MakerField({
  kindId,
  year,
  value: { makerId, makerFree },
  onChange,
  nameError,
  badge,
}: Props) {
  const text = useText();
  const catalog = useCatalog();
  const maker = catalog.maker(makerId);
  const [picking, setPicking] = useState(false);
  // "Other / unknown" with no name is stored just like no choice at all.
  const [touched, setTouched] = useState(false);
  const isOther = maker === null && (touched || makerFree !== '');
  const otherLabel = isOther ? text.form.otherMaker : null;
  const listedAfterAll = isOther ? catalog.maker(recogniseName(makerFree, catalog).makerId) : null;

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
      {listedAfterAll && (
        <View style={layout.wrap}>
          <Chip
            label={text.form.chooseListed(text.catalog.maker(listedAfterAll))}
            onPress={() => change({ makerId: listedAfterAll.id, makerFree: '' })}
          />
        </View>
      )}
      {picking && (
        <Sheet title={text.form.chooseMaker} onClose={() => setPicking(false)}>
          <MakerPicker
            kindId={kindId}
            year={year}
            onPick={(picked) => change({ makerId: picked, makerFree })}
            onPickOther={(typed) => change({ makerId: null, makerFree: typed || makerFree })}
          />
        </Sheet>
      )}
    </>
  );
}
