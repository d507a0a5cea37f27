import { useEffect, useState } from 'react';
import type { BackupRejection } from '../../domain/transfer/backupLayout';
import type { Rejection } from '../../domain/transfer/parseExport';
import type { ImportMode, ImportPlan } from '../../domain/transfer/planImport';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath } from '../../services/types';
import { unpackBackup, type ImportSource } from '../../storage/backupFile';
import { applyImport, previewImport, type ImportPreview } from '../../storage/importing';
import { useCurrentYear, useInventory } from '../../storage/InventoryProvider';
import type { Dictionary } from '../../text/en';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';
import { useTask } from '../../ui/useTask';

interface ImportResult {
  plan: ImportPlan;
  undo: () => Promise<void>;
}

/** The steps of an import: read, preview, apply, and perhaps undo. */
export function useImport() {
  const services = useServices();
  const { files, documents, clipboard, confirm, newId } = services;
  const { importing, common } = useText();
  const inventory = useInventory();
  const currentYear = useCurrentYear();
  const task = useTask();
  const [workFolder] = useState<AppPath>(() => `scratch/${newId()}`);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  // The latest first. Each can be undone in turn, so a second import keeps the first one's Undo.
  const [results, setResults] = useState<ImportResult[]>([]);

  // Undo ends with the screen, and only then may the photos that an import displaced go.
  useEffect(() => {
    return () => void inventory.sweepPhotos().then(() => tidyUp(files.remove(workFolder)));
  }, [inventory, files, workFolder]);

  async function showPreview(source: ImportSource, explain: (reason: Rejection) => string) {
    await nextFrame();
    const outcome = await previewImport(source, inventory, files, currentYear);
    if (outcome.ok) setPreview(outcome.preview);
    else task.fail(explain(outcome.reason));
  }

  async function previewText(text: string, emptyMessage: string) {
    const explain = (reason: Rejection) => `${importing.notAnExport}\n${importing.causes[reason]}`;
    if (text.trim() === '') task.fail(emptyMessage);
    else await showPreview({ text, photos: new Map() }, explain);
  }

  async function previewFile() {
    await files.remove(workFolder);
    const archive: AppPath = `${workFolder}/backup.zip`;
    if (!(await documents.pick(archive))) return;

    const backup = await unpackBackup(
      services,
      archive,
      `${workFolder}/unpacked`,
      task.reportProgress,
    );
    await tidyUp(files.remove(archive));
    if (backup.ok) await showPreview(backup, (reason) => fileRejection(reason, importing));
    else task.fail(fileRejection(backup.reason, importing));
  }

  const confirmReplace = ({ removed, updated }: ImportPlan) =>
    confirm({
      title: importing.replaceTitle,
      message: importing.replaceMessage(removed.length, updated.length),
      confirmLabel: importing.modes.replace,
      cancelLabel: common.cancel,
      destructive: true,
    });

  async function apply(shown: ImportPreview, mode: ImportMode) {
    const plan = shown.plans[mode];
    if (mode === 'replace' && !(await confirmReplace(plan))) return;

    const { undo } = await applyImport(shown, mode, inventory, task.reportProgress);
    setResults([{ plan, undo }, ...results]);
    setPreview(null);
    showToast(importing.done);
  }

  async function undo(done: ImportResult) {
    await done.undo();
    setResults(results.slice(1));
    showToast(importing.undone);
  }

  return {
    task,
    preview,
    result: results[0],
    paste: () =>
      task.run(importing.readFailed, async () =>
        previewText(await clipboard.read(), importing.emptyClipboard),
      ),
    checkText: (typed: string) =>
      task.run(importing.readFailed, () => previewText(typed, importing.emptyBox)),
    openFile: () => task.run(importing.readFailed, previewFile),
    apply: (shown: ImportPreview, mode: ImportMode) =>
      task.run(importing.failed, () => apply(shown, mode)),
    undo: (done: ImportResult) => task.run(importing.undoFailed, () => undo(done)),
    cancel: () => setPreview(null),
  };
}

// Checking thousands of items holds the thread, so the progress indicator is drawn first.
const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

function fileRejection(
  reason: Rejection | BackupRejection,
  importing: Dictionary['importing'],
): string {
  switch (reason) {
    case 'not-an-export':
      return importing.fileRejections['not-a-backup'];
    case 'cut-off':
      return importing.fileRejections.damaged;
    case 'newer-format':
    case 'too-large':
      return importing.causes[reason];
    default:
      return importing.fileRejections[reason];
  }
}
