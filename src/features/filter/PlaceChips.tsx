import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  ALL_PLACES,
  NO_PLACE,
  placeKey,
  placesOf,
  type PlaceChoice,
} from '../../domain/item/places';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useWording } from '../../text/useWording';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/theme';
import { useChangeFilter, useChosenPlace } from './FilterProvider';

export function PlaceChips() {
  const wording = useWording();
  const chosen = useChosenPlace();
  const changeFilter = useChangeFilter();
  const choices = usePlaceChoices(chosen);
  if (choices.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={[ALL_PLACES, ...choices]}
      keyExtractor={(place) => JSON.stringify(place)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
      renderItem={({ item: place }) => (
        <Chip
          label={wording.place(place)}
          selected={placeKey(place) === placeKey(chosen)}
          onPress={() => changeFilter({ place })}
        />
      )}
    />
  );
}

/** None for someone who has named no place. The chosen one stays even once it is empty. */
function usePlaceChoices(chosen: PlaceChoice): string[] {
  const itemsInUse = useItemsInUse();
  const inUse = useMemo(() => {
    const items = itemsInUse.map(({ item }) => item);
    const named = placesOf(items);
    const hasBoth = named.length > 0 && items.some(({ place }) => place === null);
    return hasBoth ? [...named, NO_PLACE] : named;
  }, [itemsInUse]);

  if (chosen === ALL_PLACES || inUse.map(placeKey).includes(placeKey(chosen))) return inUse;
  return [chosen, ...inUse];
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.l },
  chips: { gap: space.s, paddingHorizontal: space.l },
});
