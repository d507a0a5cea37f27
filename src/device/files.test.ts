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
