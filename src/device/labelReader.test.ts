import { labelReader } from './labelReader';

const mockRecognize = jest.fn<Promise<object>, [uri: string, script: string]>();
const mockCache = new Set<string>();

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  ...jest.requireActual<object>('@react-native-ml-kit/text-recognition'),
  __esModule: true,
  default: { recognize: (uri: string, script: string) => mockRecognize(uri, script) },
}));

jest.mock('./jpeg', () => ({
  async rotatedJpeg(_: string, degrees: number) {
    const uri = `file:///rotated-${degrees}.jpg`;
    mockCache.add(uri);
    return { uri, exists: true, delete: () => mockCache.delete(uri) };
  },
}));

const PHOTO = 'file:///label.jpg';

const resultWith = (text?: string) => ({ blocks: text ? [{ lines: [{ text }] }] : [] });

function recognizing(textByUri: Record<string, string>) {
  mockRecognize.mockImplementation(async (uri) => resultWith(textByUri[uri]));
}

beforeEach(() => {
  mockRecognize.mockReset();
  mockCache.clear();
});

test('an upright label is read once, with the Japanese model', async () => {
  recognizing({ [PHOTO]: '品番 AB-123' });

  expect(await labelReader.read(PHOTO)).toEqual(['品番 AB-123']);
  expect(mockRecognize.mock.calls).toEqual([[PHOTO, 'Japanese']]);
});

test.each([90, 180, 270])(
  'a label that reads only when turned by %i degrees is found',
  async (degrees) => {
    recognizing({ [PHOTO]: '川l', [`file:///rotated-${degrees}.jpg`]: '品番 AB-123' });

    expect(await labelReader.read(PHOTO)).toEqual(['品番 AB-123']);
  },
);

test('if no rotation reads like a plate, the upright text is given', async () => {
  recognizing({ [PHOTO]: 'SHARP', 'file:///rotated-180.jpg': 'dUVHS' });

  expect(await labelReader.read(PHOTO)).toEqual(['SHARP']);
});

test('rotated copies are deleted', async () => {
  recognizing({});
  await labelReader.read(PHOTO);

  expect(mockRecognize).toHaveBeenCalledTimes(4);
  expect(mockCache.size).toBe(0);
});

test('a rotated copy is deleted when recognition fails', async () => {
  mockRecognize.mockResolvedValueOnce(resultWith()).mockRejectedValueOnce(new Error('Failed'));

  await expect(labelReader.read(PHOTO)).rejects.toThrow('Failed');
  expect(mockCache.size).toBe(0);
});

test('a missing native module, which throws at once, gives a rejection', async () => {
  mockRecognize.mockImplementation(() => {
    throw new Error('Not linked');
  });

  await expect(labelReader.read(PHOTO)).rejects.toThrow('Not linked');
});

test('a web address never reaches ML Kit, which would download it', async () => {
  await expect(labelReader.read('https://example.com/label.jpg')).rejects.toThrow();
  expect(mockRecognize).not.toHaveBeenCalled();
});

test('a second scan waits for the whole of the first', async () => {
  recognizing({ 'file:///second.jpg': '品番 AB-123' });
  await Promise.all([labelReader.read(PHOTO), labelReader.read('file:///second.jpg')]);

  expect(mockRecognize).toHaveBeenLastCalledWith('file:///second.jpg', 'Japanese');
});
