import { useState } from 'react';
import { checkYen } from '../../domain/item/draft';
import { ALL_PLACES, type PlaceChoice } from '../../domain/item/places';
import type { Saving } from '../../domain/plan/savings';
import { useInventory } from '../../storage/InventoryProvider';
import { grouped } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { YenField } from '../../ui/YenField';

interface Props {
  place: PlaceChoice;
  saving: Saving | null;
  onClose: () => void;
}

export function SavingSheet({ place, saving, onClose }: Props) {
  const { plan, common, form } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const task = useTask();
  const stored = saving ? grouped(saving.yen) : '';
  const [typed, setTyped] = useState(stored);

  function change(next: string) {
    setTyped(next);
    task.fail(null);
  }

  const save = () =>
    task.run(form.saveFailed, async () => {
      const checked = checkYen(typed);
      if (!checked.isValid) return task.fail(form.badYen);
      await inventory.setSaving(place, checked.yen ?? 0);
      onClose();
    });

  return (
    <Sheet title={plan.saved} onClose={onClose} hasChanges={typed !== stored}>
      <Page>
        <Card>
          <YenField
            label={plan.savedFor(wording.place(place))}
            text={typed}
            error={task.failure}
            onChangeText={change}
            onSubmitEditing={save}
            autoFocus
          />
          <Hint>{plan.savedHint}</Hint>
          {place !== ALL_PLACES && <Hint>{plan.savedApart}</Hint>}
        </Card>
      </Page>
      <Footer>
        <Button label={common.save} onPress={save} />
      </Footer>
    </Sheet>
  );
}
