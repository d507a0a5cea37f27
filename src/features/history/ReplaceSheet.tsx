import { useState } from 'react';
import { firstYearOfUse, type Item } from '../../domain/item/item';
import { useCurrentYear, useInventory } from '../../storage/InventoryProvider';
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

export function ReplaceSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const text = useText();
  const inventory = useInventory();
  const currentYear = useCurrentYear();
  const task = useTask();
  const [year, setYear] = useState<number | null>(null);
  const earliest = Math.min(currentYear, firstYearOfUse(item) ?? currentYear);
  const likely = [currentYear, currentYear - 1].filter((candidate) => candidate >= earliest);

  const moveToHistory = () =>
    task.run(text.common.saveFailed, async () => {
      if (year === null) return task.fail(text.history.needsYear);
      await inventory.update(item, { replacedYear: year }, 'unchanged');
      onClose();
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
              onChange={setYear}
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
