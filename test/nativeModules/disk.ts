import { Directory, File, Paths } from 'expo-file-system';

// The fakes keep their files on expo-file-system's own in-memory mock.

/** Stands for everything on the phone but the app's documents and cache. */
export const ELSEWHERE = '/elsewhere';

export const fileAtPath = (path: string) => new File('file:///', path);

export function writeFile(file: File, content: string | Uint8Array): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

beforeEach(() => {
  for (const folder of [Paths.document, Paths.cache, new Directory('file:///', ELSEWHERE)])
    folder.create({ intermediates: true, overwrite: true });
});
