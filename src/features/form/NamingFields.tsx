import { useMemo } from 'react';
import { View } from 'react-native';
import { placesOf } from '../../domain/item/suggestions';
import { indexByNames, search } from '../../domain/search/matching';
import { useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';
import type { Form } from './useDraft';

const MAX_PLACES_OFFERED = 8;

/** What tells an item from others of its kind. */
export function NamingFields({ form: { draft, change, textField } }: { form: Form }) {
  const { hints } = useText().form;
  const offers = usePlaceOffers(draft.place);

  return (
    <>
      <TextField {...textField('name')} placeholder={hints.name} />
      <TextField {...textField('model')} placeholder={hints.model} autoCapitalize="characters" />
      <TextField {...textField('place')} placeholder={hints.place} />
      {offers.length > 0 && (
        <View style={layout.wrap}>
          {offers.map((place) => (
            <Chip
              key={place}
              label={place}
              selected={place === draft.place}
              onPress={() => change({ place })}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** The places already in use, narrowed down while a name is half typed. */
function usePlaceOffers(typed: string): string[] {
  const items = useItems();
  const index = useMemo(() => indexByNames(placesOf(items), (place) => [place]), [items]);
  const isComplete = index.some(({ value }) => value === typed);
  return search(index, isComplete ? '' : typed).slice(0, MAX_PLACES_OFFERED);
}
