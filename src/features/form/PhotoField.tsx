import type { AppPath } from '../../services/types';
import type { PhotoChoice } from '../../storage/createInventory';
import { photoPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Hint } from '../../ui/Text';
import { WidePicture } from '../picture/Picture';
import { PictureButtons } from '../picture/PictureButtons';
import { usePicture } from '../picture/usePicture';

const MAX_PHOTO_SIDE = 1280;

interface Props {
  storedPhoto: string | null;
  choice: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

export function PhotoField({ storedPhoto, choice, onChange }: Props) {
  const text = useText();
  const picker = usePicture(MAX_PHOTO_SIDE, (picked) => onChange({ picked }));
  const shown = pictureToShow(choice, storedPhoto);

  return (
    <>
      <Hint>{text.fields.photoUri}</Hint>
      {shown && <WidePicture path={shown} label={text.fields.photoUri} />}
      <PictureButtons picker={picker} cameraLook="secondary" />
      {shown && <TextButton label={text.form.removePhoto} onPress={() => onChange('removed')} />}
    </>
  );
}

function pictureToShow(choice: PhotoChoice, storedPhoto: string | null): AppPath | null {
  if (typeof choice === 'object') return choice.picked;
  return choice === 'unchanged' && storedPhoto !== null ? photoPath(storedPhoto) : null;
}
