import { photoPath, pickedPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Hint } from '../../ui/Text';
import { WidePicture } from '../picture/Picture';
import { PictureButtons, PictureProblem } from '../picture/PictureButtons';
import type { PicturePicker } from '../picture/usePicture';
import type { Form } from './useDraft';

interface Props {
  form: Form;
  /** The photo that the item has on this phone. Any other has only been picked so far. */
  storedUri: string | null;
  picker: PicturePicker;
}

export function PhotoField({ form: { draft, change }, storedUri, picker }: Props) {
  const text = useText();
  const { photoUri } = draft;
  return (
    <>
      <Hint>{text.fields.photoUri}</Hint>
      {photoUri && (
        <WidePicture
          path={photoUri === storedUri ? photoPath(photoUri) : pickedPath(photoUri)}
          label={text.fields.photoUri}
        />
      )}
      <PictureProblem picker={picker} />
      <PictureButtons picker={picker} cameraLook="secondary" />
      {photoUri && (
        <TextButton label={text.form.removePhoto} onPress={() => change({ photoUri: null })} />
      )}
    </>
  );
}
