import type { Database, SqlCommand } from '../services/types';
import { NewerDataError } from './dataErrors';

// Append only: a phone at version N has run the first N. Released entries never change.
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE items (
      id TEXT PRIMARY KEY,
      kindId TEXT NOT NULL,
      name TEXT,
      makerId TEXT,
      makerFree TEXT,
      model TEXT,
      mfgYear INTEGER,
      purchaseYear INTEGER,
      purchaseApprox INTEGER NOT NULL,
      customUseYears REAL,
      customPartsYears REAL,
      place TEXT,
      note TEXT,
      budgetYen INTEGER,
      replacedYear INTEGER,
      photoUri TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      CHECK (mfgYear IS NOT NULL OR purchaseYear IS NOT NULL)
    ) STRICT`,
    'CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE sources (position INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE kinds (position INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE makers (position INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE makerPartsPeriods (position INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT',
  ],
  [
    'ALTER TABLE items ADD COLUMN pricePaidYen INTEGER',
    'ALTER TABLE items ADD COLUMN plannedYear INTEGER',
    'ALTER TABLE items ADD COLUMN predecessorId TEXT',
    'ALTER TABLE items ADD COLUMN warrantyEnd TEXT',
    'ALTER TABLE items ADD COLUMN shopPhone TEXT',
    'ALTER TABLE items ADD COLUMN checksOff INTEGER NOT NULL DEFAULT 0',
    "ALTER TABLE items ADD COLUMN otherPhotos TEXT NOT NULL DEFAULT '[]'",
    "ALTER TABLE items ADD COLUMN records TEXT NOT NULL DEFAULT '[]'",
    'CREATE TABLE savings (place TEXT, yen INTEGER NOT NULL, updatedAt TEXT NOT NULL) STRICT',
    `INSERT INTO settings (key, json)
      SELECT 'backupWaitingSince', json_quote(min(updatedAt)) FROM items
      WHERE json_quote(updatedAt) > coalesce((SELECT json FROM settings WHERE key = 'lastBackupAt'), '')`,
  ],
];

/** Zero for a database that is new or empty. Rejects one from a later version of the app. */
export async function readVersion(database: Database): Promise<number> {
  const { rows } = await database.execute('PRAGMA user_version');
  const [{ user_version: version }] = rows as [{ user_version: number }];
  if (version > MIGRATIONS.length) throw new NewerDataError(`Database version ${version}`);
  return version;
}

/** Brings the database up to date in one transaction. */
export async function migrate(database: Database): Promise<void> {
  const statements = MIGRATIONS.slice(await readVersion(database)).flat();
  if (statements.length === 0) return;

  const setVersion = `PRAGMA user_version = ${MIGRATIONS.length}`;
  await database.executeBatch([...statements, setVersion].map((sql): SqlCommand => [sql]));
}
