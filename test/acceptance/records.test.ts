import { screen } from '@testing-library/react-native';
import type { ItemRecord } from '../../src/domain/item/item';
import { anItem, aRecord } from '../builders';
import { chooseDay, openApp, openItem, spoken, tap, type } from './app';

const rows = () => spoken('button', /^(Repair|Check|Note)[,:]/);

async function openWith(...records: ItemRecord[]) {
  await openApp([anItem({ records })]);
  await openItem('Refrigerator');
}

test('records show newest first', async () => {
  await openWith(
    aRecord({ day: '2025-12-31' }),
    aRecord({ type: 'note', day: '2026-01-01' }),
    aRecord({ type: 'check', day: '2024-02-29' }),
  );

  expect(rows()).toEqual([
    'Note, 1 January 2026',
    'Repair, 31 December 2025',
    'Check, 29 February 2024',
  ]);
});

test('a record can be added', async () => {
  await openWith();
  await tap('Add a record');
  await tap('Repair', 'radio');
  await chooseDay('Day', '2027-01-31');
  await type('What happened', 'drain pump');
  await type('Cost (yen)', '0');
  await tap('Save');

  expect(rows()).toEqual(['Repair: drain pump, 31 January 2027 · ¥0']);
});

test('a record can be corrected', async () => {
  await openWith(aRecord());
  await tap(/^Repair,/);
  await tap('Note', 'radio');
  await tap('Save');

  expect(rows()).toEqual(['Note, 1 April 2026']);
});

test('a record can be deleted', async () => {
  await openWith(aRecord(), aRecord({ type: 'note' }));
  await tap(/^Repair,/);
  await tap('Delete this record');

  expect(rows()).toEqual(['Note, 1 April 2026']);
});

test('an unclear cost gets a message beside its field', async () => {
  await openWith();
  await tap('Add a record');
  await type('Cost (yen)', 'a lot');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/whole yen/);
});
