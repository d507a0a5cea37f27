import { assert, asyncProperty, constantFrom } from 'fast-check';
import { savedItems } from '../../test/arbitraries';
import { anExport, anItem, NOW } from '../../test/builders';
import { aPhone } from '../../test/phone';
import { aRunningPhone, aZip, backupOf, importBackup, importText } from '../../test/transfers';
import { exportText } from '../domain/transfer/exportText';

const mode = constantFrom('merge' as const, 'replace' as const);

test('whatever the form can save survives export and import by text', () =>
  assert(
    asyncProperty(savedItems, async (items) => {
      const oldPhone = await aPhone(items);
      const newPhone = await aRunningPhone();
      await importText(newPhone, exportText(await oldPhone.storedItems(), NOW), 'merge');

      expect(await newPhone.storedItems()).toEqual(
        items.map((item) => ({ ...item, photoUri: null })),
      );
    }),
  ));

test('whatever the form can save survives a backup file, photos included', () =>
  assert(
    asyncProperty(savedItems, async (items) => {
      const newPhone = await aRunningPhone();
      await importBackup(newPhone, await backupOf(await aPhone(items)), 'merge');

      expect(await newPhone.itemsWithPhotoContents()).toEqual(items);
    }),
  ));

test('importing twice equals importing once', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      const backup = await backupOf(await aPhone(incoming));
      await importBackup(phone, backup, chosenMode);
      const afterOnce = await phone.itemsWithPhotoContents();
      await importBackup(phone, backup, chosenMode);

      expect(await phone.itemsWithPhotoContents()).toEqual(afterOnce);
    }),
  ));

test('merge never removes an item or a photo', () =>
  assert(
    asyncProperty(savedItems, savedItems, async (own, incoming) => {
      const phone = await aRunningPhone(own);
      await importBackup(phone, await backupOf(await aPhone(incoming)), 'merge');
      await phone.inventory.sweepPhotos();

      const after = await phone.itemsWithPhotoContents();
      const lost = own.filter(
        (item) =>
          !after.some(
            ({ id, photoUri }) => id === item.id && (photoUri !== null || item.photoUri === null),
          ),
      );
      expect(lost).toEqual([]);
    }),
  ));

test('undo brings back every item and photo', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      const { undo } = await importBackup(
        phone,
        await backupOf(await aPhone(incoming)),
        chosenMode,
      );
      await undo();
      await phone.inventory.sweepPhotos();

      expect(new Set(await phone.itemsWithPhotoContents())).toEqual(new Set(own));
    }),
  ));

test('after an import, the screens’ items are the database’s', () =>
  assert(
    asyncProperty(savedItems, savedItems, mode, async (own, incoming, chosenMode) => {
      const phone = await aRunningPhone(own);
      await importText(phone, exportText(incoming, NOW), chosenMode);

      expect(phone.inventory.state.getState().items).toEqual(await phone.storedItems());
    }),
  ));

test.each([
  '../../../documents/photos/own.jpg',
  'file:///documents/photos/own.jpg',
  'photos/own.jpg',
  'items.json',
])('the path %s in a backup’s export reaches no file', async (photoUri) => {
  const phone = await aRunningPhone([anItem({ photoUri: 'photos/own.jpg' })]);
  await importBackup(phone, aZip({ 'items.json': anExport([anItem({ photoUri })]) }), 'merge');

  expect(await phone.storedItems()).toMatchObject([
    { photoUri: 'photos/own.jpg' },
    { photoUri: null },
  ]);
});

test('a backup is still made when a photo’s file has gone missing', async () => {
  const oldPhone = await aPhone([anItem({ photoUri: 'photos/gone.jpg' })]);
  oldPhone.disk.clear();
  const newPhone = await aRunningPhone();
  await importBackup(newPhone, await backupOf(oldPhone), 'merge');

  expect(await newPhone.storedItems()).toMatchObject([{ photoUri: null }]);
});
