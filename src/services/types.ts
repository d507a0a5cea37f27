import type { CatalogData } from '../catalog/types';
import type { ArchiveEntry } from '../domain/transfer/backupLayout';

export type Language = 'ja' | 'en';

export type SqlValue = string | number | null;
export type SqlCommand = [sql: string] | [sql: string, values: SqlValue[]];

export interface Database {
  /** For reading only. */
  execute: (sql: string) => Promise<{ rows: unknown[] }>;
  /** One transaction. Rejects an empty list. */
  executeBatch: (commands: SqlCommand[]) => Promise<unknown>;
}

/** A file or folder of the app's. `documents` is kept; `scratch` is emptied at every start. */
export type AppPath = `${'documents' | 'scratch'}/${string}`;

/** Writing and copying create the folders that they need. */
export interface Files {
  uri: (path: AppPath) => string;
  /** The names of a folder's files; none if the folder is missing. */
  list: (folder: AppPath) => Promise<string[]>;
  readText: (file: AppPath) => Promise<string>;
  writeText: (file: AppPath, text: string) => Promise<void>;
  /** Rejects if `from` is missing or `to` exists. */
  copy: (from: AppPath, to: AppPath) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: AppPath) => Promise<void>;
  emptyScratch: () => Promise<void>;
}

export type PictureSource = 'camera' | 'library';

export interface Pictures {
  /** Writes an upright JPEG without tags to `target`, at most `maxSide` pixels each way. */
  pick: (
    source: PictureSource,
    target: AppPath,
    maxSide: number,
  ) => Promise<'picked' | 'cancelled' | 'denied'>;
}

export interface LabelReader {
  /** The picture's rows of text, from top to bottom. */
  read: (imageUri: string) => Promise<string[]>;
}

/** Called with values from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface Archives {
  zip: (folder: AppPath, target: AppPath, onProgress: OnProgress) => Promise<void>;
  /** Rejects a file that is not a whole zip. */
  list: (archive: AppPath) => Promise<ArchiveEntry[]>;
  unzip: (
    archive: AppPath,
    target: AppPath,
    entries: string[],
    onProgress: OnProgress,
  ) => Promise<void>;
}

export type DocumentType = 'zip' | 'csv';

/** Files outside the app. `pick` and `saveToFolder` give false when the user cancels. */
export interface Documents {
  pick: (target: AppPath) => Promise<boolean>;
  saveToFolder: (file: AppPath) => Promise<boolean>;
  /** Resolves alike whether the user shared the file or cancelled. */
  share: (file: AppPath, type: DocumentType) => Promise<void>;
}

export interface Clipboard {
  /** Empty also when the user refuses the paste. */
  read: () => Promise<string>;
  write: (text: string) => Promise<void>;
}

export interface WebPages {
  looksOffline: () => Promise<boolean>;
  /** Rejects when the phone has nothing to open it with. A failed load goes unreported. */
  open: (url: string) => Promise<void>;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive: boolean;
}

export interface ScheduledNotification {
  date: Date;
  title: string;
  body: string;
}

/** `channelName` is what Android's settings call these notifications. */
export interface Notifications {
  isAllowed: () => Promise<boolean>;
  requestPermission: (channelName: string) => Promise<boolean>;
  replaceSchedule: (schedule: ScheduledNotification[], channelName: string) => Promise<void>;
}

/** Everything that the app takes from outside itself. */
export interface Services {
  bundledCatalog: CatalogData;
  openDatabase: () => Promise<Database>;
  now: () => Date;
  newId: () => string;
  language: () => Language;
  confirm: (question: Question) => Promise<boolean>;
  openPhoneSettings: () => Promise<void>;
  /** Notes, for a developer at the phone, the cause behind a message that the user sees. */
  logError: (error: unknown) => void;
  files: Files;
  pictures: Pictures;
  labelReader: LabelReader;
  archives: Archives;
  documents: Documents;
  clipboard: Clipboard;
  webPages: WebPages;
  notifications: Notifications;
}
