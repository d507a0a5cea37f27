import type { AppPath } from '../../services/types';
import type { PhotoChoice } from '../../storage/createInventory';
import { photoPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Hint } from '../../ui/Text';
import { WidePicture } from '../picture/Picture';
import { PictureButtons, PictureProblem } from '../picture/PictureButtons';
import type { PicturePicker } from '../picture/usePicture';

interface Props {
  storedPhoto: string | null;
  choice: PhotoChoice;
  picker: PicturePicker;
  onRemove: () => void;
}

export function PhotoField({ storedPhoto, choice, picker, onRemove }: Props) {
  const text = useText();
  const shown = pictureToShow(choice, storedPhoto);

  return (
    <>
      <Hint>{text.fields.photoUri}</Hint>
      {shown && <WidePicture path={shown} label={text.fields.photoUri} />}
      <PictureProblem picker={picker} />
      <PictureButtons picker={picker} cameraLook="secondary" />
      {shown && <TextButton label={text.form.removePhoto} onPress={onRemove} />}
    </>
  );
}

function pictureToShow(choice: PhotoChoice, storedPhoto: string | null): AppPath | null {
  if (typeof choice === 'object') return choice.picked;
  return choice === 'unchanged' && storedPhoto !== null ? photoPath(storedPhoto) : null;
}
