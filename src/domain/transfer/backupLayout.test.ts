import { aPhotoUri } from '../../../test/builders';
import { inspectBackup } from './backupLayout';

const entry = (path: string, size = 100) => ({ path, size });

const photo = aPhotoUri();

test('a backup that gained a folder on a computer is still found', () => {
  const entries = [
    entry('__MACOSX/控え/._items.json'),
    entry('控え/items.json'),
    entry(`控え/${photo}`),
  ];

  expect(inspectBackup(entries)).toEqual({ ok: true, folder: '控え/', photos: [photo] });
});

test('of two backups side by side, neither is guessed at', () => {
  expect(inspectBackup([entry('a/items.json'), entry('b/items.json')])).toEqual({
    ok: false,
    reason: 'several-backups',
  });
});

test('only UUIDs in the photos folder count as photos', () => {
  const entries = [
    entry('items.json'),
    entry('photos/../a.jpg'),
    entry('/photos/a.jpg'),
    entry('photos/a.jpg'),
  ];

  expect(inspectBackup(entries)).toMatchObject({ ok: true, photos: [] });
});

test('an export above the zip’s own folder does not count', () => {
  expect(inspectBackup([entry('../items.json')])).toEqual({ ok: false, reason: 'not-an-export' });
});

test('a zip that would unpack past 4 GB is refused from its table of contents', () => {
  const entries = [entry('items.json'), entry('photos/a.jpg', 2e9), entry('photos/b.jpg', 2e9)];

  expect(inspectBackup(entries)).toEqual({ ok: false, reason: 'backup-too-large' });
});

test('an export too large to be within the text limit is refused unread', () => {
  expect(inspectBackup([entry('items.json', 200e6)])).toEqual({ ok: false, reason: 'too-large' });
});
