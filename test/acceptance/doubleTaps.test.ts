import { screen } from '@testing-library/react-native';
import { anItem, exportOf } from '../builders';
import { fakeLabelReader } from '../standIns/fakeLabelReader';
import { beginAdding, openApp, openTransfer, tap, tapQuickly } from './app';

test('a double tap on Confirm does not go on to Save', async () => {
  const phone = await openApp([], {
    labelReader: fakeLabelReader(['冷蔵庫', '品番 NR-F507T', '2013年製']),
  });
  await tap('Scan');
  await tap('Take a photo');
  await tap('Refrigerator');
  await tapQuickly('Confirm');
  await tapQuickly('Save');

  expect(await phone.storedItems()).toEqual([]);
});

test('a double tap on Paste does not go on to Merge', async () => {
  const phone = await openTransfer([]);
  phone.outside.clipboard = exportOf([anItem()]);
  await tapQuickly('Paste');
  await tapQuickly('Merge');

  expect(await phone.storedItems()).toEqual([]);
});

test('a double tap on a switch turns it once', async () => {
  const name = 'Purchase year is approximate';
  await openApp();
  await beginAdding('TV');
  await tapQuickly(name, 300, 'switch');
  await tapQuickly(name, 310, 'switch');

  expect(screen.getByRole('switch', { name })).toBeChecked();
});

test('two quick taps in different spots both count', async () => {
  const phone = await openApp();
  await beginAdding('TV');
  await tapQuickly('about 5 years old', 200);
  await tapQuickly('Save', 700);

  expect(await phone.storedItems()).toHaveLength(1);
});
