import { anItem, aPhoto, aPhotoUri, aRecord, NOW, TODAY } from '../../test/builders';
import { aRunningPhone } from '../../test/transfers';
import { blankRecord } from '../domain/item/records';
import { pickedPath } from './photoFiles';

const item = anItem({ photoUri: aPhotoUri() });

test('an edit dates the item', async () => {
  const phone = await aRunningPhone([item]);
  await phone.inventory.update(item.id, { name: 'Kitchen' });

  expect(await phone.storedItems()).toMatchObject([{ updatedAt: NOW.toISOString() }]);
});

test('a new record does not make the item’s fields newer', async () => {
  const phone = await aRunningPhone([item]);
  await phone.inventory.addRecord([item.id], blankRecord('check', TODAY));

  expect(await phone.storedItems()).toMatchObject([{ updatedAt: item.updatedAt }]);
});

test('a correction dates the record', async () => {
  const record = aRecord();
  const phone = await aRunningPhone([{ ...item, records: [record] }]);
  await phone.inventory.updateRecord(item.id, record.id, blankRecord('note', TODAY));

  expect(await phone.storedItems()).toMatchObject([
    { records: [{ id: record.id, updatedAt: NOW.toISOString() }] },
  ]);
});

test('saving what is already there is no edit', async () => {
  const phone = await aRunningPhone([item]);
  await phone.inventory.update(item.id, { warrantyEnd: item.warrantyEnd });

  expect(await phone.storedItems()).toEqual([item]);
});

test('an item’s first product photo becomes its main one', async () => {
  const [bare, photo] = [anItem(), aPhoto('product')];
  const phone = await aRunningPhone([bare]);
  await phone.services.files.writeText(pickedPath(photo.uri), 'picture');
  await phone.inventory.addPhoto(bare.id, photo);

  expect(await phone.storedItems()).toMatchObject([{ photoUri: photo.uri, otherPhotos: [] }]);
});

test('two edits at once both hold', async () => {
  const { inventory, storedItems } = await aRunningPhone([item]);
  await Promise.all([
    inventory.update(item.id, { note: 'Newer' }),
    inventory.update(item.id, { budgetYen: 1 }),
  ]);

  expect(await storedItems()).toMatchObject([{ note: 'Newer', budgetYen: 1 }]);
});

test('an edit does not revive a deleted item', async () => {
  const { inventory, storedItems } = await aRunningPhone([item]);
  await Promise.allSettled([
    inventory.remove([item.id]),
    inventory.update(item.id, { note: 'Late' }),
  ]);

  expect(await storedItems()).toEqual([]);
});

test('deleting an item spares a photo that another item also names', async () => {
  const phone = await aRunningPhone([item, anItem({ photoUri: item.photoUri })]);
  await phone.inventory.remove([item.id]);

  expect(phone.photos()).toEqual([item.photoUri]);
});

test('a photo that cannot be removed is logged, and fails nothing', async () => {
  const phone = await aRunningPhone([item]);
  const error = new Error('Permission denied');
  jest.spyOn(phone.services.files, 'remove').mockRejectedValue(error);
  await phone.inventory.remove([item.id]);

  expect(phone.outside.logged).toEqual([error]);
});
