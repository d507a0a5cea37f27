import { View } from 'react-native';
import { ALL_PLACES } from '../../domain/item/places';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useChangeFilter, useChosenPlace } from './FilterProvider';

/** Names the chosen place on a screen that has no chips, and offers the way back to all. */
export function PlaceLine() {
  const { list } = useText();
  const wording = useWording();
  const place = useChosenPlace();
  const changeFilter = useChangeFilter();
  if (place === ALL_PLACES) return null;

  return (
    <View style={layout.spread}>
      <Text variant="bodyStrong">{list.showing(wording.place(place))}</Text>
      <Link
        icon="filter-remove-outline"
        label={list.showAllPlaces}
        onPress={() => changeFilter({ place: ALL_PLACES })}
      />
    </View>
  );
}
