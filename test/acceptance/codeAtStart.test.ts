import { workedExample } from '../builders';
import { goBack, goToTransfer, openApp, openTab, tap } from './app';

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

test('spreadsheet, encoding, list, label and print code loads with its screens, not at the start', async () => {
  await openApp(workedExample());
  expect(mockLoaded).toEqual([]);

  for (const name of ['Scan', /^Print/]) {
    await tap(name);
    await goBack();
  }
  await goToTransfer();
  await goBack();
  await openTab('List');
  await tap('Add');
  await tap('Add several');
  await tap(/^Bring a list/);
  expect(mockLoaded).toHaveLength(7);
});
