import { Stack } from 'expo-router';
import { useState } from 'react';
import { ALL_PLACES } from '../../domain/item/places';
import { useServices } from '../../services/ServicesContext';
import { useInventory } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button, ButtonRow } from '../../ui/Button';
import { RowsCard } from '../../ui/Card';
import { CheckboxRow } from '../../ui/Checkbox';
import { nextFrame } from '../../ui/nextFrame';
import { Page } from '../../ui/Page';
import { Footer, Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { TaskStatus } from '../../ui/TaskStatus';
import { useTask } from '../../ui/useTask';
import { useChosenPlace } from '../filter/FilterProvider';
import { PlaceChips } from '../filter/PlaceChips';
import { useFileExport } from '../transfer/useFileExport';
import { PRINT_PARTS, printoutHtml, type PrintPart } from './printout';

export function PrintScreen() {
  const { printer, now } = useServices();
  const text = useText();
  const wording = useWording();
  const inventory = useInventory();
  const place = useChosenPlace();
  const fileExport = useFileExport();
  const task = useTask();
  const [parts, setParts] = useState<PrintPart[]>(['items', 'budget', 'signs']);
  const [withPrices, setWithPrices] = useState(true);
  const disabled = task.busy || parts.length === 0;

  const output = (send: (html: string) => Promise<void>) =>
    task.run(text.print.failed, async () => {
      await nextFrame();
      await send(
        printoutHtml(
          inventory.state.getState(),
          { place, parts, withPrices },
          inventory.catalog,
          text,
          now(),
        ),
      );
    });
  const sharePdf = (html: string) =>
    fileExport.share('pdf', (target) => printer.writePdf(html, target));

  return (
    <Screen>
      <Stack.Screen
        options={{
          title: dotted([text.print.title, place !== ALL_PLACES && wording.place(place)]),
        }}
      />
      <Page>
        <PlaceChips />

        <RowsCard>
          {PRINT_PARTS.map((part) => (
            <CheckboxRow
              key={part}
              label={text.print.parts[part]}
              ticked={parts.includes(part)}
              onChange={(ticked) =>
                setParts(ticked ? [...parts, part] : parts.filter((other) => other !== part))
              }
            />
          ))}
        </RowsCard>
        <RowsCard>
          <SwitchRow label={text.print.withPrices} on={withPrices} onChange={setWithPrices} />
        </RowsCard>
      </Page>
      <Footer>
        <TaskStatus task={task} />
        <ButtonRow>
          <Button
            label={text.print.share}
            icon="export-variant"
            look="secondary"
            disabled={disabled}
            onPress={() => output(sharePdf)}
          />
          <Button
            label={text.print.print}
            icon="printer-outline"
            disabled={disabled}
            onPress={() => output(printer.print)}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
