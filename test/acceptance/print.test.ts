import { screen } from '@testing-library/react-native';
import type { Services } from '../../src/services/types';
import { anItem } from '../builders';
import { openApp, tap } from './app';

const items = [
  anItem({ name: 'Ours', place: 'Home', budgetYen: 1000 }),
  anItem({ name: 'Theirs', place: 'Parents' }),
];

async function openPrint(overrides?: Partial<Services>) {
  const phone = await openApp(items, overrides);
  await tap('Home');
  await tap('Print or share a PDF');
  return phone;
}

test('the chosen place is printed', async () => {
  const { outside } = await openPrint();
  await tap('Print');

  expect(new Set(outside.printed[0]?.match(/Ours|Theirs/g))).toEqual(new Set(['Ours']));
});

test('the ticked parts are printed', async () => {
  const { outside } = await openPrint();
  await tap('Budget by year', 'checkbox');
  await tap('Each item’s records', 'checkbox');
  await tap('Print');

  expect(outside.printed[0]?.match(/(?<=<h2>)[^<]+/g)).toEqual([
    'Items',
    'Signs to watch for',
    'Each item’s records',
  ]);
});

test('prices can be left off', async () => {
  const { outside } = await openPrint();
  await tap('Show prices', 'switch');
  await tap('Print');

  expect(outside.printed).toEqual([expect.not.stringContaining('¥')]);
});

test.each([0, 23])('a printout made at %i:30 carries that day’s date', async (hour) => {
  const { outside } = await openPrint({ now: () => new Date(2028, 1, 29, hour, 30) });
  await tap('Print');

  expect(outside.printed[0]).toContain('<time>29 February 2028</time>');
});

test('a PDF can be shared', async () => {
  const { outside } = await openPrint();
  await tap('Share PDF');

  expect(outside.sharedFiles).toMatchObject([{ name: 'replacement-planner-20270615-120000.pdf' }]);
});

test('a failure to print is shown', async () => {
  const { services } = await openPrint();
  jest.spyOn(services.printer, 'print').mockRejectedValue(new Error('No print service'));
  await tap('Print');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't make the pages/);
});
