import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { Photo } from '../../domain/item/item';
import type { AppPath } from '../../services/types';
import { useInventory } from '../../storage/InventoryProvider';
import { photoPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/Link';
import { Notice } from '../../ui/Notice';
import { Heading } from '../../ui/Text';
import { layout, useColors } from '../../ui/theme';
import { useConfirmDelete } from '../../ui/useConfirmDelete';
import { useTask } from '../../ui/useTask';
import { Picture } from '../picture/Picture';

interface Props {
  itemId: string;
  photo: Photo;
  onClose: () => void;
}

/** One photo on the whole screen. A pinch or a double tap zooms it. */
export function PhotoViewer({ itemId, photo, onClose }: Props) {
  const { papers, common, form } = useText();
  const colors = useColors();
  const inventory = useInventory();
  const confirmDelete = useConfirmDelete();
  const task = useTask();
  const title = papers.types[photo.type];

  async function remove() {
    if (!(await confirmDelete(papers.deleteTitle))) return;
    await inventory.removePhoto(itemId, photo.uri);
    onClose();
  }

  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
          <View style={[layout.row, layout.margins]}>
            <Heading style={layout.fill}>{title}</Heading>
            <IconButton
              icon="trash-can-outline"
              color="past"
              label={form.removePhoto}
              onPress={() => task.run(form.deleteFailed, remove)}
            />
          </View>
          <ZoomingPicture path={photoPath(photo.uri)} label={title} />
          <View style={layout.footer}>
            <Notice message={task.failure} />
            <Button label={common.close} look="secondary" onPress={onClose} />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

function ZoomingPicture({ path, label }: { path: AppPath; label: string }) {
  // On Android a modal is a window of its own, which the app's gesture root does not reach.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <Zoomable isDoubleTapEnabled style={layout.fill}>
        {/* Decoded at full size, or small print would be a blur once enlarged. */}
        <Picture
          path={path}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          style={layout.fill}
        />
      </Zoomable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
