import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { namesOfKind } from '../../catalog/names';
import { KIND_GROUPS } from '../../catalog/types';
import type { ItemDetails } from '../../domain/item/item';
import { MAX_LINE_LENGTH } from '../../domain/item/limits';
import { cleanLine, cutTo } from '../../domain/item/typedText';
import { recogniseName } from '../../domain/lists/recogniseName';
import { fold, indexByNames, search } from '../../domain/search/matching';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { OptionList } from '../../ui/OptionList';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { iconOf } from '../item/looks';

const OTHER_KIND_IDS = ['other-appliance', 'other-furniture'];

/** A kind, with the maker or the name that the search words also gave. */
export type PickedKind = Pick<ItemDetails, 'kindId'> &
  Partial<Pick<ItemDetails, 'makerId' | 'name'>>;

interface Props {
  onPick: (picked: PickedKind) => void;
  /** Stands above the kinds until the user searches. */
  header?: ReactNode;
}

export function KindPicker({ onPick, header }: Props) {
  const text = useText();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const index = useMemo(() => indexByNames(catalog.kinds, namesOfKind), [catalog]);

  const matches = search(index, query);
  // 象印の炊飯器 or 霧ヶ峰 is in no kind's words, but can be read as a list's line would be.
  const { kindId, makerId } = recogniseName(matches.length > 0 ? '' : query, catalog);
  const found =
    kindId === null || OTHER_KIND_IDS.includes(kindId) ? matches : [catalog.kind(kindId)];
  const sections = KIND_GROUPS.map((group) => ({
    title: text.catalog.groups[group],
    options: found
      .filter((kind) => kind.group === group)
      .map((kind) => ({ id: kind.id, label: text.catalog.kind(kind), icon: iconOf(kind) })),
  }));

  function pick(id: string) {
    // "Other" says nothing, so such an item is named as typed, unless that was the label itself.
    const typedTheLabel = fold(`${text.catalog.kind(catalog.kind(id))} そのた`).includes(
      fold(query),
    );
    onPick({
      kindId: id,
      makerId,
      name:
        OTHER_KIND_IDS.includes(id) && !typedTheLabel
          ? cutTo(cleanLine(query), MAX_LINE_LENGTH)
          : null,
    });
  }

  return (
    <>
      <View style={layout.margins}>
        <SearchField label={text.form.searchKinds} query={query} onChange={setQuery} />
      </View>
      <OptionList
        sections={sections}
        query={query}
        header={query === '' && header}
        onPick={pick}
        whenEmpty={
          <>
            <Hint>{text.form.noSuchKind}</Hint>
            <RowsCard>
              {OTHER_KIND_IDS.map(catalog.kind).map((kind) => (
                <Row
                  key={kind.id}
                  icon={iconOf(kind)}
                  label={text.form.addAsOther}
                  detail={text.catalog.kind(kind)}
                  onPress={() => pick(kind.id)}
                />
              ))}
            </RowsCard>
          </>
        }
      />
    </>
  );
}

export function KindSheet({ onPick, onClose }: Pick<Props, 'onPick'> & { onClose: () => void }) {
  const text = useText();
  return (
    <Sheet title={text.form.chooseKind} onClose={onClose}>
      <KindPicker
        onPick={(picked) => {
          onPick(picked);
          onClose();
        }}
      />
    </Sheet>
  );
}
