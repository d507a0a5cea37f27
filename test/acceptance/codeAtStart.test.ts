import { workedExample } from '../builders';
import { openApp, tap } from './app';

const mockLoaded: string[] = [];

function mockCounted(path: string): object {
  mockLoaded.push(path);
  return jest.requireActual<object>(path);
}

jest.mock('papaparse', () => mockCounted('papaparse'));
jest.mock('encoding-japanese', () => mockCounted('encoding-japanese'));
jest.mock('read-excel-file/universal', () => mockCounted('read-excel-file/universal'));
jest.mock('../../src/features/spreadsheet/xlsx', () =>
  mockCounted('../../src/features/spreadsheet/xlsx'),
);
jest.mock('../../src/domain/lists/lexicon', () => mockCounted('../../src/domain/lists/lexicon'));
jest.mock('../../src/domain/label/plateText', () =>
  mockCounted('../../src/domain/label/plateText'),
);
jest.mock('../../src/features/print/html', () => mockCounted('../../src/features/print/html'));

// A module loads once a file, so this test has to come first.
test('starting the app to its list loads no spreadsheet, encoding, list, label or print code', async () => {
  await openApp(workedExample());

  expect(mockLoaded).toEqual([]);
});

test('a screen loads only its own part of that code', async () => {
  await openApp(workedExample());
  await tap(/^Print/);

  expect(mockLoaded).toEqual(['../../src/features/print/html']);
});
