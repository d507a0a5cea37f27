import { Directory, File, Paths } from 'expo-file-system';
import type { AppPath, Files } from '../services/types';

// The last three are where Expo's libraries put their copies. One is left if the app is killed.
const SCRATCH_FOLDERS = ['scratch', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function locate(path: AppPath): [Directory, string] {
  return path.startsWith('scratch/')
    ? [Paths.cache, path]
    : [Paths.document, path.slice('documents/'.length)];
}

export const fileAt = (path: AppPath) => new File(...locate(path));
export const folderAt = (path: AppPath) => new Directory(...locate(path));

/** The file, with the folders above it created. */
export function writableFileAt(path: AppPath): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  uri: (path) => fileAt(path).uri,

  async list(path) {
    const folder = folderAt(path);
    // info() gives the names in one native call, where list() makes a native object of each file.
    return folder.exists ? (folder.info().files ?? []) : [];
  },

  readText: async (path) => fileAt(path).text(),
  writeText: async (path, text) => writableFileAt(path).write(text),
  copy: async (from, to) => fileAt(from).copy(writableFileAt(to)),

  async remove(path) {
    const { isDirectory } = Paths.info(Paths.join(...locate(path)));
    deleteIfPresent(isDirectory ? folderAt(path) : fileAt(path));
  },

  async emptyScratch() {
    for (const name of SCRATCH_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
