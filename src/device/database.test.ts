import { writeFile } from '../../test/nativeModules/disk';
import { databaseFile, sqlite } from '../../test/nativeModules/opSqlite';
import { openDatabase, setDatabaseAside } from './database';
import { files } from './files';

const SQLITE_PAGE_BYTES = 4096;

async function aDatabaseWithAFridge() {
  const database = await openDatabase();
  await database.executeBatch([
    ['CREATE TABLE items (name TEXT NOT NULL)'],
    ['INSERT INTO items VALUES (?)', ['Fridge']],
  ]);
  return database;
}

afterEach(() => setDatabaseAside('scratch/after-the-test'));

test('what a batch writes is read back as rows', async () => {
  const database = await aDatabaseWithAFridge();

  expect((await database.execute('SELECT * FROM items')).rows).toEqual([{ name: 'Fridge' }]);
});

test('a failed batch rejects, and does not hold up the next', async () => {
  const database = await aDatabaseWithAFridge();
  const outcomes = await Promise.allSettled([
    database.executeBatch([['INSERT INTO items VALUES (?)', [null]]]),
    database.executeBatch([['INSERT INTO items VALUES (?)', ['Oven']]]),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('opening twice gives one connection', async () => {
  expect(await openDatabase()).toBe(await openDatabase());
});

test('a failure to open rejects, and can be retried', async () => {
  sqlite.canOpen = false;
  await expect(openDatabase()).rejects.toThrow('unable to open database file');

  sqlite.canOpen = true;
  await expect(openDatabase()).resolves.toHaveProperty('execute');
});

test('a file that is no database opens, and rejects the first query', async () => {
  writeFile(databaseFile('planner.sqlite'), 'Something else entirely');
  const database = await openDatabase();

  await expect(database.execute('PRAGMA user_version')).rejects.toMatchObject({ code: 26 });
});

test('a damaged table rejects the query that reads it', async () => {
  await aDatabaseWithAFridge();
  await setDatabaseAside('scratch/whole');
  const bytes = await files.readBytes('scratch/whole/planner.sqlite', Infinity);
  writeFile(databaseFile('planner.sqlite'), bytes.fill(0xff, SQLITE_PAGE_BYTES));
  const database = await openDatabase();

  await expect(database.execute('SELECT * FROM items')).rejects.toMatchObject({ code: 11 });
});

describe('setting the database aside', () => {
  test('moves it with its side files', async () => {
    const names = ['', '-journal', '-shm', '-wal'].map((suffix) => `planner.sqlite${suffix}`);
    for (const name of names) writeFile(databaseFile(name), name);
    await setDatabaseAside('documents/damaged');

    expect((await files.list('documents/damaged')).sort()).toEqual(names);
  });

  test('closes the old connection', async () => {
    const old = await aDatabaseWithAFridge();
    await setDatabaseAside('documents/damaged');

    await expect(old.execute('SELECT * FROM items')).rejects.toThrow('database is closed');
  });

  test('makes the next open start empty', async () => {
    await aDatabaseWithAFridge();
    await setDatabaseAside('documents/damaged');
    const database = await openDatabase();

    expect((await database.execute('SELECT name FROM sqlite_master')).rows).toEqual([]);
  });

  test('works after opening has failed', async () => {
    writeFile(databaseFile('planner.sqlite'), 'unreadable');
    sqlite.canOpen = false;
    await Promise.allSettled([openDatabase()]);
    await setDatabaseAside('documents/damaged');

    expect(await files.readText('documents/damaged/planner.sqlite')).toBe('unreadable');
  });

  test('works when there is no file', async () => {
    await expect(setDatabaseAside('documents/damaged')).resolves.toBeUndefined();
  });

  test('leaves the database in place if a side file cannot be moved', async () => {
    await aDatabaseWithAFridge();
    writeFile(databaseFile('planner.sqlite-journal'), 'new');
    await files.writeText('documents/damaged/planner.sqlite-journal', 'set aside earlier');

    await expect(setDatabaseAside('documents/damaged')).rejects.toThrow('already exists');
    expect(databaseFile('planner.sqlite').exists).toBe(true);
  });
});
