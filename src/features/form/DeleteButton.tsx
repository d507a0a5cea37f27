import type { Item } from '../../domain/item/item';
import { useServices } from '../../services/ServicesContext';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toasts';
import { useTask } from '../../ui/useTask';
import { useWording } from '../item/useWording';

export function DeleteButton({ item, onDeleted }: { item: Item; onDeleted: () => void }) {
  const { confirm } = useServices();
  const { form, common } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const task = useTask();

  async function askAndDelete() {
    const confirmed = await confirm({
      title: form.deleteTitle(wording.title(item)),
      message: form.deleteMessage,
      confirmLabel: form.delete,
      cancelLabel: common.cancel,
      destructive: true,
    });
    if (!confirmed) return;

    await inventory.remove(item);
    showToast(form.deleted);
    onDeleted();
  }

  return (
    <>
      <Notice message={task.failure} />
      <Button
        label={form.delete}
        icon="trash-can-outline"
        look="danger"
        onPress={() => task.run(form.deleteFailed, askAndDelete)}
      />
    </>
  );
}
