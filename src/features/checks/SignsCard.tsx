import { checkOfKind } from '../../catalog/checks';
import { needsRefrigerantChecks, nextRefrigerantCheck } from '../../domain/checks/refrigerant';
import type { Item } from '../../domain/item/item';
import { useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Fold } from '../../ui/Fold';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAttempt } from '../../ui/useAttempt';
import { CheckButtons } from './CheckButtons';
import { Signs } from './Signs';

/** On Detail, at any age: the signs for the item's kind, folded into one row. */
export function SignsCard({ item }: { item: Item }) {
  const { checks, common } = useText();
  const wording = useWording();
  const today = useToday();
  const inventory = useInventory();
  const attempt = useAttempt();
  const check = checkOfKind(item.kindId);
  if (check === null) return null;

  const turn = (on: boolean) =>
    attempt(common.saveFailed, () => inventory.update(item.id, { checksOff: !on }));
  return (
    <RowsCard>
      <Fold
        label={dotted([
          checks.signsTitle[check.type],
          needsRefrigerantChecks(item) && wording.nextCheck(nextRefrigerantCheck(item), today),
        ])}
        look="heading"
      >
        <Signs check={check} />
        {check.signs.length > 0 && <CheckButtons item={item} />}
        <SwitchRow label={checks.remindMe} on={!item.checksOff} onChange={turn} />
      </Fold>
    </RowsCard>
  );
}
