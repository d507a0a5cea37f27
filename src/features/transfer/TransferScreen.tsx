import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Footer, Screen } from '../../ui/Screen';
import { BackupCard, CsvCard, TextExportCard } from './ExportCards';
import { ImportCard } from './ImportCard';
import { ImportResultCard } from './ImportResultCard';
import { Preview } from './Preview';
import { useImport } from './useImport';

export function TransferScreen() {
  const text = useText();
  const hasItems = useItems().length > 0;
  const importer = useImport();
  const { preview, result, task } = importer;

  // Back closes the preview. In the middle of an import it waits, or Undo would be lost unseen.
  usePreventRemove(preview !== null, () => {
    if (!task.busy) importer.cancel();
  });

  return (
    <Screen>
      <Stack.Screen options={{ title: preview ? text.importing.title : text.transfer.title }} />
      {preview ? (
        <Preview
          preview={preview}
          busy={task.busy}
          onApply={(mode) => importer.apply(preview, mode)}
          onCancel={importer.cancel}
        />
      ) : (
        <Page>
          {result && <ImportResultCard plan={result.plan} onUndo={() => importer.undo(result)} />}
          {hasItems && <BackupCard />}
          {hasItems && <TextExportCard />}
          <ImportCard importer={importer} />
          {hasItems && <CsvCard />}
        </Page>
      )}
      {(task.busy || task.failure !== null) && (
        <Footer>
          {task.busy && <Progress label={text.transfer.working} percent={task.percent} />}
          <Notice message={task.failure} />
        </Footer>
      )}
    </Screen>
  );
}
