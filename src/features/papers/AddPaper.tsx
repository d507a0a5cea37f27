import { useState } from 'react';
import { View } from 'react-native';
import { PHOTO_TYPES, type PhotoType } from '../../domain/item/item';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Progress } from '../../ui/Progress';
import { Segments } from '../../ui/Segments';
import { layout } from '../../ui/theme';
import { PictureButtons, PictureProblem } from '../picture/PictureButtons';
import { usePicture } from '../picture/usePicture';

/** Not a sheet: iOS can leave one stuck if it closes while the photo picker is still closing. */
export function AddPaper({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { papers, picture, common } = useText();
  const inventory = useInventory();
  const [type, setType] = useState<PhotoType>('receipt');
  const picker = usePicture({ purpose: 'paper', itemId, type }, async (uri) => {
    await inventory.addPhoto(itemId, { uri, type });
    onClose();
  });

  return (
    <View style={layout.stack}>
      <Segments values={PHOTO_TYPES} labels={papers.types} selected={type} onSelect={setType} />
      <PictureProblem picker={picker} />
      <PictureButtons picker={picker} cameraLook="primary" />
      {picker.busy && <Progress label={picture.preparing} />}
      <TextButton label={common.cancel} onPress={onClose} />
    </View>
  );
}
