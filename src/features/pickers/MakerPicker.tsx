import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { searchWordsOfMaker } from '../../catalog/names';
import type { Maker } from '../../catalog/types';
import { indexByNames, search } from '../../domain/search/matching';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Divider } from '../../ui/Card';
import { OptionList, type Option } from '../../ui/OptionList';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';

interface Props {
  kindId: string | null;
  year: number | null;
  onPick: (makerId: string) => void;
  /** Gives what was searched for, so that it need not be typed again. */
  onPickOther: (typed: string) => void;
}

export function MakerPicker({ kindId, year, onPick, onPickOther }: Props) {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const [query, setQuery] = useState('');
  const index = useMemo(() => indexByNames(catalog.makers, searchWordsOfMaker), [catalog]);

  function optionFor(maker: Maker): Option {
    const figure =
      kindId === null ? null : catalog.figures(kindId).makerParts(maker.id, year ?? currentYear);
    return {
      id: maker.id,
      label: text.catalog.maker(maker),
      detail: figure ? text.form.hasOwnFigure(figure.years) : undefined,
    };
  }

  const found = search(index, query).map(optionFor);
  const idsOfKind = kindId === null ? [] : catalog.kind(kindId).makerIds;
  const sections = [
    {
      title: text.form.makersOfKind,
      options: idsOfKind.flatMap((makerId) => found.filter(({ id }) => id === makerId)),
    },
    {
      title: kindId === null ? text.fields.makerId : text.form.moreMakers,
      options: found.filter(({ id }) => !idsOfKind.includes(id)),
    },
  ];

  return (
    <>
      <View style={layout.margins}>
        <SearchField label={text.form.searchMakers} query={query} onChange={setQuery} />
        <Row label={text.form.otherMaker} onPress={() => onPickOther(query.trim())} />
        <Divider />
      </View>
      <OptionList
        sections={sections}
        query={query}
        whenEmpty={<Hint>{text.form.noSuchMaker}</Hint>}
        onPick={onPick}
      />
    </>
  );
}
