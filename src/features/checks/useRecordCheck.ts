import { blankRecord } from '../../domain/item/records';
import { useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useAttempt } from '../../ui/useAttempt';

/** Gives a function that records today's check of some items, and goes on only if that was saved. */
export function useRecordCheck() {
  const { common } = useText();
  const inventory = useInventory();
  const today = useToday();
  const attempt = useAttempt();

  return (ids: string[], finding: 'check' | 'sign', onSaved?: () => void) =>
    attempt(common.saveFailed, async () => {
      await inventory.addRecord(ids, blankRecord(finding, today));
      onSaved?.();
    });
}
