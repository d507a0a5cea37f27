import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archives, OnProgress } from '../services/types';
import { fileAt, folderAt, writableFileAt } from './files';

// The zip library strips file:// from a URI, but does not decode it.
const pathOf = ({ uri }: { uri: string }) => decodeURIComponent(uri).replace(/\/$/, '');

async function reporting(onProgress: OnProgress, work: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await work().finally(() => subscription.remove());
}

export const archives: Archives = {
  // Photos are compressed already, so trying harder would gain nothing.
  zip: (folder, target, onProgress) =>
    reporting(onProgress, async () =>
      zip(pathOf(folderAt(folder)), pathOf(writableFileAt(target)), BEST_SPEED),
    ),

  list: async (archive) => listContents(pathOf(fileAt(archive))),

  unzip: (archive, target, entries, onProgress) =>
    reporting(onProgress, async () =>
      unzip(pathOf(fileAt(archive)), pathOf(folderAt(target)), { entries }),
    ),
};
