import { useServices } from '../services/ServicesContext';
import { useText } from '../text/TextProvider';
import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a denied permission, and leads to where it can be granted. */
export function PermissionNotice({ message }: { message: string }) {
  const { openPhoneSettings } = useServices();
  const text = useText();
  return (
    <>
      <Notice tone="warning" message={message} />
      <Button
        label={text.common.openSettings}
        icon="cog-outline"
        look="secondary"
        onPress={openPhoneSettings}
      />
    </>
  );
}
