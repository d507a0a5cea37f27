import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Pictures } from '../services/types';
import { deleteIfPresent, writableFileAt } from './files';
import { shrunkenJpeg } from './jpeg';

export const pictures: Pictures = {
  async pick(source, target, maxSide) {
    // On iOS the camera rejects instead of asking. The library's picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: ['images'] });
    const original = assets?.[0];
    if (!original) return 'cancelled';

    try {
      const jpeg = await shrunkenJpeg(original.uri, maxSide);
      await jpeg.move(writableFileAt(target));
      return 'picked';
    } finally {
      // The picker's copy still has its GPS tags.
      deleteIfPresent(new File(original.uri));
    }
  },
};
