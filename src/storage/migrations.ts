import type { Database, SqlCommand } from '../services/types';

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
];

/** The data was written by a later version of the app, and this one must leave it alone. */
export class NewerDataError extends Error {}

/** Brings the database up to date in one transaction. */
export async function migrate(database: Database): Promise<void> {
  const { rows } = await database.execute('PRAGMA user_version');
  const [{ user_version: version }] = rows as [{ user_version: number }];

  if (version > MIGRATIONS.length) throw new NewerDataError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return;

  const statements = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.executeBatch(statements.map((sql): SqlCommand => [sql]));
}
