import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ALL_PLACES } from '../../domain/item/places';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { IconButton } from '../../ui/Link';
import { LargeTitle, Text } from '../../ui/Text';
import { layout, MIN_TOUCH_SIZE } from '../../ui/theme';
import { useChosenPlace } from '../filter/FilterProvider';

/** The title of a tab that follows the chosen place and can be printed. */
export function TabTitle({ title, action }: { title: string; action?: ReactNode }) {
  const { list } = useText();
  const wording = useWording();
  const place = useChosenPlace();
  const hasItems = useItemsInUse().length > 0;
  return (
    <View style={[layout.row, { minHeight: MIN_TOUCH_SIZE }]}>
      <View style={layout.fill}>
        <LargeTitle>{title}</LargeTitle>
        {place !== ALL_PLACES && (
          <Text color="accent" variant="bodyStrong">
            {list.showing(wording.place(place))}
          </Text>
        )}
      </View>
      {action}
      {hasItems && <PrintButton />}
    </View>
  );
}

export function PrintButton() {
  const { print } = useText();
  return (
    <IconButton
      label={print.title}
      icon="printer-outline"
      onPress={() => router.navigate('/print')}
    />
  );
}
