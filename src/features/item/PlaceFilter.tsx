import { createContext, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { placesOf } from '../../domain/item/suggestions';
import { useProvided } from '../../services/useProvided';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/theme';

interface Filter {
  places: string[];
  /** Null stands for every place. */
  place: string | null;
  choose: (place: string | null) => void;
}

const PlaceFilterContext = createContext<Filter | null>(null);

export const usePlaceFilter = () => useProvided(PlaceFilterContext);

/** List and Plan share one choice, so that a shop is chosen once. */
export function PlaceFilterProvider({ children }: { children: ReactNode }) {
  const itemsInUse = useItemsInUse();
  const places = useMemo(() => placesOf(itemsInUse.map(({ item }) => item)), [itemsInUse]);
  const [place, choose] = useState<string | null>(null);
  // A place disappears with its last item, and must not go on hiding the rest.
  if (place !== null && !places.includes(place)) choose(null);
  return <PlaceFilterContext value={{ places, place, choose }}>{children}</PlaceFilterContext>;
}

export function PlaceFilter() {
  const { places, place, choose } = usePlaceFilter();
  const text = useText();
  if (places.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={[null, ...places]}
      keyExtractor={(option) => option ?? ''}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
      renderItem={({ item: option }) => (
        <Chip
          label={option ?? text.list.allPlaces}
          selected={option === place}
          onPress={() => choose(option)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.l },
  chips: { gap: space.s, paddingHorizontal: space.l },
});
