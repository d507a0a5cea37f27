import { strFromU8, strToU8 } from 'fflate';
import type { Files } from '../../src/services/types';

/** File contents by path. */
export type Disk = Map<string, Uint8Array>;

export function readFile(disk: Disk, path: string): Uint8Array {
  const bytes = disk.get(path);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

/** The paths of the files below a folder, relative to it. */
export function filesUnder(disk: Disk, folder: string): string[] {
  return [...disk.keys()]
    .filter((path) => path.startsWith(`${folder}/`))
    .map((path) => path.slice(folder.length + 1));
}

export const fileNameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export function createMemoryFiles(disk: Disk): Files {
  async function copy(from: string, to: string) {
    if (disk.has(to)) throw new Error(`Already exists: ${to}`);
    disk.set(to, readFile(disk, from));
  }

  return {
    uri: (path) => `file:///${path}`,
    list: async (folder) => filesUnder(disk, folder),
    size: async (file) => readFile(disk, file).length,
    readBytes: async (file, maxBytes) => readFile(disk, file).slice(0, maxBytes),
    readText: async (file) => strFromU8(readFile(disk, file)),

    async writeText(file, text) {
      disk.set(file, strToU8(text));
    },

    async writeBytes(file, bytes) {
      disk.set(file, bytes);
    },

    copy,

    async move(from, to) {
      await copy(from, to);
      disk.delete(from);
    },

    async remove(path) {
      disk.delete(path);
      for (const name of filesUnder(disk, path)) disk.delete(`${path}/${name}`);
    },

    async emptyScratch() {
      for (const name of filesUnder(disk, 'scratch')) disk.delete(`scratch/${name}`);
    },
  };
}
