import { useState } from 'react';
import { View } from 'react-native';
import type { Kind } from '../../catalog/types';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { layout } from '../../ui/theme';
import { KindSheet, type PickedKind } from '../pickers/KindPicker';

interface Props {
  namedKinds: Kind[];
  kindId: string | null;
  onChange: (picked: PickedKind) => void;
}

/** The kinds that the label names, then the picker for any other. */
export function KindChoice({ namedKinds, kindId, onChange }: Props) {
  const text = useText();
  const catalog = useCatalog();
  const [picking, setPicking] = useState(false);
  const offered =
    kindId === null ? namedKinds : [...new Set([...namedKinds, catalog.kind(kindId)])];

  return (
    <Field label={text.fields.kindId}>
      <View style={layout.wrap}>
        {offered.map((kind) => (
          <Chip
            key={kind.id}
            label={text.catalog.kind(kind)}
            selected={kind.id === kindId}
            onPress={() => onChange({ kindId: kind.id })}
          />
        ))}
        <Chip
          label={offered.length > 0 ? text.scan.otherKind : text.form.chooseKind}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && <KindSheet onPick={onChange} onClose={() => setPicking(false)} />}
    </Field>
  );
}
