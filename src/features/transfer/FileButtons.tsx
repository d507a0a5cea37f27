import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath, DocumentType, OnProgress } from '../../services/types';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { showToast } from '../../ui/toasts';
import { useTask } from '../../ui/useTask';

interface Props {
  type: DocumentType;
  write: (target: AppPath, onProgress: OnProgress) => Promise<void>;
  onSaved?: () => Promise<void>;
}

/** Makes a file, and saves it to a folder of the user's or shares it. */
export function FileButtons({ type, write, onSaved }: Props) {
  const { documents, files, now, newId, logError } = useServices();
  const { transfer } = useText();
  const task = useTask();

  const newFile = (): AppPath =>
    `scratch/${newId()}/replacement-planner-${timestamp(now())}.${type}`;

  async function save() {
    const file = newFile();
    try {
      await write(file, task.reportProgress);
      if (!(await documents.saveToFolder(file))) return;
      // The file is safe by now, whether or not the date of saving can be noted.
      await onSaved?.().catch(logError);
      showToast(transfer.fileSaved[type]);
    } finally {
      await tidyUp(files.remove(file));
    }
  }

  // The receiving app may read the file later, so it stays until the next start.
  async function share() {
    const file = newFile();
    await write(file, task.reportProgress);
    await documents.share(file, type);
  }

  return (
    <>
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
      {task.busy && <Progress label={transfer.working} percent={task.percent} />}
      <Notice message={task.failure} />
    </>
  );
}

/** 20270107-213005 in local time. With the seconds, a new file never meets an older one's name. */
function timestamp(date: Date): string {
  const digits = (...parts: number[]) =>
    parts.map((part) => String(part).padStart(2, '0')).join('');
  const day = digits(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return `${day}-${digits(date.getHours(), date.getMinutes(), date.getSeconds())}`;
}
