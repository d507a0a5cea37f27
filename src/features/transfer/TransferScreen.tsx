import { Stack } from 'expo-router';
import { useState } from 'react';
import { useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Footer, Screen } from '../../ui/Screen';
import { TaskStatus } from '../../ui/TaskStatus';
import { useTask } from '../../ui/useTask';
import { ListReview } from '../lists/ListReview';
import { BackupCard, SpreadsheetCard, TextExportCard } from './ExportCards';
import { ImportCard } from './ImportCard';
import { ImportResultCard } from './ImportResultCard';
import { KeptCopiesCard } from './KeptCopiesCard';
import { Preview } from './Preview';
import { useImport } from './useImport';

export function TransferScreen() {
  const text = useText();
  const hasItems = useItems().length > 0;
  // One task for the whole screen, so that any new action clears the last one's error.
  const task = useTask();
  const importer = useImport(task);
  const { previewed, result, possibleList } = importer;
  const [typed, setTyped] = useState('');
  const [listText, setListText] = useState<string | null>(null);

  if (listText !== null) {
    return (
      <Screen>
        <ListReview listText={listText} onCancel={() => setListText(null)} />
      </Screen>
    );
  }
  if (previewed) {
    return (
      <Screen>
        <Preview
          previewed={previewed}
          task={task}
          onApply={(mode, plan) => importer.apply(previewed, mode, plan)}
          onCancel={importer.cancel}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Stack.Screen options={{ title: text.transfer.title }} />
      <Page>
        {result && (
          <ImportResultCard plan={result.plan} onUndo={() => importer.goBackTo(result.copy)} />
        )}
        {hasItems && <BackupCard task={task} />}
        {hasItems && <TextExportCard task={task} />}
        <ImportCard importer={importer} typed={typed} onType={setTyped} />
        <KeptCopiesCard
          task={task}
          onGoBack={importer.goBackTo}
          onDeleted={importer.forgetResult}
        />
        {hasItems && <SpreadsheetCard task={task} />}
      </Page>
      {(task.busy || task.failure !== null) && (
        <Footer>
          <TaskStatus task={task} />
          {possibleList !== null && (
            <Button
              label={text.lists.readAsList}
              look="secondary"
              onPress={() => setListText(possibleList)}
            />
          )}
        </Footer>
      )}
    </Screen>
  );
}
