import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import type { Services } from '../../src/services/types';
import { anItem, aRecord, THIS_YEAR, TODAY } from '../builders';
import type { Phone } from '../phone';
import { beginEditing, card, goBack, openApp, openItem, restart, spoken, tap, type } from './app';

const dueRows = () => spoken('button', /due for a check/);
const anOldFan = () => anItem({ kindId: 'ventilation-fan', purchaseYear: 1985 });

async function openChecks(items: Item[], overrides?: Partial<Services>) {
  const phone = await openApp(items, overrides);
  await tap(/due for a check$/);
  return phone;
}

test('with nothing due, the list has no row for checks', async () => {
  await openApp([anItem()]);

  expect(dueRows()).toEqual([]);
});

test('a found sign is named at the top of the list', async () => {
  await openApp([anItem({ records: [aRecord({ type: 'sign' })] })]);

  expect(dueRows()).toEqual(['1 due for a check, Stop using 1 item']);
});

test('a chosen place does not hide that checks are due elsewhere', async () => {
  await openApp([anItem({ place: 'Home' }), { ...anOldFan(), place: 'Parents' }]);
  await tap('Home');

  expect(dueRows()).toEqual(['0 due for a check, 1 due at other places']);
});

describe('an old fan with no bars', () => {
  test.each(['The motor is hot or smells burnt', 'Hachioji City', '42 years old · Never checked'])(
    'is shown with "%s"',
    async (words) => {
      await openChecks([anOldFan()]);

      expect(screen.getByText(words)).toBeVisible();
    },
  );

  test('gets a check record from "None today"', async () => {
    const phone = await openChecks([anOldFan()]);
    await tap('None today');

    expect(await phone.storedItems()).toMatchObject([{ records: [{ type: 'check', day: TODAY }] }]);
  });

  test('stays on the screen once checked, where that can be undone', async () => {
    const phone = await openChecks([anOldFan()]);
    await tap('None today');
    await tap('Undo');

    expect(await phone.storedItems()).toMatchObject([{ records: [] }]);
  });

  test('is led to It broke by "Found a sign", with the word to stop using it', async () => {
    await openChecks([anOldFan()]);
    await tap('Found a sign');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Stop using it/);
    expect(screen.getByRole('button', { name: 'Repaired it' })).toBeVisible();
  });

  test('stays flagged on its card', async () => {
    const phone = await openChecks([anOldFan()]);
    await tap('Found a sign');
    await restart(phone);

    expect(card('Ventilation fan')).toHaveTextContent(/A sign was found/);
  });

  test('stays flagged when a remark is written down', async () => {
    await openApp([{ ...anOldFan(), records: [aRecord({ type: 'sign' })] }]);
    await openItem('Ventilation fan');
    await tap('Add a record');
    await type('What happened', 'The shop comes on Friday');
    await tap('Save');

    expect(screen.getByRole('button', { name: /^A sign was found/ })).toBeVisible();
  });

  test('is no longer flagged once it is repaired', async () => {
    const phone = await openChecks([anOldFan()]);
    await tap('Found a sign');
    await tap('Repaired it');
    await tap('Save');
    await restart(phone);

    expect(dueRows()).toEqual([]);
  });

  test('can have its checks turned off', async () => {
    await openApp([anOldFan()]);
    await openItem('Ventilation fan');
    await tap(/^Signs of ageing/);
    await tap('Tell me when a check is due', 'switch');
    await goBack();

    expect(dueRows()).toEqual([]);
  });
});

test('Detail has the signs at any age', async () => {
  await openApp([anItem({ purchaseYear: THIS_YEAR })]);
  await openItem('Refrigerator');
  await tap(/^Signs of ageing/);

  expect(screen.getByText('It cools less than it did')).toBeVisible();
});

describe('refrigerant checks', () => {
  const machines = [
    anItem({ kindId: 'ice-machine', place: 'Nakano' }),
    anItem({ kindId: 'cold-table', place: 'nakano' }),
    anItem({ kindId: 'commercial-freezer', place: 'Ueno' }),
  ];
  const recordCounts = async (phone: Phone) =>
    (await phone.storedItems()).map(({ records }) => records.length);

  test('record a whole shop, and no other, in two taps from the list', async () => {
    const phone = await openChecks(machines);
    await tap('Checked these 2 today');

    expect(await recordCounts(phone)).toEqual([1, 1, 0]);
  });

  test('leave out a machine that was unticked', async () => {
    const phone = await openChecks(machines.slice(0, 2));
    await tap(/^Commercial ice machine/, 'checkbox');
    await tap('Checked this one today');

    expect(await recordCounts(phone)).toEqual([0, 1]);
  });

  test.each([0, 23])('made at %i:30 on 30 November fall due again on 29 February', async (hour) => {
    await openChecks(machines.slice(0, 1), { now: () => new Date(2027, 10, 30, hour, 30) });
    await tap('Checked this one today');

    expect(screen.getByText('Next on 29 February 2028')).toBeVisible();
  });

  test('have their three years of keeping named by Delete', async () => {
    const { outside } = await openApp(machines);
    await beginEditing('Commercial ice machine');
    await tap('Delete');

    expect(outside.questions[0]?.message).toMatch(/three years after disposal/);
  });
});
