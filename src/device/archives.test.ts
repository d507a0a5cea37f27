import { strToU8, zipSync } from 'fflate';
import '../../test/nativeModules/zipArchive';
import { archives } from './archives';
import { files } from './files';

const ZIP = 'scratch/backup.zip';
const ignoreProgress = () => undefined;

/** Each file in it contains its own name. */
const aZipOf = (...names: string[]) =>
  files.writeBytes(ZIP, zipSync(Object.fromEntries(names.map((name) => [name, strToU8(name)]))));

const unzip = (...entries: string[]) => archives.unzip(ZIP, 'scratch/out', entries, ignoreProgress);

test('a zipped folder lists its files with their sizes', async () => {
  await files.writeText('scratch/in/photos/a.jpg', 'picture');
  await archives.zip('scratch/in', 'scratch/new/買い替え 1.zip', ignoreProgress);

  expect(await archives.list('scratch/new/買い替え 1.zip')).toEqual([
    { path: 'photos/a.jpg', size: 7 },
  ]);
});

describe.each([
  { name: 'photos/a.jpg', entry: 'photos', path: 'photos/a.jpg' },
  { name: './items.json', entry: 'items.json', path: 'items.json' },
  { name: './photos/a.jpg', entry: 'photos', path: 'photos/a.jpg' },
  { name: '.\\items.json', entry: 'items.json', path: 'items.json' },
  { name: 'backup\\photos\\a.jpg', entry: 'backup/photos', path: 'backup/photos/a.jpg' },
  { name: '控え 1/photos\\a.jpg', entry: '控え 1/photos', path: '控え 1/photos/a.jpg' },
  { name: 'a/b/items.json', entry: 'a/b/items.json', path: 'a/b/items.json' },
])('an entry named $name', ({ name, entry, path }) => {
  beforeEach(() => aZipOf(name));

  test(`is listed as ${path}`, async () => {
    expect(await archives.list(ZIP)).toMatchObject([{ path }]);
  });

  test(`is unpacked at ${path}`, async () => {
    await unzip(entry);

    expect(await files.readText(`scratch/out/${path}`)).toBe(name);
  });
});

test('folders are not listed', async () => {
  await aZipOf('./', './photos/', './photos/a.jpg');

  expect(await archives.list(ZIP)).toMatchObject([{ path: 'photos/a.jpg' }]);
});

test('only what is asked for is unpacked', async () => {
  await aZipOf('items.json', 'notes.txt', 'photos-old\\a.jpg');
  await unzip('items.json', 'photos');

  expect(await files.list('scratch/out')).toEqual(['items.json']);
});

test.each(['photos/../../a.jpg', 'photos\\..\\..\\a.jpg'])(
  '%s, which leads out of the target, is refused',
  async (name) => {
    await aZipOf(name);

    await expect(unzip('photos')).rejects.toThrow('leads out');
    expect(await files.list('scratch/')).toEqual(['backup.zip']);
  },
);

test('a zip that is cut off is refused', async () => {
  await aZipOf('items.json');
  await files.writeBytes(ZIP, await files.readBytes(ZIP, 60));

  await expect(archives.list(ZIP)).rejects.toThrow('failed to open zip file');
});

test('a listener hears the progress of its own job only', async () => {
  const heard: number[] = [];
  await aZipOf('items.json');
  await archives.unzip(ZIP, 'scratch/first', ['items.json'], (fraction) => heard.push(fraction));
  await unzip('items.json');

  expect(heard).toEqual([0, 1]);
});
