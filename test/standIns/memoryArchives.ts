import { unzipSync, zipSync } from 'fflate';
import { cleanEntryPath } from '../../src/device/entryPath';
import type { ArchiveEntry } from '../../src/domain/transfer/backupLayout';
import type { Archives } from '../../src/services/types';
import { filesUnder, readFile, type Disk } from './memoryFiles';

/** Real zip files, with react-native-zip-archive's rules for what gets unpacked. */
export function createMemoryArchives(disk: Disk): Archives {
  return {
    async zip(folder, target, onProgress) {
      const entries = filesUnder(disk, folder).map(
        (name) => [name, readFile(disk, `${folder}/${name}`)] as const,
      );
      disk.set(target, zipSync(Object.fromEntries(entries)));
      onProgress(1);
    },

    async list(archive) {
      const entries: ArchiveEntry[] = [];
      unzipSync(readFile(disk, archive), {
        filter({ name, originalSize }) {
          const path = cleanEntryPath(name);
          if (!path.endsWith('/')) entries.push({ path, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async unzip(archive, target, entries, onProgress) {
      const unpacked = unzipSync(readFile(disk, archive), {
        filter: ({ name }) =>
          entries.some((entry) => `${cleanEntryPath(name)}/`.startsWith(`${entry}/`)),
      });
      for (const [name, bytes] of Object.entries(unpacked)) {
        const path = cleanEntryPath(name);
        if (path.split('/').includes('..')) throw new Error('ERR_UNSAFE_PATH');
        disk.set(`${target}/${path}`, bytes);
      }
      onProgress(1);
    },
  };
}
