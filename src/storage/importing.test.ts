import { assert, asyncProperty, constantFrom } from 'fast-check';
import { savedItems } from '../../test/arbitraries';
import { anExport, anItem, aPhotoUri, edited, exportOf, manyItems } from '../../test/builders';
import { aPhone, type Phone } from '../../test/phone';
import {
  aBackup,
  aRunningPhone,
  aZip,
  backupOf,
  goBackTo,
  importBackup,
  importText,
} from '../../test/transfers';
import type { Item } from '../domain/item/item';
import { photoUrisOf } from '../domain/item/photos';
import { IMPORT_MODES } from '../domain/transfer/planImport';

const mode = constantFrom(...IMPORT_MODES);

const photosNamedBy = (items: readonly Item[]) => [...photoUrisOf(items)].sort();
const recordKeys = (items: readonly Item[]) =>
  items.flatMap((item) => item.records.map(({ id }) => `${item.id} ${id}`));
const contentsOf = async (phone: Phone) => ({
  items: new Set(await phone.storedItems()),
  photos: phone.photos(),
});

test('whatever the forms can save survives export and import by text', () =>
  assert(
    asyncProperty(savedItems, async (items) => {
      const oldPhone = await aPhone(items);
      const newPhone = await aRunningPhone();
      await importText(newPhone, exportOf(await oldPhone.storedItems()), 'merge');

      expect(await newPhone.storedItems()).toEqual(
        items.map((item) => ({ ...item, photoUri: null, otherPhotos: [] })),
      );
    }),
  ));

test('whatever the forms can save survives a backup file, photos included', () =>
  assert(
    asyncProperty(savedItems, async (items) => {
      const newPhone = await aRunningPhone();
      await importBackup(newPhone, await aBackup(items), 'merge');

      expect(await contentsOf(newPhone)).toEqual({
        items: new Set(items),
        photos: photosNamedBy(items),
      });
    }),
  ));

test('savings travel in a backup', async () => {
  const oldPhone = await aRunningPhone([anItem()]);
  await oldPhone.inventory.setSaving('Shop', 50_000);
  const newPhone = await aRunningPhone();
  await importBackup(newPhone, await backupOf(oldPhone), 'merge');

  expect((await newPhone.storedData()).savings).toMatchObject([{ place: 'Shop', yen: 50_000 }]);
});

test('importing twice equals importing once', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      const backup = await aBackup(incoming);
      await importBackup(phone, backup, chosenMode);
      const afterOnce = await contentsOf(phone);
      await importBackup(phone, backup, chosenMode);

      expect(await contentsOf(phone)).toEqual(afterOnce);
    }),
  ));

test('merge loses no photo of either side', () =>
  assert(
    asyncProperty(savedItems, savedItems, async (own, incoming) => {
      const phone = await aRunningPhone(own);
      await importBackup(phone, await aBackup(incoming), 'merge');
      await phone.inventory.sweepPhotos();

      expect(phone.photos()).toEqual(photosNamedBy([...own, ...incoming]));
    }),
  ));

test('merge loses no record of either side', () =>
  assert(
    asyncProperty(savedItems, savedItems, async (own, incoming) => {
      const phone = await aRunningPhone(own);
      await importText(phone, exportOf(incoming), 'merge');

      expect(new Set(recordKeys(await phone.storedItems()))).toEqual(
        new Set(recordKeys([...own, ...incoming])),
      );
    }),
  ));

test('going back brings back every item and photo', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      const before = await contentsOf(phone);
      await goBackTo(phone, await importBackup(phone, await aBackup(incoming), chosenMode));

      expect(await contentsOf(phone)).toEqual(before);
    }),
  ));

test('after an import, the screens’ items are the database’s', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      await importText(phone, exportOf(incoming), chosenMode);

      expect(phone.inventory.state.getState().items).toEqual(await phone.storedItems());
    }),
  ));

const photoUri = aPhotoUri();

test.each([
  `../../../documents/${photoUri}`,
  `file:///documents/${photoUri}`,
  photoUri,
  'items.json',
])('the path %s in a backup’s export reaches no file', async (claimed) => {
  const phone = await aRunningPhone([anItem({ photoUri })]);
  await importBackup(
    phone,
    aZip({ 'items.json': anExport([anItem({ photoUri: claimed })]) }),
    'merge',
  );

  expect(await phone.storedItems()).toMatchObject([{ photoUri }, { photoUri: null }]);
});

test('a backup never overwrites a photo file', async () => {
  const item = anItem({ photoUri });
  const phone = await aRunningPhone([item]);
  await importBackup(
    phone,
    aZip({ 'items.json': anExport([item]), [photoUri]: 'another picture' }),
    'replace',
  );

  expect(phone.photos()).toEqual([photoUri]);
});

test('a backup’s photo of 0 bytes does not displace a good one', async () => {
  const item = anItem({ photoUri });
  const emptyUri = aPhotoUri();
  const phone = await aRunningPhone([item]);
  await importBackup(
    phone,
    aZip({ 'items.json': anExport([edited(item, { photoUri: emptyUri })]), [emptyUri]: '' }),
    'replace',
  );

  expect(phone.photos()).toEqual([photoUri]);
});

test('Replace removes nothing when an item was skipped for a damaged id', async () => {
  const items = manyItems(2);
  const phone = await aRunningPhone(items);
  await importText(phone, anExport([items[0], { ...items[1], id: 'dam4ged', name: 7 }]), 'replace');

  expect(await phone.storedItems()).toEqual(items);
});

describe('a backup that was zipped again', () => {
  const exported = exportOf([anItem({ photoUri })]);

  test.each([
    ['with ./ before its names', { './items.json': exported, [`./${photoUri}`]: 'picture' }],
    [
      'with backslashes',
      { 'backup\\items.json': exported, [`backup\\${photoUri.replace('/', '\\')}`]: 'picture' },
    ],
    ['two folders deep', { 'a/b/items.json': exported, [`a/b/${photoUri}`]: 'picture' }],
    [
      'with an older one below it',
      { 'old/items.json': exportOf([anItem()]), 'items.json': exported, [photoUri]: 'picture' },
    ],
  ] as [string, Record<string, string>][])('%s opens with its photo', async (_, entries) => {
    const phone = await aRunningPhone();
    await importBackup(phone, aZip(entries), 'merge');

    expect(phone.photos()).toEqual(['picture']);
  });
});

test('a backup is still made when a photo’s file has gone missing', async () => {
  const oldPhone = await aPhone([anItem({ photoUri })]);
  oldPhone.disk.clear();
  const newPhone = await aRunningPhone();
  await importBackup(newPhone, await backupOf(oldPhone), 'merge');

  expect(await newPhone.storedItems()).toMatchObject([{ photoUri: null }]);
});
