import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { writeFile } from '../../test/nativeModules/disk';
import { imagePicker } from '../../test/nativeModules/imagePicker';
import { files } from './files';
import { pictures } from './pictures';

const PHOTO = 'scratch/form/photo.jpg';

const mockPicture = { width: 0, height: 0 };
const mockResize = jest.fn();
const mockSave = jest.fn<Promise<File>, []>();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ ...mockPicture, release: jest.fn(), saveAsync: mockSave }),
    }),
  },
}));

const pickersCopies = () => new Directory(Paths.cache, 'ImagePicker').list();

beforeEach(() => {
  mockResize.mockReset();
  mockSave.mockImplementation(async () =>
    writeFile(new File(Paths.cache, 'new.jpg'), 're-encoded'),
  );
});

test('the picture is re-encoded', async () => {
  await pictures.pick('library', PHOTO, 1280);

  expect(await files.readText(PHOTO)).toBe('re-encoded');
});

test('the picker’s copy is deleted', async () => {
  await pictures.pick('library', PHOTO, 1280);

  expect(pickersCopies()).toEqual([]);
});

test('a picture that cannot be re-encoded rejects, and leaves no copy', async () => {
  mockSave.mockRejectedValue(new Error('No space left'));

  await expect(pictures.pick('camera', PHOTO, 1280)).rejects.toThrow('No space left');
  expect(pickersCopies()).toEqual([]);
});

test.each([
  ['a wide picture shrinks by its width', { width: 4000, height: 3000 }, [[{ width: 1280 }]]],
  ['a tall picture shrinks by its height', { width: 3000, height: 4000 }, [[{ height: 1280 }]]],
  ['a small picture is not enlarged', { width: 800, height: 600 }, []],
])('%s', async (_, size, resizes) => {
  Object.assign(mockPicture, size);
  await pictures.pick('library', PHOTO, 1280);

  expect(mockResize.mock.calls).toEqual(resizes);
});

test('a refused camera counts as denied', async () => {
  imagePicker.cameraAllowed = false;

  expect(await pictures.pick('camera', PHOTO, 1280)).toBe('denied');
});

test('refused storage, which the camera needs on Android 7 to 9, counts as denied', async () => {
  imagePicker.storageAllowed = false;

  expect(await pictures.pick('camera', PHOTO, 1280)).toBe('denied');
});

test('closing the picker counts as cancelling', async () => {
  imagePicker.userCancels = true;

  expect(await pictures.pick('camera', PHOTO, 1280)).toBe('cancelled');
});

test('an ordinary start recovers no picture', async () => {
  expect(await pictures.recover(PHOTO, 1280)).toBe(false);
});

if (Platform.OS === 'android') {
  describe('a picture taken while Android ended the app', () => {
    beforeEach(() => {
      imagePicker.hasPendingPicture = true;
    });

    test('is recovered, re-encoded', async () => {
      expect(await pictures.recover(PHOTO, 1280)).toBe(true);
      expect(await files.readText(PHOTO)).toBe('re-encoded');
    });

    test('leaves no copy of the picker’s', async () => {
      await pictures.recover(PHOTO, 1280);

      expect(pickersCopies()).toEqual([]);
    });
  });
}
