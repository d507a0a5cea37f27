import { useState } from 'react';
import { View } from 'react-native';
import type { Day } from '../../domain/days';
import { MAX_YEARS_AHEAD } from '../../domain/item/limits';
import { WARRANTY_LENGTHS, warrantyEndAfter } from '../../domain/item/warranty';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DayField } from '../../ui/DayField';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useTask } from '../../ui/useTask';

interface Props {
  end: Day | null;
  onDone: (end: Day | null) => void | Promise<void>;
  onClose: () => void;
}

/** The warranty's last day, worked out from the purchase day or picked directly. */
export function WarrantySheet({ end: startingEnd, onDone, onClose }: Props) {
  const { warranty, fields, common } = useText();
  const currentYear = useCurrentYear();
  const task = useTask();
  const [pickedEnd, setPickedEnd] = useState(startingEnd);
  const [purchaseDay, setPurchaseDay] = useState<Day | null>(null);
  const [years, setYears] = useState<number | null>(null);
  const end =
    purchaseDay !== null && years !== null ? warrantyEndAfter(purchaseDay, years) : pickedEnd;

  const lacksPurchaseDay = years !== null && purchaseDay === null;

  function pickEnd(day: Day) {
    setPickedEnd(day);
    setYears(null);
  }

  const finish = (day: Day | null) =>
    task.run(common.saveFailed, async () => {
      await onDone(day);
      onClose();
    });

  return (
    <Sheet title={warranty.title} onClose={onClose} hasChanges={end !== startingEnd}>
      <Page>
        <Card>
          <DayField label={warranty.purchaseDay} day={purchaseDay} onChange={setPurchaseDay} />
          <Field
            label={warranty.length}
            error={lacksPurchaseDay ? warranty.needsPurchaseDay : null}
          >
            <View style={layout.wrap}>
              {WARRANTY_LENGTHS.map((length) => (
                <Chip
                  key={length}
                  label={common.years(length)}
                  selected={length === years}
                  onPress={() => setYears(length)}
                />
              ))}
            </View>
          </Field>
        </Card>
        <Card>
          <DayField
            label={fields.warrantyEnd}
            day={end}
            latest={`${currentYear + MAX_YEARS_AHEAD}-12-31`}
            onChange={pickEnd}
          />
          <Hint>{warranty.hint}</Hint>
        </Card>
        {startingEnd !== null && <TextButton label={warranty.clear} onPress={() => finish(null)} />}
      </Page>
      <Footer>
        <Notice message={task.failure} />
        <Button
          label={common.done}
          disabled={end === null || lacksPurchaseDay}
          onPress={() => finish(end)}
        />
      </Footer>
    </Sheet>
  );
}
