import { File } from 'expo-file-system';
import { codedError, freshEachTest, installExpoModule } from './install';

// After SharingModule.kt and SharingModule.swift. Neither tells a cancel from a share.

export const shareSheet = freshEachTest(() => ({
  isOpen: false,
  shared: [] as { text: string; mimeType?: string }[],
}));

installExpoModule('ExpoSharing', {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    if (shareSheet.isOpen)
      throw codedError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
    if (!uri.startsWith('file://'))
      throw codedError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    shareSheet.shared.push({ text: await new File(uri).text(), mimeType });
  },
});
