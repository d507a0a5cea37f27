import { Platform } from 'react-native';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { AppPath, Archives, OnProgress } from '../services/types';
import { cleanEntryPath } from './entryPath';
import { fileAt, files, folderAt, writableFileAt } from './files';

// The zip library strips file:// from a URI, but does not decode it.
const pathOf = ({ uri }: { uri: string }) => decodeURIComponent(uri).replace(/\/$/, '');

async function reporting(onProgress: OnProgress, work: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await work().finally(() => subscription.remove());
}

/** `name` is how the zip itself spells the path. */
async function filesIn(archive: AppPath) {
  const entries = await listContents(pathOf(fileAt(archive)));
  return entries
    .filter(({ isDirectory }) => !isDirectory)
    .map(({ path, size }) => ({ name: path, path: cleanEntryPath(path), size }));
}

const isAtOrBelow = (path: string, entry: string) => `${path}/`.startsWith(`${entry}/`);

export const archives: Archives = {
  // Photos are compressed already, so trying harder would gain nothing.
  zip: (folder, target, onProgress) =>
    reporting(onProgress, async () =>
      zip(pathOf(folderAt(folder)), pathOf(writableFileAt(target)), BEST_SPEED),
    ),

  list: async (archive) => (await filesIn(archive)).map(({ path, size }) => ({ path, size })),

  async unzip(archive, target, entries, onProgress) {
    const wanted = (await filesIn(archive)).filter(({ path }) =>
      entries.some((entry) => isAtOrBelow(path, entry)),
    );
    // On iOS the library's own guard misses `..\`, and the move below would follow it.
    if (wanted.some(({ path }) => path.split('/').includes('..')))
      throw new Error('A path in the zip leads out of its folder');

    // The library matches either kind of slash, but takes a leading ./ literally.
    const spellings = entries.flatMap((entry) => [entry, `./${entry}`]);
    await reporting(onProgress, async () =>
      unzip(pathOf(fileAt(archive)), pathOf(folderAt(target)), { entries: spellings }),
    );

    // Android turns backslashes into folders. iOS leaves them in the file's name.
    if (Platform.OS !== 'ios') return;
    for (const { name, path } of wanted) {
      if (name.includes('\\')) await files.move(`${target}/${name}`, `${target}/${path}`);
    }
  },
};
