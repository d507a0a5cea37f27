import { useState } from 'react';
import { PHOTO_TYPES, type PhotoType } from '../../domain/item/item';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { PictureButtons, PictureProblem } from '../picture/PictureButtons';
import { usePicture } from '../picture/usePicture';

export function AddPaperSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { papers, picture } = useText();
  const inventory = useInventory();
  const [type, setType] = useState<PhotoType>('receipt');
  const picker = usePicture({ purpose: 'paper', itemId, type }, async (uri) => {
    await inventory.addPhoto(itemId, { uri, type });
    onClose();
  });

  return (
    <Sheet title={papers.add} onClose={onClose}>
      <Page>
        <Segments values={PHOTO_TYPES} labels={papers.types} selected={type} onSelect={setType} />
        <PictureProblem picker={picker} />
        <PictureButtons picker={picker} cameraLook="primary" />
        {picker.busy && <Progress label={picture.preparing} />}
      </Page>
    </Sheet>
  );
}
