import TextRecognition from '@react-native-ml-kit/text-recognition';
import { screen } from '@testing-library/react-native';
import { labelReader } from '../../src/device/labelReader';
import { openApp, tap } from './app';

// The phone's own reader runs here, with only ML Kit's native call stood in for.
test('a scan succeeds in airplane mode, with no network request', async () => {
  const request = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(globalThis, { fetch: request, XMLHttpRequest: request, WebSocket: request });
  const line = { text: '品番 NR-F507T', elements: [], recognizedLanguages: [] };
  jest
    .spyOn(TextRecognition, 'recognize')
    .mockResolvedValue({ text: line.text, blocks: [{ ...line, lines: [line] }] });

  await openApp([], { labelReader });
  await tap('Scan');
  await tap('Take a photo');

  expect(screen.getByLabelText('Model number')).toHaveDisplayValue('NR-F507T');
  expect(request).not.toHaveBeenCalled();
});
