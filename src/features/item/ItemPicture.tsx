import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { useCatalog } from '../../storage/InventoryProvider';
import { photoPath } from '../../storage/photoFiles';
import { Icon } from '../../ui/Icon';
import { radius, useColors } from '../../ui/theme';
import { Picture } from '../picture/Picture';
import { iconOf } from './looks';

/** The item's photo, or its kind's icon if it has none or the file is missing. */
export function ItemPicture({ item: { photoUri, kindId }, size }: { item: Item; size: number }) {
  const catalog = useCatalog();
  const colors = useColors();
  // The name rather than a flag, because a list reuses this component for other items.
  const [missingPhoto, setMissingPhoto] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.tint }]}>
      {photoUri === null || photoUri === missingPhoto ? (
        <Icon name={iconOf(catalog.kind(kindId))} size={size * 0.58} />
      ) : (
        <Picture
          path={photoPath(photoUri)}
          onError={() => setMissingPhoto(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
