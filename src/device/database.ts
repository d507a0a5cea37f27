import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AppPath, Database } from '../services/types';
import { writableFileAt } from './files';

const NAME = 'planner.sqlite';

// Where op-sqlite keeps a database that is given no location.
const FOLDER = String(Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH);

// The database goes last, so that a move that fails halfway does not look like a fresh start.
const FILE_NAMES = [`${NAME}-journal`, `${NAME}-wal`, `${NAME}-shm`, NAME];

// Kept, so that Retry on the start screen does not open a second connection.
let connection: DB | undefined;

/** A damaged file opens without an error. The first query that meets the damage rejects. */
export async function openDatabase(): Promise<Database> {
  connection ??= open({ name: NAME });
  return connection;
}

export async function setDatabaseAside(folder: AppPath): Promise<void> {
  connection?.close();
  connection = undefined;

  for (const name of FILE_NAMES) {
    const file = new File(`file://${FOLDER}`, name);
    if (file.exists) await file.move(writableFileAt(`${folder}/${name}`));
  }
}
