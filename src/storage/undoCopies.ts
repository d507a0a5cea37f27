import { subDays } from 'date-fns/subDays';
import type { UserData } from '../domain/item/changes';
import { tidyUp } from '../services/tidyUp';
import type { AppPath, Files, OnProgress, Services } from '../services/types';
import { writeBackup } from './backupFile';

const UNDO_FOLDER = 'documents/undo';
const COPIES_KEPT = 3;
const DAYS_KEPT = 30;

/** An ordinary backup of the data as it was before an import. Its name is its time. */
export interface UndoCopy {
  path: AppPath;
  madeAt: Date;
}

const copyMadeAt = (time: number): UndoCopy => ({
  path: `${UNDO_FOLDER}/${time}.zip`,
  madeAt: new Date(time),
});

/** The latest first. */
export async function listUndoCopies(files: Files): Promise<UndoCopy[]> {
  const times = (await files.list(UNDO_FOLDER)).map((name) => Number.parseInt(name, 10));
  return times.sort((a, b) => b - a).map(copyMadeAt);
}

export async function writeUndoCopy(
  services: Services,
  data: UserData,
  onProgress: OnProgress,
): Promise<UndoCopy> {
  const { files, newId, now } = services;
  const [latest] = await listUndoCopies(files);
  // Later than the others even if the clock was set back, or it would be the first to be pruned.
  const copy = copyMadeAt(Math.max(now().getTime(), (latest?.madeAt.getTime() ?? 0) + 1));

  // Moved in only once it is whole, so that every listed copy can be gone back to.
  const unfinished: AppPath = `scratch/${newId()}.zip`;
  try {
    await writeBackup(services, data, unfinished, onProgress);
    await files.move(unfinished, copy.path);
    return copy;
  } finally {
    await tidyUp(services, unfinished);
  }
}

export async function pruneUndoCopies({ files, now }: Services): Promise<void> {
  const oldestKept = subDays(now(), DAYS_KEPT);
  for (const [index, { path, madeAt }] of (await listUndoCopies(files)).entries()) {
    if (index >= COPIES_KEPT || madeAt < oldestKept) await files.remove(path);
  }
}

export const deleteUndoCopies = (files: Files) => files.remove(UNDO_FOLDER);
