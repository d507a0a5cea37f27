import { useState } from 'react';
import { exportText, SAFE_MESSAGE_LENGTH } from '../../domain/transfer/exportText';
import { useServices } from '../../services/ServicesContext';
import { writeBackup } from '../../storage/backupFile';
import {
  useCatalog,
  useCurrentYear,
  useInventory,
  useItems,
  useSettings,
} from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Heading, Hint, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { useTask } from '../../ui/useTask';
import { itemsToCsv } from './csv';
import { FileButtons } from './FileButtons';

export function BackupCard() {
  const services = useServices();
  const { transfer } = useText();
  const inventory = useInventory();
  const items = useItems();
  const { lastBackupAt } = useSettings();

  return (
    <Card>
      <Heading>{transfer.backupTitle}</Heading>
      <Hint>{transfer.backupHint}</Hint>
      <Text variant="detailStrong">
        {lastBackupAt === null ? transfer.neverSaved : transfer.lastSaved(new Date(lastBackupAt))}
      </Text>
      <FileButtons
        type="zip"
        write={(target, onProgress) => writeBackup(services, items, target, onProgress)}
        onSaved={() => inventory.changeSettings({ lastBackupAt: services.now().toISOString() })}
      />
    </Card>
  );
}

export function TextExportCard() {
  const { clipboard, now } = useServices();
  const { transfer } = useText();
  const items = useItems();
  const task = useTask();
  const [isLong, setIsLong] = useState(false);

  async function copy() {
    const exported = exportText(items, now());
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
      <Notice message={task.failure} />
    </Card>
  );
}

export function CsvCard() {
  const { files } = useServices();
  const text = useText();
  const items = useItems();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();

  return (
    <Card>
      <Heading>{text.transfer.csvTitle}</Heading>
      <Hint>{text.transfer.csvHint}</Hint>
      <FileButtons
        type="csv"
        write={(target) => files.writeText(target, itemsToCsv(items, catalog, currentYear, text))}
      />
    </Card>
  );
}
