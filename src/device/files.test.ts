import { File, Paths } from 'expo-file-system';
import { files } from './files';

// These run on expo-file-system's own in-memory mock.

test('a copy creates its folder, under the document directory', async () => {
  await files.writeText('scratch/new/a.jpg', 'picture');
  await files.copy('scratch/new/a.jpg', 'documents/photos/a.jpg');

  expect(await new File(Paths.document, 'photos/a.jpg').text()).toBe('picture');
});

test('a folder lists its files by name', async () => {
  await files.writeText('documents/listed/a.jpg', 'picture');

  expect(await files.list('documents/listed')).toEqual(['a.jpg']);
});

test('a missing folder lists nothing', async () => {
  expect(await files.list('documents/missing')).toEqual([]);
});

test.each(['scratch/gone/a.jpg', 'scratch/gone'] as const)(
  'removing %s removes the file',
  async (path) => {
    await files.writeText('scratch/gone/a.jpg', 'picture');
    await files.remove(path);

    expect(await files.list('scratch/gone')).toEqual([]);
  },
);

test('removing what is not there is no error', async () => {
  await expect(files.remove('documents/photos/missing.jpg')).resolves.toBeUndefined();
});

test('emptying scratch spares the documents', async () => {
  await files.writeText('scratch/kept/a.jpg', 'picture');
  await files.writeText('documents/kept/a.jpg', 'picture');
  await files.emptyScratch();

  expect(await files.list('scratch/kept')).toEqual([]);
  expect(await files.list('documents/kept')).toEqual(['a.jpg']);
});

test.each(['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'])(
  'emptying scratch removes what a library left in %s',
  async (folder) => {
    const left = new File(Paths.cache, folder, 'left');
    left.create({ intermediates: true });
    await files.emptyScratch();

    expect(left.exists).toBe(false);
  },
);

test('a folder lists its sub-folders, but not what lies in them', async () => {
  await files.writeText('documents/nested/inner/a.jpg', 'picture');

  expect(await files.list('documents/nested')).toEqual(['inner']);
});

test.each([
  ['the start of a longer file', 2, [1, 2]],
  ['all of a shorter file', 9, [1, 2, 3]],
])('reading bytes gives %s', async (_, maxBytes, bytes) => {
  await files.writeBytes('scratch/bytes/a', Uint8Array.of(1, 2, 3));

  expect([...(await files.readBytes('scratch/bytes/a', maxBytes))]).toEqual(bytes);
});

test('a size counts bytes', async () => {
  await files.writeText('scratch/sized.txt', '冷蔵庫');

  expect(await files.size('scratch/sized.txt')).toBe(9);
});

test('a missing file has no size', async () => {
  await expect(files.size('scratch/missing')).rejects.toThrow('No file');
});

test('a move leaves the file only at its new place', async () => {
  await files.writeText('scratch/from/a.jpg', 'picture');
  await files.move('scratch/from/a.jpg', 'documents/to/a.jpg');

  expect(await files.list('scratch/from')).toEqual([]);
  expect(await files.readText('documents/to/a.jpg')).toBe('picture');
});

test.each(['copy', 'move'] as const)('a %s never overwrites', async (action) => {
  await files.writeText('scratch/clash/new.jpg', 'new');
  await files.writeText('scratch/clash/old.jpg', 'old');

  await expect(files[action]('scratch/clash/new.jpg', 'scratch/clash/old.jpg')).rejects.toThrow(
    'already exists',
  );
});

test('a URI escapes brackets, which Android refuses', () => {
  expect(files.uri('scratch/backup [1]/items.json')).toContain('/backup%20%5B1%5D/items.json');
});
