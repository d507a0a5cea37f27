import { isRefrigerantMachine } from '../../domain/checks/refrigerant';
import type { Item } from '../../domain/item/item';
import { useInventory, useItem } from '../../storage/InventoryProvider';
import { known } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toasts';
import { useConfirmDelete } from '../../ui/useConfirmDelete';
import { useTask } from '../../ui/useTask';

export function DeleteButton({ itemId, onDeleted }: { itemId: string; onDeleted: () => void }) {
  const { form, common } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const confirmDelete = useConfirmDelete();
  const task = useTask();
  const stored = useItem(itemId);
  if (!stored) return null;

  async function askAndDelete(item: Item) {
    const warnings = known([
      form.deleteMessage,
      isRefrigerantMachine(item) && form.keepRefrigerantRecords,
    ]);
    if (!(await confirmDelete(form.deleteTitle(wording.title(item)), warnings.join('\n\n'))))
      return;

    await inventory.remove([item.id]);
    showToast(form.deleted);
    onDeleted();
  }

  return (
    <>
      <Notice message={task.failure} />
      <Button
        label={common.delete}
        icon="trash-can-outline"
        look="danger"
        onPress={() => task.run(form.deleteFailed, () => askAndDelete(stored))}
      />
    </>
  );
}
