import { useServices } from '../services/ServicesContext';
import { useText } from '../text/TextProvider';
import { Button } from './Button';
import { Notice } from './Notice';
import { useAttempt } from './useAttempt';

export function useOpenPhoneSettings() {
  const { openPhoneSettings } = useServices();
  const { common } = useText();
  const attempt = useAttempt();
  return () => attempt(common.openSettingsFailed, openPhoneSettings);
}

/** Explains a denied permission, and leads to where it can be granted. */
export function PermissionNotice({ message }: { message: string }) {
  const text = useText();
  const openSettings = useOpenPhoneSettings();
  return (
    <>
      <Notice tone="warning" message={message} />
      <Button
        label={text.common.openSettings}
        icon="cog-outline"
        look="secondary"
        onPress={openSettings}
      />
    </>
  );
}
