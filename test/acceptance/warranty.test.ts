import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anItem } from '../builders';
import { beginEditing, chooseDay, openApp, openItem, spoken, tap } from './app';

async function openWarranty(details: Partial<Item> = {}) {
  const phone = await openApp([anItem(details)]);
  await beginEditing('Refrigerator');
  await tap(/^Warranty ends/);
  return phone;
}

async function finish() {
  await tap('Done');
  await tap('Save');
}

const warrantyRows = () => spoken('button', /^Under warranty/);

test.each([
  ['2023-03-15', '14 March 2028'],
  ['2024-02-29', '28 February 2029'],
  ['2023-03-01', '29 February 2028'],
])('five years from %s end on %s', async (purchaseDay, end) => {
  await openWarranty();
  await chooseDay('Purchase day', purchaseDay);
  await tap('5 years');
  await finish();

  expect(warrantyRows()).toEqual([`Under warranty, to ${end}`]);
});

test('the end can be picked directly', async () => {
  const phone = await openWarranty();
  await chooseDay('Warranty ends', '2030-12-31');
  await finish();

  expect(await phone.storedItems()).toMatchObject([{ warrantyEnd: '2030-12-31' }]);
});

test('a length without a purchase day is asked about, not ignored', async () => {
  await openWarranty({ warrantyEnd: '2030-12-31' });
  await tap('5 years');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the purchase day as well.');
});

test('a warranty can be cleared', async () => {
  const phone = await openWarranty({ warrantyEnd: '2030-12-31' });
  await tap('Clear the warranty');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ warrantyEnd: null }]);
});

test.each([
  ['the last minute of its last day', 1, new Date(2028, 1, 29, 23, 59)],
  ['the first minute after it', 0, new Date(2028, 2, 1, 0, 0)],
])('at %s, the warranty has %i row at the top of Detail', async (_, count, now) => {
  await openApp([anItem({ warrantyEnd: '2028-02-29' })], { now: () => now });
  await openItem('Refrigerator');

  expect(warrantyRows()).toHaveLength(count);
});
