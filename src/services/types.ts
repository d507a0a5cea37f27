import type { ComponentType } from 'react';
import type { CatalogData } from '../catalog/types';
import type { Day } from '../domain/days';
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

/** A file or folder of the app's. `documents` is kept; `scratch` is emptied at the start. */
export type AppPath = `${'documents' | 'scratch'}/${string}`;

/** Writing and copying create the folders that they need. */
export interface Files {
  uri: (path: AppPath) => string;
  /** The names of what lies directly in a folder; none if the folder is missing. */
  list: (folder: AppPath) => Promise<string[]>;
  readText: (file: AppPath) => Promise<string>;
  writeText: (file: AppPath, text: string) => Promise<void>;
  /** The file's first `maxBytes`, or all of a shorter one. */
  readBytes: (file: AppPath, maxBytes: number) => Promise<Uint8Array>;
  writeBytes: (file: AppPath, bytes: Uint8Array) => Promise<void>;
  /** In bytes. */
  size: (file: AppPath) => Promise<number>;
  /** Both reject if the file `from` is missing or `to` exists. */
  copy: (from: AppPath, to: AppPath) => Promise<void>;
  move: (from: AppPath, to: AppPath) => Promise<void>;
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
  /** Finishes a `pick` during which Android ended the app. False if no picture came of it. */
  recover: (target: AppPath, maxSide: number) => Promise<boolean>;
}

export interface LabelReader {
  /** The picture's rows of text, from top to bottom. */
  read: (imageUri: string) => Promise<string[]>;
}

/** Called with values from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface Archives {
  zip: (folder: AppPath, target: AppPath, onProgress: OnProgress) => Promise<void>;
  /** Rejects a file that is not a whole zip. Paths have forward slashes, and no leading `./`. */
  list: (archive: AppPath) => Promise<ArchiveEntry[]>;
  /** Unpacks the named files and folders below `target`, at the paths that `list` gives. */
  unzip: (
    archive: AppPath,
    target: AppPath,
    entries: string[],
    onProgress: OnProgress,
  ) => Promise<void>;
}

export type DocumentType = 'zip' | 'xlsx' | 'csv' | 'pdf';

/** Files outside the app. */
export interface Documents {
  /** Copies the chosen file to `target`, unless it is larger than `maxBytes`. */
  pick: (target: AppPath, maxBytes: number) => Promise<'picked' | 'cancelled' | 'too-large'>;
  /** False when the user cancels. */
  saveToFolder: (file: AppPath) => Promise<boolean>;
  /** Resolves alike whether the user shared the file or cancelled. */
  share: (file: AppPath, type: DocumentType) => Promise<void>;
}

/** A4 pages from HTML. */
export interface Printer {
  /** Resolves alike whether the user printed or cancelled. */
  print: (html: string) => Promise<void>;
  writePdf: (html: string, target: AppPath) => Promise<void>;
}

/** The phone's date picker is open for as long as it is mounted, and then reports one outcome. */
export interface DayPickerProps {
  /** The day that it opens on. */
  day: Day;
  earliest: Day;
  latest: Day;
  onPick: (day: Day) => void;
  onCancel: () => void;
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
  /** The same for the same reminder, from one schedule to the next. */
  id: string;
  date: Date;
  title: string;
  body: string;
}

/** `channelName` is what Android's settings call these notifications. */
export interface Notifications {
  /** Whether this phone drops the reminders of an app that is unused for months. */
  pausesUnusedApps: boolean;
  isAllowed: () => Promise<boolean>;
  requestPermission: (channelName: string) => Promise<boolean>;
  /** One whose time has passed is not scheduled, but is left waiting if the phone is late with it. */
  replaceSchedule: (schedule: ScheduledNotification[], channelName: string) => Promise<void>;
}

/** Everything that the app takes from outside itself. */
export interface Services {
  bundledCatalog: CatalogData;
  openDatabase: () => Promise<Database>;
  /** Closes the database and moves its files into `folder`, so that the next open starts empty. */
  setDatabaseAside: (folder: AppPath) => Promise<void>;
  now: () => Date;
  newId: () => string;
  language: () => Language;
  confirm: (question: Question) => Promise<boolean>;
  openPhoneSettings: () => Promise<void>;
  /** Opens the phone's dialler. `number` holds only digits and a leading +. */
  dial: (number: string) => Promise<void>;
  /** Notes, for a developer at the phone, the cause behind a message that the user sees. */
  logError: (error: unknown) => void;
  files: Files;
  pictures: Pictures;
  labelReader: LabelReader;
  archives: Archives;
  documents: Documents;
  printer: Printer;
  DayPicker: ComponentType<DayPickerProps>;
  clipboard: Clipboard;
  webPages: WebPages;
  notifications: Notifications;
}
