import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import { photoUrisOf } from '../src/domain/item/photos';
import type { Services } from '../src/services/types';
import { photoPath } from '../src/storage/photoFiles';
import { fakeLabelReader } from '../test/standIns/fakeLabelReader';
import { fillDatabase } from '../test/standIns/fillDatabase';
import { createMemoryArchives } from '../test/standIns/memoryArchives';
import { createMemoryDatabase } from '../test/standIns/memoryDatabase';
import { BrowserDayPicker } from './BrowserDayPicker';
import { disk, documents, drawLines, files, pictures, SAMPLE_PLATE, store } from './browserFiles';
import { SAMPLE_PAPER, sampleHousehold } from './sampleHousehold';

const query = new URLSearchParams(location.search);
const language = (query.get('lang') ?? navigator.language).startsWith('ja') ? 'ja' : 'en';

const emptyDatabase = async () =>
  createMemoryDatabase(await initSqlJs({ locateFile: () => wasmUrl }));

async function sampleDatabase() {
  const sample = await emptyDatabase();
  const data = sampleHousehold(language, new Date());
  for (const photoUri of photoUrisOf(data.items))
    await store(photoPath(photoUri), await drawLines(SAMPLE_PAPER));
  // With ?damaged the photos have no database beside them.
  if (!query.has('damaged')) await fillDatabase(sample, data);
  return sample;
}

let database = query.has('sample') ? sampleDatabase() : emptyDatabase();

export const previewServices: Services = {
  bundledCatalog,
  openDatabase: () => database,
  async setDatabaseAside() {
    database = emptyDatabase();
  },
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
  language: () => language,
  confirm: async ({ title, message, confirmLabel }) =>
    window.confirm(`${title}\n${message}\n\nOK: ${confirmLabel}`),
  openPhoneSettings: async () => window.alert('A phone would open its settings.'),
  dial: async (number) => window.alert(`A phone would dial ${number}.`),
  logError: console.warn,
  files,
  pictures,
  labelReader: fakeLabelReader(SAMPLE_PLATE),
  archives: createMemoryArchives(disk),
  documents,
  printer: {
    async print(html) {
      const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      const tab = window.open(url);
      tab?.addEventListener('load', () => tab.print());
    },
    writePdf: () => Promise.reject(new Error('Only a phone makes a PDF. Print to one instead.')),
  },
  DayPicker: BrowserDayPicker,
  clipboard: {
    read: () => navigator.clipboard.readText(),
    write: (text) => navigator.clipboard.writeText(text),
  },
  webPages: {
    looksOffline: async () => !navigator.onLine,
    open: async (url) => void window.open(url, '_blank', 'noopener'),
  },
  notifications: {
    pausesUnusedApps: false,
    isAllowed: async () => true,
    requestPermission: async () => true,
    replaceSchedule: async (schedule) => console.table(schedule),
  },
};
