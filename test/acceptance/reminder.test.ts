import { screen } from '@testing-library/react-native';
import { anItem, aRecord } from '../builders';
import { beginEditing, openApp, openTab, restart, returnToForeground, tap, wait } from './app';

const toggleReminder = () => tap('Reminders', 'switch');

// Its parts bar ends in 2029, and its use bar in 2033.
async function openSettings() {
  const phone = await openApp([anItem({ name: 'Kitchen', purchaseYear: 2020 })]);
  await openTab('Settings');
  return phone;
}

test('the reminder is off until the user turns it on', async () => {
  const { outside } = await openSettings();

  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  expect(outside.schedule).toEqual([]);
});

test('turning it on schedules each January in which something changes', async () => {
  const { outside } = await openSettings();
  await toggleReminder();

  expect(outside.schedule.map(({ date }) => date)).toEqual(
    [2028, 2030, 2033].map((year) => new Date(year, 0, 5, 10)),
  );
});

test('a reminder gives a count, not names', async () => {
  const { outside } = await openSettings();
  await toggleReminder();

  expect(outside.schedule[0]?.body).toBe(
    'This year brings a new status or a replacement for 1 item.',
  );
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

  expect(phone.outside.schedule).toHaveLength(3);
});

test('the card shows the next date', async () => {
  await openSettings();
  await toggleReminder();

  expect(screen.getByText('Next: 5 January 2028')).toBeVisible();
});

test('the same switch covers warranties and refrigerant checks, the soonest first', async () => {
  const records = [aRecord({ type: 'check', day: '2027-05-31' })];
  const { outside } = await openApp([
    anItem({ kindId: 'ice-machine', warrantyEnd: '2028-03-30', records }),
  ]);
  await openTab('Settings');
  await toggleReminder();

  expect(outside.schedule).toMatchObject([
    { title: 'A refrigerant check is due', date: new Date(2027, 7, 31, 10) },
    { title: 'A warranty ends in 30 days', date: new Date(2028, 1, 29, 10) },
  ]);
});

test('the card keeps showing a failure to schedule', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.notifications, 'replaceSchedule').mockRejectedValue(new Error('No alarms'));
  await toggleReminder();
  await wait(60_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't schedule/);
});

test.each([true, false])(
  'turning it on leads to the phone’s settings only where unused apps are paused: %s',
  async (pauses) => {
    const { services, outside } = await openSettings();
    services.notifications.pausesUnusedApps = pauses;
    await toggleReminder();

    expect(outside.settingsOpened).toBe(pauses);
  },
);

async function allowAfterRefusing() {
  const { outside } = await openSettings();
  outside.notificationsAllowed = false;
  await toggleReminder();
  outside.notificationsAllowed = true;
  await returnToForeground();
}

test('reminders turn on once notifications are allowed after a refusal', async () => {
  await allowAfterRefusing();

  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
});

test('the message goes once notifications are allowed after a refusal', async () => {
  await allowAfterRefusing();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a denied permission is explained, and the switch stays off', async () => {
  const { outside } = await openSettings();
  outside.notificationsAllowed = false;
  await toggleReminder();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are not allowed/);
  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
});

test('a permission that is withdrawn later is explained too', async () => {
  const { outside } = await openSettings();
  await toggleReminder();
  outside.notificationsAllowed = false;
  await returnToForeground();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are not allowed/);
});
