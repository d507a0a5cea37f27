import { useServices } from '../../services/ServicesContext';
import { useText } from '../../text/TextProvider';
import { useAttempt } from '../../ui/useAttempt';

/** The in-app browser cannot report a failed load, so this asks first when the phone looks offline. */
export function useOpenPage() {
  const { webPages, confirm, logError } = useServices();
  const text = useText();
  const attempt = useAttempt();

  const openAnyway = () =>
    confirm({
      title: text.web.offlineTitle,
      message: text.web.offlineMessage,
      confirmLabel: text.web.openAnyway,
      cancelLabel: text.common.cancel,
      destructive: false,
    });

  return async function openPage(url: string): Promise<void> {
    // If the check itself fails, the page may well load.
    const offline = await webPages.looksOffline().catch(logError);
    if (offline && !(await openAnyway())) return;
    await attempt(text.web.noBrowser, () => webPages.open(url));
  };
}
