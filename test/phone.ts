import { strFromU8, strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import type { Item } from '../src/domain/item/item';
import { photoUrisOf } from '../src/domain/item/photos';
import type { Question, ScheduledNotification, Services } from '../src/services/types';
import { readItems } from '../src/storage/itemTable';
import { photoPath } from '../src/storage/photoFiles';
import { readSavings } from '../src/storage/savingsTable';
import { nextId, NOW } from './builders';
import { fakeLabelReader } from './standIns/fakeLabelReader';
import { fillDatabase } from './standIns/fillDatabase';
import { createMemoryArchives } from './standIns/memoryArchives';
import { createMemoryDatabase } from './standIns/memoryDatabase';
import {
  createMemoryFiles,
  fileNameOf,
  filesUnder,
  readFile,
  type Disk,
} from './standIns/memoryFiles';
import { TypedDayPicker } from './standIns/TypedDayPicker';

interface OutsideFile {
  name: string;
  bytes: Uint8Array;
}

/** The user and the world beyond the app. A test sets the first fields and reads the last. */
const createOutside = () => ({
  now: NOW,
  confirms: true,
  offline: false,
  cameraAllowed: true,
  notificationsAllowed: true,
  picksAFolder: true,
  fileToPick: null as Uint8Array | null,
  clipboard: '',
  pendingPicture: null as string | null,

  questions: [] as Question[],
  openedUrls: [] as string[],
  savedFiles: [] as OutsideFile[],
  sharedFiles: [] as OutsideFile[],
  schedule: [] as ScheduledNotification[],
  printed: [] as string[],
  dialled: [] as string[],
  logged: [] as unknown[],
  settingsOpened: false,
});

const ANDROID_CLIPBOARD_LIMIT = 500_000;

/** A phone that already holds `items`. The file of each of their photos contains its own name. */
export async function aPhone(items: Item[] = [], overrides: Partial<Services> = {}) {
  const sqlJs = await initSqlJs();
  const disk: Disk = new Map();
  const outside = createOutside();
  let database = createMemoryDatabase(sqlJs);

  if (items.length > 0) await fillDatabase(database, { items, savings: [] });
  for (const photoUri of photoUrisOf(items)) disk.set(photoPath(photoUri), strToU8(photoUri));

  const services: Services = {
    ...standIns(disk, outside),
    openDatabase: async () => database,
    async setDatabaseAside(folder) {
      disk.set(`${folder}/planner.sqlite`, database.toFile());
      database = createMemoryDatabase(sqlJs);
    },
    ...overrides,
  };

  return {
    services,
    outside,
    disk,
    get database() {
      return database;
    },
    /** Takes effect at the next start. */
    changeDatabaseFile(change: (file: Uint8Array) => Uint8Array) {
      database = createMemoryDatabase(sqlJs, change(database.toFile()));
    },
    storedItems: () => readItems(database),
    storedData: async () => ({
      items: await readItems(database),
      savings: await readSavings(database),
    }),
    /** What each photo file contains, in alphabetical order. */
    photos: () =>
      filesUnder(disk, 'documents/photos')
        .map((name) => strFromU8(readFile(disk, `documents/photos/${name}`)))
        .sort(),
    scratchFiles: () => filesUnder(disk, 'scratch'),
  };
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;

function standIns(
  disk: Disk,
  outside: ReturnType<typeof createOutside>,
): Omit<Services, 'openDatabase' | 'setDatabaseAside'> {
  const fileAt = (path: string) => ({ name: fileNameOf(path), bytes: readFile(disk, path) });

  return {
    bundledCatalog,
    now: () => new Date(outside.now),
    newId: nextId,
    language: () => 'en',
    async confirm(question) {
      outside.questions.push(question);
      return outside.confirms;
    },
    async openPhoneSettings() {
      outside.settingsOpened = true;
    },
    async dial(number) {
      outside.dialled.push(number);
    },
    logError(error) {
      outside.logged.push(error);
    },
    DayPicker: TypedDayPicker,
    printer: {
      async print(html) {
        outside.printed.push(html);
      },
      async writePdf(html, target) {
        disk.set(target, strToU8(html));
      },
    },
    files: createMemoryFiles(disk),
    archives: createMemoryArchives(disk),
    labelReader: fakeLabelReader([]),
    pictures: {
      async pick(source, target, maxSide) {
        if (source === 'camera' && !outside.cameraAllowed) return 'denied';
        disk.set(target, strToU8(`${source} picture, at most ${maxSide} px`));
        return 'picked';
      },
      async recover(target) {
        if (outside.pendingPicture !== null) disk.set(target, strToU8(outside.pendingPicture));
        return outside.pendingPicture !== null;
      },
    },
    documents: {
      async pick(target, maxBytes) {
        if (outside.fileToPick === null) return 'cancelled';
        if (outside.fileToPick.length > maxBytes) return 'too-large';
        disk.set(target, outside.fileToPick);
        return 'picked';
      },
      async saveToFolder(file) {
        if (outside.picksAFolder) outside.savedFiles.push(fileAt(file));
        return outside.picksAFolder;
      },
      async share(file) {
        outside.sharedFiles.push(fileAt(file));
      },
    },
    clipboard: {
      read: async () => outside.clipboard,
      async write(text) {
        if (text.length > ANDROID_CLIPBOARD_LIMIT) throw new Error('TransactionTooLargeException');
        outside.clipboard = text;
      },
    },
    webPages: {
      looksOffline: async () => outside.offline,
      async open(url) {
        outside.openedUrls.push(url);
      },
    },
    notifications: {
      pausesUnusedApps: false,
      isAllowed: async () => outside.notificationsAllowed,
      requestPermission: async () => outside.notificationsAllowed,
      async replaceSchedule(schedule) {
        outside.schedule = schedule;
      },
    },
  };
}
