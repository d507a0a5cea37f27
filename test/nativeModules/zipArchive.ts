import { posix } from 'node:path';
import { Directory, File } from 'expo-file-system';
import { unzipSync, zipSync, type Zippable } from 'fflate';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fileAtPath, writeFile } from './disk';
import { codedError, installReactNativeModule } from './install';

// After RNZipArchive.mm, and RNZipArchiveModule.java with zip4j beneath it.

const withSlashes = (name: string) => name.replaceAll('\\', '/');

const isSelected = (name: string, entries: string[]) =>
  entries.some((entry) => `${withSlashes(name)}/`.startsWith(`${withSlashes(entry)}/`));

function reportProgress(progress: number) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
}

function readZip(path: string) {
  try {
    return Object.entries(unzipSync(fileAtPath(path).bytesSync()));
  } catch (error) {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_NOT_FOUND' : 'ERR_CORRUPT_ARCHIVE';
    throw codedError(code, `failed to open zip file: ${String(error)}`);
  }
}

const contentsOf = (folder: Directory): Zippable =>
  Object.fromEntries(
    folder
      .list()
      .map((entry) => [entry.name, entry instanceof File ? entry.bytesSync() : contentsOf(entry)]),
  );

installReactNativeModule('RNZipArchive', {
  addListener: () => undefined,
  removeListeners: () => undefined,

  async zipFolder(folder: string, target: string) {
    reportProgress(0);
    fileAtPath(target).write(zipSync(contentsOf(new Directory('file:///', folder))));
    reportProgress(1);
  },

  listContents: async (source: string) =>
    readZip(source).map(([path, { length }]) => ({
      path,
      size: length,
      isDirectory: withSlashes(path).endsWith('/'),
    })),

  async unzip(source: string, target: string, _charset: string, entries: string[]) {
    const selected = readZip(source).filter(([name]) => isSelected(name, entries));
    if (selected.length === 0)
      throw codedError(
        'ERR_INVALID_ARGS',
        'None of the requested entries were found in the archive',
      );

    reportProgress(0);
    for (const [name, bytes] of selected) {
      const path = posix.join(target, Platform.OS === 'ios' ? name : withSlashes(name));
      if (!path.startsWith(`${target}/`))
        throw codedError('ERR_UNSAFE_PATH', `Found Zip Path Traversal Vulnerability with ${name}`);
      if (!withSlashes(name).endsWith('/')) writeFile(fileAtPath(path), bytes);
    }
    reportProgress(1);
  },
});
