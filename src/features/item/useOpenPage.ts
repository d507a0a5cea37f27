import { useServices } from '../../services/ServicesContext';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';

/** The in-app browser cannot report a failed load, so this asks first when the phone looks offline. */
export function useOpenPage() {
  const { webPages, confirm } = useServices();
  const text = useText();

  const openAnyway = () =>
    confirm({
      title: text.web.offlineTitle,
      message: text.web.offlineMessage,
      confirmLabel: text.web.openAnyway,
      cancelLabel: text.common.cancel,
      destructive: false,
    });

  return async function openPage(url: string): Promise<void> {
    const offline = await webPages.looksOffline().catch(() => false);
    if (offline && !(await openAnyway())) return;
    await webPages.open(url).catch(() => showToast(text.web.noBrowser, 'error'));
  };
}
