import { useState } from 'react';
import { createCatalog } from '../../catalog/createCatalog';
import { useServices } from '../../services/ServicesContext';
import type { PendingImport } from '../../storage/importing';
import { restoreAfterDamage } from '../../storage/restoreAfterDamage';
import { startAfresh } from '../../storage/setAside';
import { useText } from '../../text/TextProvider';
import { Button, TextButton } from '../../ui/Button';
import { TaskStatus } from '../../ui/TaskStatus';
import { useTask } from '../../ui/useTask';
import { useImportFile } from '../transfer/useImportFile';
import { useKeptCopies } from '../transfer/useKeptCopies';
import { Trouble } from './Trouble';

/** The ways on from damaged data. Each sets the old files aside, and none deletes them. */
export function DamageScreen({ onRetry }: { onRetry: () => void }) {
  const services = useServices();
  const { trouble, importing, common, dates } = useText();
  const task = useTask();
  const [{ kindIds }] = useState(() => createCatalog(services.bundledCatalog));
  const importFile = useImportFile(kindIds, task);
  const { copies } = useKeptCopies();

  const agreesTo = (title: string, confirmLabel: string) =>
    services.confirm({
      title,
      message: trouble.setAsideMessage,
      confirmLabel,
      cancelLabel: common.cancel,
      destructive: false,
    });

  const restore = (read: () => Promise<PendingImport | null>) =>
    task.run(trouble.recoveryFailed, async () => {
      const pending = await read();
      if (pending === null) return;
      const { items, skipped } = pending.incoming;
      if (items.length === 0) return task.fail(importing.nothingUsable);
      if (!(await agreesTo(trouble.restoreTitle(items.length, skipped.length), trouble.restore)))
        return;

      await restoreAfterDamage(services, pending, task.reportProgress);
      onRetry();
    });

  const startEmpty = () =>
    task.run(trouble.recoveryFailed, async () => {
      if (!(await agreesTo(trouble.startEmptyTitle, trouble.startEmpty))) return;
      await startAfresh(services);
      onRetry();
    });

  return (
    <Trouble title={trouble.damagedTitle} hint={trouble.damagedHint}>
      <TaskStatus task={task} />
      <Button
        label={trouble.restoreABackup}
        icon="folder-open-outline"
        onPress={() => restore(importFile.pickAndRead)}
      />
      {copies.map(({ path, madeAt }) => (
        <Button
          key={path}
          label={importing.goBackTo(dates.moment(madeAt))}
          look="secondary"
          onPress={() => restore(() => importFile.read(path))}
        />
      ))}
      <Button label={common.retry} look="secondary" disabled={task.busy} onPress={onRetry} />
      <TextButton label={trouble.startEmpty} onPress={startEmpty} />
    </Trouble>
  );
}
