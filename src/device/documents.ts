import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { Documents, DocumentType } from '../services/types';
import { fileAt, writableFileAt } from './files';

const SHARING_OPTIONS: Record<DocumentType, SharingOptions> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

// The folder picker rejects when the user cancels, with one code on iOS and another on Android.
const CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const documents: Documents = {
  async pick(target) {
    // Any type: mail and cloud apps label a zip in several ways, and a filter would grey it out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const copy = assets?.[0];
    if (!copy) return false;
    await new File(copy.uri).move(writableFileAt(target));
    return true;
  },

  async saveToFolder(path) {
    const folder = await pickFolder();
    if (!folder) return false;
    await fileAt(path).copy(folder);
    return true;
  },

  share: async (path, type) => shareAsync(fileAt(path).uri, SHARING_OPTIONS[type]),
};
