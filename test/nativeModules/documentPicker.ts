import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { ELSEWHERE, fileAtPath, writeFile } from './disk';
import { freshEachTest, installExpoModule } from './install';

// After DocumentPickerModule.kt and DocumentPickerModule.swift.

export const usersFile = new File('content://documents/document/primary%3ADownload%2Fbackup.zip');

/** iOS makes this copy whatever the options say. */
export const inboxCopy = fileAtPath(`${ELSEWHERE}/tmp/Inbox/backup.zip`);

export const documentPicker = freshEachTest(() => ({
  userCancels: false,
  tellsSize: true,
  copiedOnUiThread: false,
}));

installExpoModule('ExpoDocumentPicker', {
  async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
    if (documentPicker.userCancels) return { canceled: true, assets: null };

    const bytes = await usersFile.bytes();
    let file = Platform.OS === 'ios' ? writeFile(inboxCopy, bytes) : usersFile;
    if (copyToCacheDirectory) {
      file = writeFile(new File(Paths.cache, 'DocumentPicker/copy.zip'), bytes);
      documentPicker.copiedOnUiThread = true;
    }
    const size = documentPicker.tellsSize ? bytes.length : null;
    return { canceled: false, assets: [{ uri: file.uri, size }] };
  },
});
