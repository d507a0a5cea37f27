import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { AppPath, Documents, DocumentType } from '../services/types';
import { deleteIfPresent, fileAt, writableFileAt } from './files';
import { hasCode } from './hasCode';

const SHARING_OPTIONS: Record<DocumentType, SharingOptions> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

// The folder picker rejects when the user cancels, with one code on iOS and another on Android.
const CANCEL_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_CODES.some((code) => hasCode(error, code))) return null;
    throw error;
  }
}

async function copyUnlessTooLarge(
  { uri, size }: DocumentPickerAsset,
  target: AppPath,
  maxBytes: number,
) {
  if ((size ?? 0) > maxBytes) return 'too-large';

  const copy = writableFileAt(target);
  await new File(uri).copy(copy, { overwrite: true });
  // On Android, the app that holds the file need not have told its size.
  if (copy.size > maxBytes) {
    copy.delete();
    return 'too-large';
  }
  return 'picked';
}

export const documents: Documents = {
  async pick(target, maxBytes) {
    // Any type: mail and cloud apps label a zip in several ways, and a filter would grey it out.
    // The picker's own copying runs on Android's UI thread, which a large file freezes.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const chosen = assets?.[0];
    if (!chosen) return 'cancelled';

    try {
      return await copyUnlessTooLarge(chosen, target, maxBytes);
    } finally {
      // iOS hands over a copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') deleteIfPresent(new File(chosen.uri));
    }
  },

  async saveToFolder(path) {
    const folder = await pickFolder();
    if (!folder) return false;
    await fileAt(path).copy(folder);
    return true;
  },

  share: async (path, type) => shareAsync(fileAt(path).uri, SHARING_OPTIONS[type]),
};
