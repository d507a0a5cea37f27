import { useState } from 'react';
import { isTooLong } from '../../domain/lists/limits';
import {
  updatedCount,
  type ImportMode,
  type ImportPlan,
  type OwnData,
} from '../../domain/transfer/planImport';
import { useCurrentYear } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { importWithUndo, readImport, type PendingImport } from '../../storage/importing';
import { useInventory } from '../../storage/InventoryProvider';
import { storedPhotos } from '../../storage/photoFiles';
import type { UndoCopy } from '../../storage/undoCopies';
import { useText } from '../../text/TextProvider';
import { nextFrame } from '../../ui/nextFrame';
import { showToast } from '../../ui/toasts';
import type { Task } from '../../ui/useTask';
import { NO_FILTER, useChangeFilter } from '../filter/FilterProvider';
import { useImportFile } from './useImportFile';

export interface Previewed extends PendingImport {
  phone: OwnData;
  /** It is one of the app's own copies, which the user is going back to. */
  isUndo: boolean;
}

/** The steps of an import: read, preview, apply. Undo is the same steps on an earlier copy. */
export function useImport(task: Task) {
  const services = useServices();
  const { files, clipboard, confirm } = services;
  const { importing, common } = useText();
  const inventory = useInventory();
  const changeFilter = useChangeFilter();
  const currentYear = useCurrentYear();
  const { kindIds } = inventory.catalog;
  const importFile = useImportFile(kindIds, task);
  const [previewed, setPreviewed] = useState<Previewed | null>(null);
  const [result, setResult] = useState<{ plan: ImportPlan; copy: UndoCopy } | null>(null);
  // A text that is no export at all may well be a list that the user keeps.
  const [possibleList, setPossibleList] = useState<string | null>(null);

  const preview = (read: () => Promise<PendingImport | null>, isUndo = false) =>
    task.run(importing.readFailed, async () => {
      setPossibleList(null);
      await nextFrame();
      const pending = await read();
      if (pending === null) return;
      const phone = { ...inventory.state.getState(), photos: await storedPhotos(files) };
      setPreviewed({ ...pending, phone, isUndo });
    });

  function readText(text: string): PendingImport | null {
    if (text.trim() === '') {
      task.fail(importing.emptyClipboard);
      return null;
    }
    const pending = readImport({ text, backup: null }, kindIds, currentYear);
    if (pending.ok) return pending;
    task.fail(`${importing.notAnExport}\n${importing.causes[pending.reason]}`);
    if (pending.reason === 'not-an-export' && !isTooLong(text)) setPossibleList(text);
    return null;
  }

  const confirmReplace = (plan: ImportPlan) =>
    confirm({
      title: importing.replaceTitle,
      message: importing.replaceMessage(plan.removed.length, updatedCount(plan)),
      confirmLabel: importing.modes.replace,
      cancelLabel: common.cancel,
      destructive: true,
    });

  async function apply(pending: Previewed, mode: ImportMode, plan: ImportPlan) {
    const overwrites = mode === 'replace' && plan.removed.length + updatedCount(plan) > 0;
    if (overwrites && !(await confirmReplace(plan))) return;

    await nextFrame();
    const copy = await importWithUndo(services, inventory, pending, plan, task.reportProgress);
    setResult({ plan, copy });
    setPreviewed(null);
    changeFilter(NO_FILTER);
    showToast(pending.isUndo ? importing.undone : importing.done);
  }

  return {
    previewed,
    result,
    possibleList,
    paste: () => preview(async () => readText(await clipboard.read())),
    checkText: (typed: string) => preview(async () => readText(typed)),
    openFile: () => preview(importFile.pickAndRead),
    goBackTo: ({ path }: UndoCopy) => preview(() => importFile.read(path), true),
    apply: (pending: Previewed, mode: ImportMode, plan: ImportPlan) =>
      task.run(importing.failed, () => apply(pending, mode, plan)),
    forgetResult: () => setResult(null),
    cancel: () => {
      setPreviewed(null);
      task.fail(null);
    },
  };
}

export type Importer = ReturnType<typeof useImport>;
