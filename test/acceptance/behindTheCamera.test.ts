import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import type { Phone } from '../phone';
import { fakeLabelReader } from '../standIns/fakeLabelReader';
import { beginAdding, beginEditing, openApp, openItem, restart, tap, type } from './app';

const withALabelReader = { labelReader: fakeLabelReader(['MODEL AB-123', '製造年 2019']) };

/** Opens the camera, behind which Android ends the app, and starts the app again. */
async function beEndedBehindTheCamera(phone: Phone, picture: string | null = 'late picture') {
  jest.spyOn(phone.services.pictures, 'pick').mockReturnValueOnce(new Promise(() => undefined));
  await tap('Take a photo');
  phone.outside.pendingPicture = picture;
  await restart(phone);
}

test('a new item’s form comes back with the photo in it', async () => {
  const phone = await openApp();
  await beginAdding('TV', 2020);
  await type('Name', 'Bedroom');
  await beEndedBehindTheCamera(phone);
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ name: 'Bedroom', purchaseYear: 2020 }]);
  expect(phone.photos()).toEqual(['late picture']);
});

test('an edit comes back as an edit', async () => {
  const item = anItem();
  const phone = await openApp([item]);
  await beginEditing('Refrigerator');
  await type('Name', 'Kitchen');
  await beEndedBehindTheCamera(phone);
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ id: item.id, name: 'Kitchen' }]);
});

test('the form comes back even if the photo does not', async () => {
  const phone = await openApp();
  await beginAdding('TV');
  await type('Name', 'Bedroom');
  await beEndedBehindTheCamera(phone, null);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bedroom');
});

test('a scan comes back at its Review', async () => {
  const phone = await openApp([], withALabelReader);
  await tap('Scan');
  await beEndedBehindTheCamera(phone);

  expect(screen.getByLabelText('Model number')).toHaveDisplayValue('AB-123');
});

test('a scan over a form comes back with that form beneath it', async () => {
  const phone = await openApp([], withALabelReader);
  await beginAdding('TV');
  await type('Name', 'Bedroom');
  await tap('Scan the label');
  await beEndedBehindTheCamera(phone);
  await tap('Confirm');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ name: 'Bedroom', model: 'AB-123' }]);
});

test('a form whose earlier photo went with the screen can still be saved', async () => {
  const phone = await openApp([], withALabelReader);
  await beginAdding('TV');
  await tap('Choose a photo');
  await tap('Scan the label');
  await beEndedBehindTheCamera(phone);
  await tap('Confirm');
  await tap('Save');

  expect(await phone.storedItems()).toHaveLength(1);
});

test('a receipt reaches its item', async () => {
  const phone = await openApp([anItem()]);
  await openItem('Refrigerator');
  await tap('Add a photo or paper');
  await beEndedBehindTheCamera(phone);

  expect(screen.getByRole('button', { name: 'Receipt' })).toBeVisible();
});

test('the start after that is an ordinary one', async () => {
  const phone = await openApp();
  await beginAdding('TV');
  await beEndedBehindTheCamera(phone);
  await restart(phone);

  expect(screen.getByText('No items yet')).toBeVisible();
});
