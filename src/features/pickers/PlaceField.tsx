import { useMemo } from 'react';
import { View } from 'react-native';
import { placeKey, placesOf } from '../../domain/item/places';
import { indexByNames, search } from '../../domain/search/matching';
import { useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import type { FieldProps } from '../../ui/Field';
import type { InputProps } from '../../ui/Input';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';

const MAX_PLACES_OFFERED = 8;

/** A place, typed or tapped from those already in use. */
export function PlaceField(props: FieldProps & InputProps) {
  const { hints } = useText().form;
  const offers = usePlaceOffers(props.text);
  return (
    <>
      <TextField placeholder={hints.place} {...props} />
      {offers.length > 0 && (
        <View style={layout.wrap}>
          {offers.map((place) => (
            <Chip
              key={place}
              label={place}
              selected={placeKey(place) === placeKey(props.text)}
              onPress={() => props.onChangeText(place)}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** Narrowed down while a name is half typed. */
function usePlaceOffers(typed: string): string[] {
  const items = useItems();
  const index = useMemo(() => indexByNames(placesOf(items), (place) => [place]), [items]);
  const isComplete = index.some(({ value }) => placeKey(value) === placeKey(typed));
  return search(index, isComplete ? '' : typed).slice(0, MAX_PLACES_OFFERED);
}
