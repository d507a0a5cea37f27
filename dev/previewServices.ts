import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import type { Services } from '../src/services/types';
import { writeItems } from '../src/storage/itemTable';
import { migrate } from '../src/storage/migrations';
import { fakeLabelReader } from '../test/standIns/fakeLabelReader';
import { createMemoryArchives } from '../test/standIns/memoryArchives';
import { createMemoryDatabase } from '../test/standIns/memoryDatabase';
import { disk, documents, files, pictures, SAMPLE_PLATE } from './browserFiles';
import { sampleHousehold } from './sampleHousehold';

const query = new URLSearchParams(location.search);
const language = (query.get('lang') ?? navigator.language).startsWith('ja') ? 'ja' : 'en';

async function createDatabase() {
  const database = createMemoryDatabase(await initSqlJs({ locateFile: () => wasmUrl }));
  if (query.has('sample')) {
    await migrate(database);
    await writeItems(database, { saved: sampleHousehold(language), removedIds: [] });
  }
  return database;
}

const database = createDatabase();

export const previewServices: Services = {
  bundledCatalog,
  openDatabase: () => database,
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
  language: () => language,
  confirm: async ({ title, message, confirmLabel }) =>
    window.confirm(`${title}\n${message}\n\nOK: ${confirmLabel}`),
  openPhoneSettings: async () => window.alert('A phone would open its settings.'),
  logError: console.warn,
  files,
  pictures,
  labelReader: fakeLabelReader(SAMPLE_PLATE),
  archives: createMemoryArchives(disk),
  documents,
  clipboard: {
    read: () => navigator.clipboard.readText(),
    write: (text) => navigator.clipboard.writeText(text),
  },
  webPages: {
    looksOffline: async () => !navigator.onLine,
    open: async (url) => void window.open(url, '_blank', 'noopener'),
  },
  notifications: {
    isAllowed: async () => true,
    requestPermission: async () => true,
    replaceSchedule: async (schedule) => console.table(schedule),
  },
};
