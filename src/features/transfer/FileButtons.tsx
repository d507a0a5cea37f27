import { useServices } from '../../services/ServicesContext';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { showToast } from '../../ui/toasts';
import type { Task } from '../../ui/useTask';
import { useFileExport, type WriteFile } from './useFileExport';

interface Props {
  type: 'zip' | 'xlsx' | 'csv';
  task: Task;
  write: WriteFile;
  onSaved?: () => Promise<void>;
  onShared?: () => Promise<void>;
}

export function FileButtons({ type, task, write, onSaved, onShared }: Props) {
  const { logError } = useServices();
  const { transfer } = useText();
  const fileExport = useFileExport();

  // The file is out by now, whether or not its date can be noted.
  async function save() {
    if (!(await fileExport.save(type, write))) return;
    await onSaved?.().catch(logError);
    showToast(transfer.fileSaved[type]);
  }

  async function share() {
    await fileExport.share(type, write);
    await onShared?.().catch(logError);
  }

  return (
    <ButtonRow>
      <Button
        label={transfer.saveFile[type]}
        icon="folder-download-outline"
        look={type === 'zip' ? 'primary' : 'secondary'}
        disabled={task.busy}
        onPress={() => task.run(transfer.fileFailed, save)}
      />
      <Button
        label={transfer.shareFile[type]}
        icon="export-variant"
        look="secondary"
        disabled={task.busy}
        onPress={() => task.run(transfer.fileFailed, share)}
      />
    </ButtonRow>
  );
}
