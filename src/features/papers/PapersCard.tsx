import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item, Photo } from '../../domain/item/item';
import { photosOf } from '../../domain/item/photos';
import { photoPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { AddingHeading } from '../../ui/AddingHeading';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout, radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Picture } from '../picture/Picture';
import { AddPaper } from './AddPaper';
import { PhotoViewer } from './PhotoViewer';

/** Every photo of an item: of the thing itself, its receipt and its warranty card. */
export function PapersCard({ item }: { item: Item }) {
  const { papers, fields } = useText();
  const colors = useColors();
  const [adding, setAdding] = useState(false);
  const [viewed, setViewed] = useState<Photo | null>(null);
  const photos = photosOf(item);

  return (
    <Card style={styles.card}>
      <AddingHeading
        title={fields.otherPhotos}
        addLabel={papers.add}
        onAdd={() => setAdding(true)}
      />
      <View style={layout.wrap}>
        {photos.map((photo) => (
          <Touchable
            key={photo.uri}
            label={papers.types[photo.type]}
            onPress={() => setViewed(photo)}
            style={styles.photo}
          >
            <Picture
              path={photoPath(photo.uri)}
              style={[styles.thumbnail, { backgroundColor: colors.tint }]}
            />
            <Text variant="caption" color="muted">
              {papers.types[photo.type]}
            </Text>
          </Touchable>
        ))}
      </View>

      {adding && <AddPaper itemId={item.id} onClose={() => setAdding(false)} />}
      {viewed && <PhotoViewer itemId={item.id} photo={viewed} onClose={() => setViewed(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  photo: { alignItems: 'center', paddingBottom: space.s },
  thumbnail: { width: 76, height: 76, borderRadius: radius.control },
});
