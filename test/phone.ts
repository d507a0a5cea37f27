import { strFromU8, strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import type { Item } from '../src/domain/item/item';
import type { Question, ScheduledNotification, Services } from '../src/services/types';
import { readItems, writeItems } from '../src/storage/itemTable';
import { migrate } from '../src/storage/migrations';
import { photoPath } from '../src/storage/photoFiles';
import { nextId, NOW } from './builders';
import { fakeLabelReader } from './standIns/fakeLabelReader';
import { createMemoryArchives } from './standIns/memoryArchives';
import { createMemoryDatabase } from './standIns/memoryDatabase';
import {
  createMemoryFiles,
  fileNameOf,
  filesUnder,
  readFile,
  type Disk,
} from './standIns/memoryFiles';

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

  questions: [] as Question[],
  openedUrls: [] as string[],
  savedFiles: [] as OutsideFile[],
  sharedFiles: [] as OutsideFile[],
  schedule: [] as ScheduledNotification[],
  settingsOpened: false,
});

const ANDROID_CLIPBOARD_LIMIT = 500_000;

/** A phone that already holds `items`. The file of each one's photo contains its own name. */
export async function aPhone(items: Item[] = [], overrides: Partial<Services> = {}) {
  const disk: Disk = new Map();
  const outside = createOutside();
  const database = createMemoryDatabase(await initSqlJs());

  if (items.length > 0) {
    await migrate(database);
    await writeItems(database, { saved: items, removedIds: [] });
  }
  for (const { photoUri } of items) {
    if (photoUri !== null) disk.set(photoPath(photoUri), strToU8(photoUri));
  }

  const services: Services = {
    ...standIns(disk, outside),
    openDatabase: async () => database,
    ...overrides,
  };
  const photoOf = ({ photoUri }: Item) =>
    photoUri && strFromU8(readFile(disk, photoPath(photoUri)));

  return {
    services,
    outside,
    database,
    disk,
    storedItems: () => readItems(database),
    /**
     * The stored items, with each `photoUri` swapped for what its file contains. A test's photo
     * contains its first name, so this traces it through every copy and renaming.
     */
    itemsWithPhotoContents: async () =>
      (await readItems(database)).map((item) => ({ ...item, photoUri: photoOf(item) })),
    photoFiles: () => filesUnder(disk, 'documents/photos'),
    scratchFiles: () => filesUnder(disk, 'scratch'),
  };
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;

function standIns(
  disk: Disk,
  outside: ReturnType<typeof createOutside>,
): Omit<Services, 'openDatabase'> {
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
    logError: () => undefined,
    files: createMemoryFiles(disk),
    archives: createMemoryArchives(disk),
    labelReader: fakeLabelReader([]),
    pictures: {
      async pick(source, target, maxSide) {
        if (source === 'camera' && !outside.cameraAllowed) return 'denied';
        disk.set(target, strToU8(`${source} picture, at most ${maxSide} px`));
        return 'picked';
      },
    },
    documents: {
      async pick(target) {
        if (outside.fileToPick) disk.set(target, outside.fileToPick);
        return outside.fileToPick !== null;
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
      isAllowed: async () => outside.notificationsAllowed,
      requestPermission: async () => outside.notificationsAllowed,
      async replaceSchedule(schedule) {
        outside.schedule = schedule;
      },
    },
  };
}
