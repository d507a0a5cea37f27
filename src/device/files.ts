import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { AppPath, Files } from '../services/types';

// All but the first are where Expo's libraries put their copies. One is left if the app is killed.
const SCRATCH_FOLDERS = ['scratch', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

function uriOf(path: AppPath): string {
  const uri = path.startsWith('scratch/')
    ? Paths.join(Paths.cache, path)
    : Paths.join(Paths.document, path.slice('documents/'.length));
  // join() leaves these unescaped, and Android then refuses the URI. A zip's folder can have them.
  return uri.replace(/[[\]|^]/g, encodeURIComponent);
}

export const fileAt = (path: AppPath) => new File(uriOf(path));
export const folderAt = (path: AppPath) => new Directory(uriOf(path));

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

  async readBytes(path, maxBytes) {
    const file = fileAt(path);
    // In the default mode, Android would create a missing file.
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(maxBytes, file.size));
    } finally {
      handle.close();
    }
  },

  writeBytes: async (path, bytes) => writableFileAt(path).write(bytes),

  async size(path) {
    const file = fileAt(path);
    // Despite its type, the size of a missing file is null.
    if (!file.exists) throw new Error(`No file at ${path}`);
    return file.size;
  },

  copy: async (from, to) => fileAt(from).copy(writableFileAt(to)),
  move: async (from, to) => fileAt(from).move(writableFileAt(to)),

  async remove(path) {
    const { isDirectory } = Paths.info(uriOf(path));
    deleteIfPresent(isDirectory ? folderAt(path) : fileAt(path));
  },

  async emptyScratch() {
    for (const name of SCRATCH_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
