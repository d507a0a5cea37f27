import { useServices } from '../services/ServicesContext';
import { useText } from '../text/TextProvider';

export function useConfirmDelete() {
  const { confirm } = useServices();
  const { common } = useText();
  return (title: string, message = common.cannotBeUndone) =>
    confirm({
      title,
      message,
      confirmLabel: common.delete,
      cancelLabel: common.cancel,
      destructive: true,
    });
}
