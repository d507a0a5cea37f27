import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import type { PicturePicker } from './usePicture';

interface Props {
  picker: PicturePicker;
  cameraLook: 'primary' | 'secondary';
}

export function PictureButtons({ picker: { pick, busy }, cameraLook }: Props) {
  const text = useText();
  return (
    <ButtonRow>
      <Button
        label={text.picture.choose}
        icon="image-outline"
        look="secondary"
        disabled={busy}
        onPress={() => pick('library')}
      />
      <Button
        label={text.picture.take}
        icon="camera-outline"
        look={cameraLook}
        disabled={busy}
        onPress={() => pick('camera')}
      />
    </ButtonRow>
  );
}

export function PictureProblem({ picker: { cameraDenied, failure } }: { picker: PicturePicker }) {
  const text = useText();
  return (
    <>
      <Notice message={failure} />
      {cameraDenied && <PermissionNotice message={text.picture.denied} />}
    </>
  );
}
