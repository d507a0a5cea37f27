import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import { beginEditing, openApp, openTab, restart, returnToForeground, tap } from './app';

const toggleReminder = () => tap('Yearly reminder', 'switch');

// Its parts bar ends in 2029, and its use bar in 2033.
async function openSettings() {
  const phone = await openApp([anItem({ name: 'Kitchen', purchaseYear: 2020 })]);
  await openTab('Settings');
  return phone;
}

test('the reminder is off until the user turns it on', async () => {
  const { outside } = await openSettings();

  expect(screen.getByRole('switch', { name: 'Yearly reminder' })).not.toBeChecked();
  expect(outside.schedule).toEqual([]);
});

test('turning it on schedules each January in which a bar turns', async () => {
  const { outside } = await openSettings();
  await toggleReminder();

  expect(outside.schedule.map(({ date }) => date)).toEqual(
    [2028, 2030, 2032, 2034].map((year) => new Date(year, 0, 5, 10)),
  );
});

test('a reminder gives a count, not names', async () => {
  const { outside } = await openSettings();
  await toggleReminder();

  expect(outside.schedule[0]?.body).toBe('1 item turned Consider soon or Past this year.');
});

test('turning it off empties the schedule', async () => {
  const { outside } = await openSettings();
  await toggleReminder();
  await toggleReminder();

  expect(outside.schedule).toEqual([]);
});

test('the schedule follows the items', async () => {
  const { outside } = await openSettings();
  await toggleReminder();
  await openTab('List');
  await beginEditing('Kitchen');
  await tap('Delete');

  expect(outside.schedule).toEqual([]);
});

test('a schedule that the phone dropped is rebuilt at the next start', async () => {
  const phone = await openSettings();
  await toggleReminder();
  phone.outside.schedule = [];
  await restart(phone);

  expect(phone.outside.schedule).toHaveLength(4);
});

test('a denied permission is explained, and the switch stays off', async () => {
  const { outside } = await openSettings();
  outside.notificationsAllowed = false;
  await toggleReminder();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are not allowed/);
  expect(screen.getByRole('switch', { name: 'Yearly reminder' })).not.toBeChecked();
});

test('a permission that is withdrawn later is explained too', async () => {
  const { outside } = await openSettings();
  await toggleReminder();
  outside.notificationsAllowed = false;
  await returnToForeground();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are not allowed/);
});
