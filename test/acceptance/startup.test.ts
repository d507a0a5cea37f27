import { screen } from '@testing-library/react-native';
import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import { en } from '../../src/text/en';
import { anItem } from '../builders';
import { aPhone } from '../phone';
import { card, openApp, restart, shownTitles, start, tap } from './app';

async function aPhoneWithAStrayPhoto() {
  const phone = await aPhone([anItem({ photoUri: 'photos/kept.jpg' })]);
  await phone.services.files.writeText('documents/photos/stray.jpg', 'stray');
  return phone;
}

test('a start sweeps the photo files that no item names', async () => {
  const phone = await start(await aPhoneWithAStrayPhoto());

  expect(phone.photos()).toEqual(['photos/kept.jpg']);
});

test('a start removes a label’s photo left behind by a killed app', async () => {
  const phone = await aPhone();
  await phone.services.files.writeText('scratch/scan/label.jpg', 'picture');
  await start(phone);

  expect(phone.scratchFiles()).toEqual([]);
});

test('a new catalog version takes the old figures’ place', async () => {
  const phone = await openApp([anItem({ purchaseYear: 2020 })]);
  const kinds = bundledCatalog.kinds.map((kind) =>
    kind.id === 'refrigerator' ? { ...kind, avgUseYears: 20 } : kind,
  );
  phone.services.bundledCatalog = { ...bundledCatalog, version: 'next', kinds };
  await restart(phone);

  expect(card('Refrigerator')).toHaveTextContent(/13 years left/);
});

describe('when the database fails to open', () => {
  async function failToStart() {
    const phone = await aPhoneWithAStrayPhoto();
    jest.spyOn(phone.services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    return start(phone);
  }

  test('the app says so', async () => {
    await failToStart();
    expect(screen.getByText("Couldn't open your data")).toBeVisible();
  });

  test('Retry finds the data', async () => {
    await failToStart();
    await tap('Retry');
    expect(shownTitles()).toEqual(['Refrigerator']);
  });

  test('no photo is swept', async () => {
    const phone = await failToStart();

    expect(phone.photos()).toEqual(['photos/kept.jpg', 'stray']);
  });
});

test('a database from a newer app is named as such, and left alone', async () => {
  const phone = await aPhone([anItem()]);
  await phone.database.executeBatch([['PRAGMA user_version = 99']]);
  const write = jest.spyOn(phone.database, 'executeBatch');
  await start(phone);

  expect(screen.getByText('Your data is from a newer version')).toBeVisible();
  expect(write).not.toHaveBeenCalled();
});

describe('after an unexpected error', () => {
  beforeEach(async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const bug = jest.spyOn(en.catalog, 'kind').mockImplementation(() => {
      throw new Error('A bug');
    });
    await openApp([anItem()]);
    bug.mockRestore();
    log.mockRestore();
  });

  test('a recovery screen shows', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('Retry returns to the list', async () => {
    await tap('Retry');
    expect(shownTitles()).toEqual(['Refrigerator']);
  });
});
