import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { anItem, aPhotoUri } from '../builders';
import { beginAdding, beginEditing, card, failNextWrite, goBack, openApp, tap } from './app';

const oldPhoto = aPhotoUri();
const withPhoto = () => [anItem({ photoUri: oldPhoto })];

test('deleting an item removes it and its photo file', async () => {
  const phone = await openApp(withPhoto());
  await beginEditing('Refrigerator');
  await tap('Delete');

  expect(screen.getByText('No items yet')).toBeVisible();
  expect(phone.photos()).toEqual([]);
});

test('declining to delete keeps the item', async () => {
  const phone = await openApp(withPhoto());
  phone.outside.confirms = false;
  await beginEditing('Refrigerator');
  await tap('Delete');

  expect(await phone.storedItems()).toHaveLength(1);
});

test('a photo is saved with its item, at most 1,280 px', async () => {
  const phone = await openApp();
  await beginAdding('TV', 2020);
  await tap('Take a photo');
  await tap('Save');

  expect(phone.photos()).toEqual(['camera picture, at most 1280 px']);
});

test('Save waits while a photo is being prepared', async () => {
  const { services } = await openApp();
  services.pictures.pick = () => new Promise(() => undefined);
  await beginAdding('TV', 2020);
  await tap('Take a photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a photo that was never saved leaves no file', async () => {
  const phone = await openApp();
  await beginAdding('TV', 2020);
  await tap('Take a photo');
  await goBack();

  expect([...phone.disk.keys()]).toEqual([]);
});

test('a new photo takes the old file’s place', async () => {
  const phone = await openApp(withPhoto());
  await beginEditing('Refrigerator');
  await tap('Choose a photo');
  await tap('Save');

  expect(phone.photos()).toEqual(['library picture, at most 1280 px']);
});

test('the old photo stays if the write fails', async () => {
  const phone = await openApp(withPhoto());
  await beginEditing('Refrigerator');
  await tap('Choose a photo');
  failNextWrite(phone);
  await tap('Save');

  expect(phone.photos()).toEqual([oldPhoto]);
});

test('a photo can be removed from its item', async () => {
  const phone = await openApp(withPhoto());
  await beginEditing('Refrigerator');
  await tap('Remove photo');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ photoUri: null }]);
  expect(phone.photos()).toEqual([]);
});

test('a photo that fails to load gives way to the kind’s icon', async () => {
  await openApp(withPhoto());
  fireEvent(card('Refrigerator').findByType(Image), 'error');

  expect(card('Refrigerator').findAllByType(Image)).toEqual([]);
});

describe('when the camera is denied', () => {
  async function denyCamera() {
    const phone = await openApp();
    phone.outside.cameraAllowed = false;
    await beginAdding('TV', 2020);
    await tap('Take a photo');
    return phone;
  }

  test('the form leads to Settings', async () => {
    const phone = await denyCamera();
    await tap('Open Settings');

    expect(phone.outside.settingsOpened).toBe(true);
  });

  test('the library still works', async () => {
    const phone = await denyCamera();
    await tap('Choose a photo');
    await tap('Save');

    expect(phone.photos()).toHaveLength(1);
  });
});
