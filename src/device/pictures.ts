import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { AppPath, Pictures } from '../services/types';
import { deleteIfPresent, writableFileAt } from './files';
import { hasCode } from './hasCode';
import { shrunkenJpeg } from './jpeg';

export const pictures: Pictures = {
  async pick(source, target, maxSide) {
    const result = source === 'camera' ? await fromCamera() : await fromLibrary();
    if (result === 'denied') return 'denied';
    return (await keep(result, target, maxSide)) ? 'picked' : 'cancelled';
  },

  async recover(target, maxSide) {
    const result = await getPendingResultAsync();
    if (!result) return false;
    if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
    return keep(result, target, maxSide);
  },
};

// The system's picker needs no permission.
const fromLibrary = () => launchImageLibraryAsync({ mediaTypes: ['images'] });

async function fromCamera(): Promise<ImagePickerResult | 'denied'> {
  // On iOS the camera rejects instead of asking.
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return await launchCameraAsync({ mediaTypes: ['images'] });
  } catch (error) {
    // On Android 7 to 9 the launch asks for storage as well.
    if (hasCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw error;
  }
}

/** False if the result holds no picture. */
async function keep({ assets }: ImagePickerResult, target: AppPath, maxSide: number) {
  const original = assets?.[0];
  if (!original) return false;

  try {
    const jpeg = await shrunkenJpeg(original.uri, maxSide);
    await jpeg.move(writableFileAt(target));
    return true;
  } finally {
    // The picker's copy still has its GPS tags.
    deleteIfPresent(new File(original.uri));
  }
}
