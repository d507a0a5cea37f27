import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { writeFile } from './disk';
import { codedError, freshEachTest, installExpoModule } from './install';

// After ImagePickerModule.kt and ImagePickerModule.swift.

export const imagePicker = freshEachTest(() => ({
  cameraAllowed: true,
  /** Only Android 7 to 9 asks. */
  storageAllowed: true,
  userCancels: false,
  hasPendingPicture: false,
}));

function pick() {
  if (imagePicker.userCancels) return { canceled: true, assets: null };
  const { uri } = writeFile(new File(Paths.cache, 'ImagePicker/original.heic'), 'original');
  return { canceled: false, assets: [{ uri }] };
}

async function getPendingResultAsync() {
  if (!imagePicker.hasPendingPicture) return null;
  imagePicker.hasPendingPicture = false;
  return pick();
}

installExpoModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => ({ granted: imagePicker.cameraAllowed }),
  launchImageLibraryAsync: async () => pick(),

  async launchCameraAsync() {
    if (!imagePicker.cameraAllowed && Platform.OS === 'ios')
      throw codedError('ERR_MISSING_CAMERA_PERMISSION', 'Missing camera permission');
    if (!imagePicker.cameraAllowed || !imagePicker.storageAllowed)
      throw codedError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
    return pick();
  },

  ...(Platform.OS === 'android' && { getPendingResultAsync }),
});
