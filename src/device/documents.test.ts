import { Directory, File } from 'expo-file-system';
import { ELSEWHERE, fileAtPath, writeFile } from '../../test/nativeModules/disk';
import { documentPicker, inboxCopy, usersFile } from '../../test/nativeModules/documentPicker';
import { codedError } from '../../test/nativeModules/install';
import { shareSheet } from '../../test/nativeModules/sharing';
import { documents } from './documents';
import { files } from './files';

afterEach(() => jest.restoreAllMocks());

describe('picking a file', () => {
  const CONTENT = 'a backup';
  const pick = (maxBytes = CONTENT.length) => documents.pick('scratch/in/picked', maxBytes);

  beforeEach(() => {
    writeFile(usersFile, CONTENT);
  });

  test('copies it to the target', async () => {
    expect(await pick()).toBe('picked');
    expect(await files.readText('scratch/in/picked')).toBe(CONTENT);
  });

  test('copies nothing on the UI thread', async () => {
    await pick();

    expect(documentPicker.copiedOnUiThread).toBe(false);
  });

  test.each([
    ['taken', CONTENT.length],
    ['too large', 1],
  ])('leaves the user’s file, and no copy of the picker’s, when it is %s', async (_, maxBytes) => {
    await pick(maxBytes);

    expect(usersFile.exists).toBe(true);
    expect(inboxCopy.exists).toBe(false);
  });

  test('refuses one that is too large before copying it', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');

    expect(await pick(CONTENT.length - 1)).toBe('too-large');
    expect(copy).not.toHaveBeenCalled();
  });

  test('refuses one that proves too large only once copied', async () => {
    documentPicker.tellsSize = false;

    expect(await pick(CONTENT.length - 1)).toBe('too-large');
    expect(await files.list('scratch/in')).toEqual([]);
  });

  test('rejects when the copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left'));

    await expect(pick()).rejects.toThrow('No space left');
  });

  test('can be cancelled', async () => {
    documentPicker.userCancels = true;

    expect(await pick()).toBe('cancelled');
  });
});

describe('saving to a folder', () => {
  const folderPicker = () => jest.spyOn(Directory, 'pickDirectoryAsync');

  test('copies the file there under its own name', async () => {
    folderPicker().mockResolvedValue(new Directory(`file://${ELSEWHERE}`));
    await files.writeText('scratch/backup.zip', 'a backup');

    expect(await documents.saveToFolder('scratch/backup.zip')).toBe(true);
    expect(await fileAtPath(`${ELSEWHERE}/backup.zip`).text()).toBe('a backup');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'takes %s for a cancel',
    async (code) => {
      folderPicker().mockRejectedValue(codedError(code, 'Cancelled'));

      expect(await documents.saveToFolder('scratch/backup.zip')).toBe(false);
    },
  );

  test('rejects on any other error from the picker', async () => {
    folderPicker().mockRejectedValue(codedError('ERR_UNEXPECTED', 'Failed'));

    await expect(documents.saveToFolder('scratch/backup.zip')).rejects.toThrow('Failed');
  });
});

describe('sharing', () => {
  beforeEach(() => files.writeText('scratch/shared', 'items'));

  test.each([
    ['zip', 'application/zip'],
    ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ['csv', 'text/csv'],
    ['pdf', 'application/pdf'],
  ] as const)('hands over a %s file as %s', async (type, mimeType) => {
    await documents.share('scratch/shared', type);

    expect(shareSheet.shared).toEqual([{ text: 'items', mimeType }]);
  });

  test('rejects while another share is open', async () => {
    shareSheet.isOpen = true;

    await expect(documents.share('scratch/shared', 'zip')).rejects.toThrow('Another share');
  });
});
