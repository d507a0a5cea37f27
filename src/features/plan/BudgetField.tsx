import { useEffect, useEffectEvent, useState } from 'react';
import { checkYen } from '../../domain/item/draft';
import type { Item } from '../../domain/item/item';
import { useInventory } from '../../storage/InventoryProvider';
import { grouped, yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { useAttempt } from '../../ui/useAttempt';
import { YenField } from '../../ui/YenField';

/** An item's budget, edited where it stands. It is saved on leaving the field or the screen. */
export function BudgetField({ item, label }: { item: Item; label: string }) {
  const { form, common, plan } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const attempt = useAttempt();
  const [typed, setTyped] = useState<string | null>(null);
  const [errorShown, setErrorShown] = useState(false);
  const stored = item.budgetYen === null ? '' : grouped(item.budgetYen);

  async function save() {
    if (typed === null) return;
    const checked = checkYen(typed);
    setErrorShown(!checked.isValid);
    if (!checked.isValid) return;

    await attempt(common.saveFailed, async () => {
      if (checked.yen !== item.budgetYen)
        await inventory.update(item.id, { budgetYen: checked.yen });
      setTyped(null);
    });
  }

  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => void saveOnLeaving(), []);

  return (
    <YenField
      label={label}
      aria-label={common.sentence([label, wording.title(item)])}
      placeholder={
        item.pricePaidYen === null ? form.hints.yen : plan.asPricePaid(yen(item.pricePaidYen))
      }
      text={typed ?? stored}
      error={errorShown ? form.badYen : null}
      enterKeyHint="done"
      onChangeText={(next) => {
        setTyped(next);
        setErrorShown(false);
      }}
      onBlur={save}
    />
  );
}
