import { checkOfKind } from '../../catalog/checks';
import { nextRefrigerantCheck } from '../../domain/checks/refrigerant';
import type { Item } from '../../domain/item/item';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Fold } from '../../ui/Fold';
import { SwitchRow } from '../../ui/SwitchRow';
import { Hint } from '../../ui/Text';
import { useAttempt } from '../../ui/useAttempt';
import { CheckButtons } from './CheckButtons';
import { Signs } from './Signs';

/** On Detail, at any age: the signs for the item's kind, folded into one row. */
export function SignsCard({ item }: { item: Item }) {
  const { checks, common, dates } = useText();
  const inventory = useInventory();
  const attempt = useAttempt();
  const check = checkOfKind(item.kindId);
  if (check === null) return null;

  const nextDay = nextRefrigerantCheck(item);
  const turn = (on: boolean) =>
    attempt(common.saveFailed, () => inventory.update(item.id, { checksOff: !on }));
  return (
    <RowsCard>
      <Fold label={checks.signsTitle[check.type]} look="heading">
        {nextDay && <Hint>{checks.nextOn(dates.day(nextDay))}</Hint>}
        <Signs check={check} />
        {check.signs.length > 0 && <CheckButtons item={item} />}
        <SwitchRow label={checks.remindMe} on={!item.checksOff} onChange={turn} />
      </Fold>
    </RowsCard>
  );
}
