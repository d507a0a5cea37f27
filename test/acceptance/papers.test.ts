import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import { openApp, openItem, restart, tap } from './app';

async function addAWarrantyCard() {
  const phone = await openApp([anItem()]);
  await openItem('Refrigerator');
  await tap('Add a photo or paper');
  await tap('Warranty card', 'radio');
  await tap('Take a photo');
  return phone;
}

test('a paper is kept large enough for small print', async () => {
  expect((await addAWarrantyCard()).photos()).toEqual(['camera picture, at most 2560 px']);
});

test('a paper outlasts the sweep at the next start', async () => {
  expect((await restart(await addAWarrantyCard())).photos()).toHaveLength(1);
});

test('a paper opens at its full size, for zooming', async () => {
  await addAWarrantyCard();
  await tap('Warranty card');

  expect(screen.getAllByLabelText('Warranty card').at(-1)).toHaveProp('allowDownscaling', false);
});

test('removing a paper removes its file', async () => {
  const phone = await addAWarrantyCard();
  await tap('Warranty card');
  await tap('Remove photo');

  expect([...phone.disk.keys()]).toEqual([]);
});

test('deleting an item removes its papers’ files', async () => {
  const phone = await addAWarrantyCard();
  await tap('Edit');
  await tap('Delete');

  expect(phone.photos()).toEqual([]);
});
