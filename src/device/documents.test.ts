import { Directory } from 'expo-file-system';
import { documents } from './documents';

function folderPickerRejects(code: string) {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error(code), { code }));
}

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s means that the user cancelled',
  async (code) => {
    folderPickerRejects(code);

    expect(await documents.saveToFolder('scratch/backup.zip')).toBe(false);
  },
);

test('any other error from the folder picker is a failure', async () => {
  folderPickerRejects('ERR_UNEXPECTED');

  await expect(documents.saveToFolder('scratch/backup.zip')).rejects.toThrow('ERR_UNEXPECTED');
});
