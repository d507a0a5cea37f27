import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { anItem, aPhotoUri, exportOf } from '../builders';
import { aPhone } from '../phone';
import { filesUnder } from '../standIns/memoryFiles';
import { aBackup } from '../transfers';
import {
  goToTransfer,
  openApp,
  pasteIntoTransfer,
  restart,
  settle,
  shownTitles,
  start,
  tap,
} from './app';

const DAMAGED = 'Your data is damaged';

const items = Array.from({ length: 40 }, () => anItem({ photoUri: aPhotoUri() }));
const emptied = () => new Uint8Array();

async function startAfter(damage: (file: Uint8Array) => Uint8Array) {
  const phone = await aPhone(items);
  phone.changeDatabaseFile(damage);
  return start(phone);
}

async function restartAfter(...statements: string[]) {
  const phone = await openApp([anItem()]);
  await phone.database.executeBatch(statements.map((sql) => [sql]));
  return restart(phone);
}

describe.each([
  ['emptied', emptied],
  ['cut by its last 100 bytes', (file: Uint8Array) => file.slice(0, -100)],
  ['cut in half', (file: Uint8Array) => file.slice(0, file.length / 2)],
  ['overwritten', (file: Uint8Array) => file.fill(7)],
])('a database that was %s', (_, damage) => {
  test('is reported as damaged, also after Retry', async () => {
    await startAfter(damage);
    await tap('Retry');

    expect(screen.getByText(DAMAGED)).toBeVisible();
  });

  test('costs no photo', async () => {
    expect((await startAfter(damage)).photos()).toHaveLength(40);
  });
});

test('a backup can be restored from that screen', async () => {
  const phone = await startAfter(emptied);
  phone.outside.fileToPick = await aBackup(items.slice(0, 2));
  await tap('Restore a backup');
  await settle();

  expect(shownTitles()).toHaveLength(2);
  expect(phone.photos()).toHaveLength(2);
});

test('items restored from a text get back the photos that survived', async () => {
  const phone = await startAfter(emptied);
  phone.outside.fileToPick = strToU8(exportOf(items));
  await tap('Restore a backup');
  await settle();

  expect(phone.photos()).toHaveLength(40);
});

test('a restore that fails does not become an empty start', async () => {
  const phone = await startAfter(emptied);
  phone.outside.fileToPick = await aBackup(items);
  jest.spyOn(phone.services.files, 'copy').mockRejectedValueOnce(new Error('No space left'));
  await tap('Restore a backup');
  await tap('Retry');

  expect(screen.getByText(DAMAGED)).toBeVisible();
});

test('an emptied database with no photos can still go back to before its last import', async () => {
  const phone = await pasteIntoTransfer(exportOf([anItem()]), [anItem({ name: 'Earlier' })]);
  await tap('Merge');
  phone.changeDatabaseFile(emptied);
  await restart(phone);
  await tap(/^Go back to/);
  await settle();

  expect(shownTitles()).toEqual(['Earlier']);
});

test('a file that is no backup leaves everything where it was', async () => {
  const phone = await startAfter(emptied);
  phone.outside.fileToPick = strToU8('hello');
  await tap('Restore a backup');

  expect(phone.photos()).toHaveLength(40);
});

describe('starting empty', () => {
  async function startEmpty() {
    const phone = await startAfter(emptied);
    await tap('Start empty');
    await settle();
    return phone;
  }

  test('sets the database and every photo aside', async () => {
    const { disk } = await startEmpty();

    expect(filesUnder(disk, 'documents/set-aside')).toHaveLength(1 + 40);
  });

  test('lets the user delete those files later', async () => {
    const { disk } = await startEmpty();
    await goToTransfer();
    await tap('Delete these copies');

    expect([...disk.keys()]).toEqual([]);
  });
});

test.each([
  "UPDATE makers SET json = '{' WHERE position = 0",
  'DROP TABLE kinds',
  'DROP TABLE settings',
  "UPDATE settings SET json = '{'",
])('after %s, the items still open', async (sql) => {
  await restartAfter(sql);

  expect(shownTitles()).toEqual(['Refrigerator']);
});

test.each([
  ['a time that is cut short', ["UPDATE items SET updatedAt = '2026-04-0'"]],
  [
    'neither of its years',
    [
      'PRAGMA ignore_check_constraints = ON',
      'UPDATE items SET purchaseYear = NULL',
      'PRAGMA ignore_check_constraints = OFF',
    ],
  ],
])('a row with %s is damage', async (_, statements) => {
  await restartAfter(...statements);

  expect(screen.getByText(DAMAGED)).toBeVisible();
});

describe('an item of an unknown kind', () => {
  const unknownKind = "UPDATE items SET kindId = 'hoverboard'";

  test('is damage, if no later catalog has been here', async () => {
    await restartAfter(unknownKind);

    expect(screen.getByText(DAMAGED)).toBeVisible();
  });

  test('is from a newer version, if one has', async () => {
    await restartAfter(
      unknownKind,
      `UPDATE settings SET json = '"2027.10"' WHERE key = 'catalogVersion'`,
    );

    expect(screen.getByText('Your data is from a newer version')).toBeVisible();
  });
});
