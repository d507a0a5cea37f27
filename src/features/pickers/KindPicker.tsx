import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { namesOfKind } from '../../catalog/names';
import { KIND_GROUPS } from '../../catalog/types';
import { indexByNames, search } from '../../domain/search/matching';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { OptionList } from '../../ui/OptionList';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { layout } from '../../ui/theme';
import { iconOf } from '../item/looks';

export function KindPicker({ onPick }: { onPick: (kindId: string) => void }) {
  const text = useText();
  const { kinds } = useCatalog();
  const [query, setQuery] = useState('');
  const index = useMemo(() => indexByNames(kinds, namesOfKind), [kinds]);

  const found = search(index, query);
  const sections = KIND_GROUPS.map((group) => ({
    title: text.catalog.groups[group],
    options: found
      .filter((kind) => kind.group === group)
      .map((kind) => ({ id: kind.id, label: text.catalog.kind(kind), icon: iconOf(kind) })),
  }));

  return (
    <>
      <View style={layout.margins}>
        <SearchField label={text.form.searchKinds} query={query} onChange={setQuery} />
      </View>
      <OptionList sections={sections} noMatchesHint={text.form.noKindHint} onPick={onPick} />
    </>
  );
}

export function KindSheet({
  onPick,
  onClose,
}: {
  onPick: (kindId: string) => void;
  onClose: () => void;
}) {
  const text = useText();
  return (
    <Sheet title={text.form.chooseKind} onClose={onClose}>
      <KindPicker
        onPick={(kindId) => {
          onPick(kindId);
          onClose();
        }}
      />
    </Sheet>
  );
}
