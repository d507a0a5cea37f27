import type { Item, RecordType } from '../../domain/item/item';
import { blankRecord } from '../../domain/item/records';
import { useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { showToast } from '../../ui/toasts';
import { useAttempt } from '../../ui/useAttempt';
import { openBroken } from '../navigation';

/** Records today's check of one item. Finding no sign is never called safe. */
export function CheckButtons({ item: { id } }: { item: Item }) {
  const { checks, common } = useText();
  const inventory = useInventory();
  const today = useToday();
  const attempt = useAttempt();

  const record = (type: RecordType, then: () => void) =>
    attempt(common.saveFailed, async () => {
      await inventory.addRecord([id], blankRecord(type, today));
      then();
    });

  return (
    <ButtonRow>
      <Button
        label={checks.foundASign}
        look="secondary"
        onPress={() => record('sign', () => openBroken(id))}
      />
      <Button
        label={checks.noneToday}
        look="secondary"
        onPress={() => record('check', () => showToast(checks.recorded))}
      />
    </ButtonRow>
  );
}
