import { Platform } from 'react-native';
import { deliverDue, notificationCenter } from '../../test/nativeModules/notifications';
import type { ScheduledNotification } from '../services/types';
import { notifications } from './notifications';

const at = (time: string) => new Date(`2027-01-05T${time}:00`);

const yearly = { id: 'yearly', date: at('10:00'), title: 'Yearly', body: '2 items' };
const warranty = { id: 'warranty', date: at('11:00'), title: 'Warranty', body: '1 item' };

const rebuild = (...schedule: ScheduledNotification[]) =>
  notifications.replaceSchedule(schedule, 'Reminders');

function titlesShownAt(time: string) {
  jest.setSystemTime(at(time));
  return deliverDue().map(({ title }) => title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: at('09:00') });
});

test('each reminder is shown at its time', async () => {
  await rebuild(yearly, warranty);

  expect(['09:59', '10:00', '11:00'].map(titlesShownAt)).toEqual([[], ['Yearly'], ['Warranty']]);
});

test('a rebuild replaces the reminder with the same id', async () => {
  await rebuild(yearly);
  await rebuild({ ...yearly, title: 'Reworded' });

  expect(titlesShownAt('12:00')).toEqual(['Reworded']);
});

test('a rebuild cancels what has left the schedule', async () => {
  await rebuild(yearly, warranty);
  await rebuild(warranty);

  expect(titlesShownAt('12:00')).toEqual(['Warranty']);
});

test('a rebuild at 10:05 leaves a late 10:00 alarm waiting', async () => {
  await rebuild(yearly);
  jest.setSystemTime(at('10:05'));
  await rebuild(yearly);

  expect(titlesShownAt('10:10')).toEqual(['Yearly']);
});

test('a rebuild at 10:05 does not repeat what was shown at 10:00', async () => {
  await rebuild(yearly);
  titlesShownAt('10:00');
  jest.setSystemTime(at('10:05'));
  await rebuild(yearly);

  expect(titlesShownAt('12:00')).toEqual([]);
});

test('of two rebuilds at once, the later holds', async () => {
  await Promise.all([rebuild(yearly, warranty), rebuild()]);

  expect(titlesShownAt('12:00')).toEqual([]);
});

test('a failure to schedule rejects', async () => {
  notificationCenter.refusesToSchedule = true;

  await expect(rebuild(yearly)).rejects.toThrow('Failed to schedule');
});

test('a reminder makes a sound', async () => {
  await notifications.requestPermission('Reminders');
  await rebuild(yearly);
  jest.setSystemTime(at('10:00'));

  expect(deliverDue()).toEqual([{ title: 'Yearly', sounds: true }]);
});

test.each([true, false])('the user’s answer, %s, is given and remembered', async (answer) => {
  notificationCenter.userAllows = answer;

  expect(await notifications.requestPermission('Reminders')).toBe(answer);
  expect(await notifications.isAllowed()).toBe(answer);
});

if (Platform.OS === 'android') {
  test('the channel keeps the id that it had in release 1', async () => {
    await rebuild(warranty);

    expect([...notificationCenter.channelNames]).toEqual([['yearly-reminder', 'Reminders']]);
    expect(notificationCenter.waiting.get('warranty')?.trigger.channelId).toBe('yearly-reminder');
  });

  test.each([
    ['Android 11 does not pause', 30, false],
    ['Android 12 pauses', 31, true],
  ])('%s unused apps', async (_, apiLevel, pauses) => {
    await jest.isolateModulesAsync(async () => {
      const reactNative = await import('react-native');
      jest.spyOn(reactNative.Platform, 'Version', 'get').mockReturnValue(apiLevel);

      expect((await import('./notifications')).notifications.pausesUnusedApps).toBe(pauses);
    });
  });
} else {
  test('iOS does not pause unused apps', () => {
    expect(notifications.pausesUnusedApps).toBe(false);
  });
}
