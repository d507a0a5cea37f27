import { isReplacedBeforeItsYears, type Item } from '../../domain/item/item';
import { useServices } from '../../services/ServicesContext';
import { useInventory, useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useAnnounceSaved } from '../filter/useAnnounceSaved';
import type { Form } from './useDraft';

/** Gives a function that stores a valid form and gives the item, or null if the user thinks again. */
export function useSaveItem(itemId: string | null, form: Form) {
  const { confirm } = useServices();
  const text = useText();
  const inventory = useInventory();
  const stored = useItem(itemId);
  const announceSaved = useAnnounceSaved();

  const saveAnyway = () =>
    confirm({
      title: text.form.checkYears,
      message: text.form.replacedTooEarly,
      confirmLabel: text.form.saveAnyway,
      cancelLabel: text.form.keepEditing,
      destructive: false,
    });

  async function write(): Promise<Item> {
    if (itemId === null) return inventory.add(form.details);
    if (!stored) throw new Error('The item has been deleted');

    const changes = form.changes();
    await inventory.update(itemId, changes);
    return { ...stored, ...changes };
  }

  return async function store(): Promise<Item | null> {
    const becomesOdd =
      isReplacedBeforeItsYears(form.details) && stored && !isReplacedBeforeItsYears(stored);
    if (becomesOdd && !(await saveAnyway())) return null;

    const item = await write();
    announceSaved([item], text.form.saved);
    return item;
  };
}
