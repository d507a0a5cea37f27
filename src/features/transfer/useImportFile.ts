import { useEffect, useState } from 'react';
import { MAX_BACKUP_BYTES, type BackupRejection } from '../../domain/transfer/backupLayout';
import { useCurrentYear } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath } from '../../services/types';
import { openImportFile } from '../../storage/backupFile';
import { readImport, type PendingImport } from '../../storage/importing';
import { useText } from '../../text/TextProvider';
import type { Task } from '../../ui/useTask';

/** Reads files to import. Each function gives null after a cancel, or after putting a refusal on `task`. */
export function useImportFile(kindIds: ReadonlySet<string>, task: Task) {
  const services = useServices();
  const { files, documents, newId } = services;
  const { importing } = useText();
  const currentYear = useCurrentYear();
  const [workFolder] = useState<AppPath>(() => `scratch/${newId()}`);

  useEffect(() => () => void tidyUp(services, workFolder), [services, workFolder]);

  function refuse(reason: BackupRejection): null {
    task.fail(importing.fileRejections[reason]);
    return null;
  }

  async function read(file: AppPath): Promise<PendingImport | null> {
    const unpacked: AppPath = `${workFolder}/unpacked`;
    await files.remove(unpacked);
    const source = await openImportFile(services, file, unpacked, task.reportProgress);
    if (!source.ok) return refuse(source.reason);

    const pending = readImport(source, kindIds, currentYear);
    return pending.ok ? pending : refuse(pending.reason);
  }

  async function pickAndRead(): Promise<PendingImport | null> {
    const file: AppPath = `${workFolder}/${newId()}.zip`;
    const outcome = await documents.pick(file, MAX_BACKUP_BYTES);
    if (outcome === 'too-large') return refuse('backup-too-large');
    return outcome === 'picked' ? read(file).finally(() => void tidyUp(services, file)) : null;
  }

  return { read, pickAndRead };
}
