import { Linking } from 'react-native';
import '../../test/nativeModules/datePicker';
import '../../test/nativeModules/notifications';
import '../../test/nativeModules/opSqlite';
import { printing } from '../../test/nativeModules/print';
import '../../test/nativeModules/textRecognition';
import type { Services } from '../services/types';

const mockLoaded: string[] = [];

function mockCountedLoad(name: string) {
  mockLoaded.push(name);
  return jest.requireActual<object>(name);
}

jest.mock('expo-print', () => mockCountedLoad('expo-print'));
jest.mock('@react-native-ml-kit/text-recognition', () =>
  mockCountedLoad('@react-native-ml-kit/text-recognition'),
);
jest.mock('../domain/label/plateText', () => mockCountedLoad('../domain/label/plateText'));

let services: Services;
let loadedAtStart: string[];

beforeAll(async () => {
  services = (await import('./deviceServices')).deviceServices;
  loadedAtStart = [...mockLoaded];
});

beforeEach(() => {
  mockLoaded.length = 0;
});

test('the services load no label or print code at the start', () => {
  expect(loadedAtStart).toEqual([]);
});

test('the first scan loads the label code, and reads the label', async () => {
  expect(await services.labelReader.read('file:///label.jpg')).toEqual(['品番 AB-123']);
  expect(mockLoaded).toEqual([
    '@react-native-ml-kit/text-recognition',
    '../domain/label/plateText',
  ]);
});

test('a printout and a PDF load the print code once between them', async () => {
  await services.printer.print('<p>Paper</p>');
  await services.printer.writePdf('<p>File</p>', 'scratch/list.pdf');

  expect(printing.rendered).toMatchObject([{ html: '<p>Paper</p>' }, { html: '<p>File</p>' }]);
  expect(mockLoaded).toEqual(['expo-print']);
});

test('dialling opens the number as a tel: link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await services.dial('+81312345678');

  expect(openURL).toHaveBeenCalledWith('tel:+81312345678');
});

test('dialling rejects where there is no dialler', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  await expect(services.dial('0312345678')).rejects.toThrow('Unable to open URL');
});
