import { File, Paths } from 'expo-file-system';
import { files } from './files';
import { pictures } from './pictures';

const mockPhone = { cameraAllowed: true, size: { width: 0, height: 0 } };
const mockResize = jest.fn();
const mockLaunch = jest.fn();

function mockCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return { uri: file.uri };
}

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPhone.cameraAllowed }),
  launchCameraAsync: (): unknown => mockLaunch(),
  launchImageLibraryAsync: (): unknown => mockLaunch(),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        ...mockPhone.size,
        release: jest.fn(),
        saveAsync: async () => mockCachedFile('re-encoded.jpg'),
      }),
    }),
  },
}));

beforeEach(async () => {
  await files.emptyScratch();
  mockPhone.cameraAllowed = true;
  mockResize.mockReset();
  mockLaunch
    .mockReset()
    .mockImplementation(async () => ({ assets: [mockCachedFile('original.heic')] }));
});

test('the picture is re-encoded', async () => {
  await pictures.pick('library', 'scratch/a/photo.jpg', 1280);

  expect(await files.readText('scratch/a/photo.jpg')).toBe('re-encoded.jpg');
});

test('the picker’s copy is deleted', async () => {
  await pictures.pick('library', 'scratch/photo.jpg', 1280);
  expect(new File(Paths.cache, 'original.heic').exists).toBe(false);
});

test.each([
  ['a wide picture shrinks by its width', { width: 4000, height: 3000 }, [[{ width: 1280 }]]],
  ['a tall picture shrinks by its height', { width: 3000, height: 4000 }, [[{ height: 1280 }]]],
  ['a small picture is not enlarged', { width: 800, height: 600 }, []],
])('%s', async (_, size, resizes) => {
  mockPhone.size = size;
  await pictures.pick('library', 'scratch/photo.jpg', 1280);

  expect(mockResize.mock.calls).toEqual(resizes);
});

test('a denied camera is not launched', async () => {
  mockPhone.cameraAllowed = false;

  expect(await pictures.pick('camera', 'scratch/photo.jpg', 1280)).toBe('denied');
  expect(mockLaunch).not.toHaveBeenCalled();
});

test('closing the picker counts as cancelling', async () => {
  mockLaunch.mockResolvedValue({ canceled: true, assets: null });

  expect(await pictures.pick('camera', 'scratch/photo.jpg', 1280)).toBe('cancelled');
});
