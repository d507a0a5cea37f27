import { Platform } from 'react-native';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { SqlCommand, SqlValue } from '../../src/services/types';
import { ELSEWHERE, fileAtPath, writeFile } from './disk';
import { codedError, freshEachTest, installReactNativeModule } from './install';

// After cpp/OPBridge.cpp and cpp/OPDatabase.cpp, with real SQLite behind it.

const FOLDER = `${ELSEWHERE}/databases`;

const RESULT_CODES: Record<string, number> = {
  'database disk image is malformed': 11,
  'unable to open database file': 14,
  'file is not a database': 26,
};

export const sqlite = freshEachTest(() => ({ canOpen: true }));

export const databaseFile = (name: string) => fileAtPath(`${FOLDER}/${name}`);

let sqlJs: SqlJsStatic;
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

function sqliteError(context: string, message: string) {
  const code = RESULT_CODES[message] ?? 1;
  return codedError(
    code,
    `[op-sqlite] ${context}: ${message} (code ${code}, extended code ${code})`,
  );
}

function open({ name }: { name: string }) {
  if (!sqlite.canOpen) throw sqliteError('could not open database', 'unable to open database file');
  const file = databaseFile(name);
  if (!file.exists) writeFile(file, '');
  const database = new sqlJs.Database(file.bytesSync());
  let isClosed = false;

  function run(sql: string, values: SqlValue[] = []) {
    if (isClosed) throw new Error('[op-sqlite][execute] database is closed');
    try {
      const [result] = database.exec(sql, values);
      return { columnNames: result?.columns, rawRows: result?.values };
    } catch (error) {
      throw error instanceof Error ? sqliteError('sqlite query error', error.message) : error;
    }
  }

  return {
    execute: async (sql: string) => run(sql),
    async executeBatch(commands: SqlCommand[]) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      run('BEGIN');
      try {
        for (const [sql, values] of commands) run(sql, values);
      } catch (error) {
        run('ROLLBACK');
        throw error;
      }
      run('COMMIT');
      file.write(database.export());
    },
    flushPendingReactiveQueries: async () => undefined,
    close() {
      isClosed = true;
    },
  };
}

installReactNativeModule('OPSQLite', {
  getConstants: () =>
    Platform.OS === 'ios'
      ? { IOS_LIBRARY_PATH: FOLDER }
      : { IOS_LIBRARY_PATH: null, ANDROID_DATABASE_PATH: `${FOLDER}/` },
  install() {
    Object.assign(globalThis, { __OPSQLiteProxy: { open } });
    return true;
  },
});
