import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import type { usePicture } from './usePicture';

interface Props {
  picker: ReturnType<typeof usePicture>;
  cameraLook: 'primary' | 'secondary';
}

export function PictureButtons({
  picker: { pick, cameraDenied, busy, failure },
  cameraLook,
}: Props) {
  const text = useText();
  return (
    <>
      <Notice message={failure} />
      {cameraDenied && <PermissionNotice message={text.picture.denied} />}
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
    </>
  );
}
