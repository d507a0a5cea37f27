import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { checkYen } from '../../domain/item/draft';
import type { Item } from '../../domain/item/item';
import { useInventory } from '../../storage/InventoryProvider';
import { grouped, yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { showToast } from '../../ui/toasts';
import { useAttempt } from '../../ui/useAttempt';
import { YenField } from '../../ui/YenField';

interface Props {
  item: Item;
  label: string;
  /** Gives each valid amount as it is typed, before it is saved. */
  onType?: (budgetYen: number | null) => void;
}

/** An item's budget, edited where it stands. It is saved on leaving the field, screen or app. */
export function BudgetField({ item, label, onType }: Props) {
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
      await inventory.update(item.id, { budgetYen: checked.yen });
      setTyped(null);
    });
  }

  const saveOnLeaving = useEffectEvent(async () => {
    // The error beside the field would go unseen.
    if (typed !== null && !checkYen(typed).isValid)
      showToast(common.labelled(wording.title(item), form.badYen), 'error');
    await save();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void saveOnLeaving());
    return () => {
      subscription.remove();
      void saveOnLeaving();
    };
  }, []);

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
        const checked = checkYen(next);
        if (checked.isValid) onType?.(checked.yen);
      }}
      onBlur={save}
    />
  );
}
