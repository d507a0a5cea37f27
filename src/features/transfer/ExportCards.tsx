import { useState } from 'react';
import { Platform } from 'react-native';
import { dayOf } from '../../domain/days';
import { exportText, SAFE_MESSAGE_LENGTH } from '../../domain/transfer/exportText';
import { useCurrentYear } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { writeBackup } from '../../storage/backupFile';
import {
  useCatalog,
  useInventory,
  useItems,
  useSavings,
  useSettings,
} from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fold } from '../../ui/Fold';
import { nextFrame } from '../../ui/nextFrame';
import { Notice } from '../../ui/Notice';
import { Heading, Hint, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import type { Task } from '../../ui/useTask';
import { toCsv } from '../spreadsheet/csv';
import { itemsTable } from '../spreadsheet/table';
import { toXlsx } from '../spreadsheet/xlsx';
import { FileButtons } from './FileButtons';

export function BackupCard({ task }: { task: Task }) {
  const services = useServices();
  const { transfer, dates } = useText();
  const inventory = useInventory();
  const { lastBackupAt, lastSharedAt } = useSettings();
  const day = (instant: string) => dates.day(dayOf(new Date(instant)));
  const history = dotted([
    lastBackupAt && transfer.lastSaved(day(lastBackupAt)),
    lastSharedAt && transfer.lastShared(day(lastSharedAt)),
  ]);

  const note = (setting: 'lastBackupAt' | 'lastSharedAt') =>
    inventory.changeSettings({ [setting]: services.now().toISOString(), backupWaitingSince: null });

  return (
    <Card>
      <Heading>{transfer.backupTitle}</Heading>
      <Hint>{transfer.backupHint}</Hint>
      <Text variant="detailStrong">{history || transfer.neverSaved}</Text>
      <FileButtons
        type="zip"
        task={task}
        write={(target) =>
          writeBackup(services, inventory.state.getState(), target, task.reportProgress)
        }
        onSaved={() => note('lastBackupAt')}
        onShared={() => note('lastSharedAt')}
      />
      {Platform.OS === 'android' && <Hint>{transfer.subfolderHint}</Hint>}
    </Card>
  );
}

export function TextExportCard({ task }: { task: Task }) {
  const { clipboard, now } = useServices();
  const { transfer } = useText();
  const items = useItems();
  const savings = useSavings();
  const [isLong, setIsLong] = useState(false);

  async function copy() {
    await nextFrame();
    const exported = exportText({ items, savings }, now());
    await clipboard.write(exported);
    setIsLong(exported.length > SAFE_MESSAGE_LENGTH);
    showToast(transfer.copied(items.length));
  }

  return (
    <Card>
      <Heading>{transfer.textTitle}</Heading>
      <Hint>{transfer.textHint}</Hint>
      <Button
        label={transfer.copy(items.length)}
        icon="content-copy"
        look="secondary"
        onPress={() => task.run(transfer.copyFailed, copy)}
      />
      {isLong && <Notice tone="warning" message={transfer.longText} />}
    </Card>
  );
}

export function SpreadsheetCard({ task }: { task: Task }) {
  const { files } = useServices();
  const text = useText();
  const items = useItems();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const table = () => itemsTable(items, catalog, currentYear, text);

  return (
    <Card>
      <Heading>{text.transfer.spreadsheetTitle}</Heading>
      <Hint>{text.transfer.spreadsheetHint}</Hint>
      <FileButtons
        type="xlsx"
        task={task}
        write={async (target) => files.writeBytes(target, await toXlsx(table()))}
      />
      <Fold label={text.transfer.asCsv}>
        <FileButtons
          type="csv"
          task={task}
          write={(target) => files.writeText(target, toCsv(table()))}
        />
      </Fold>
    </Card>
  );
}
