import { useState } from 'react';
import { firstYearOfUse, type Item } from '../../domain/item/item';
import { useCurrentYear } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { YearChoice } from '../../ui/YearChoice';

interface Props {
  item: Item;
  onClose: () => void;
  onReplaced?: () => void;
}

export function ReplaceSheet({ item, onClose, onReplaced }: Props) {
  const text = useText();
  const inventory = useInventory();
  const currentYear = useCurrentYear();
  const task = useTask();
  const [year, setYear] = useState<number | null>(null);
  const earliest = Math.min(currentYear, firstYearOfUse(item) ?? currentYear);
  const likely = [currentYear, currentYear - 1].filter((candidate) => candidate >= earliest);

  function choose(chosen: number | null) {
    setYear(chosen);
    task.fail(null);
  }

  const moveToHistory = () =>
    task.run(text.common.saveFailed, async () => {
      if (year === null) return task.fail(text.history.needsYear);
      await inventory.update(item.id, { replacedYear: year });
      onClose();
      onReplaced?.();
    });

  return (
    <Sheet title={text.history.replacedIt} onClose={onClose}>
      <Page>
        <Card>
          <Field label={text.fields.replacedYear} error={task.failure}>
            <YearChoice
              label={text.fields.replacedYear}
              likely={likely}
              year={year}
              earliest={earliest}
              latest={currentYear}
              onChange={choose}
            />
          </Field>
        </Card>
        <Hint>{text.history.explanation}</Hint>
      </Page>
      <Footer>
        <Button label={text.history.moveToHistory} onPress={moveToHistory} />
      </Footer>
    </Sheet>
  );
}
