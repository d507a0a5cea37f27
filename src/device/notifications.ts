import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createQueue } from '../services/createQueue';
import type { Notifications, ScheduledNotification } from '../services/types';

// It carries every kind of reminder. A new id would lose the user's settings for the channel.
const CHANNEL_ID = 'yearly-reminder';

const ANDROID_12 = 31;

// Two rebuilds at once could leave a reminder that the later one has dropped.
const inTurn = createQueue();

// Without a handler, a reminder that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function cancelAllBut(schedule: ScheduledNotification[]) {
  const kept = new Set(schedule.map(({ id }) => id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!kept.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
}

/** Takes the place of a waiting notification with the same id. */
async function scheduleIfAhead({ id, date, title, body }: ScheduledNotification) {
  // Given a past date, iOS rejects, and Android drops the alarm that it is late with.
  if (date.getTime() <= Date.now()) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export const notifications: Notifications = {
  pausesUnusedApps: Platform.OS === 'android' && Platform.Version >= ANDROID_12,

  isAllowed: async () => (await getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists.
    await ensureChannel(channelName);
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  replaceSchedule: (schedule, channelName) =>
    inTurn(async () => {
      await cancelAllBut(schedule);
      if (schedule.length > 0) await ensureChannel(channelName);
      for (const notification of schedule) await scheduleIfAhead(notification);
    }),
};
