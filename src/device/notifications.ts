import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createQueue } from '../services/createQueue';
import type { Notifications } from '../services/types';

const CHANNEL_ID = 'yearly-reminder';

// Two rebuilds at once would each schedule their own copy of every reminder.
const inTurn = createQueue();

// Without a handler, a reminder that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

export const notifications: Notifications = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists.
    await ensureChannel(channelName);
    return (await requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
  },

  replaceSchedule: (schedule, channelName) =>
    inTurn(async () => {
      await cancelAllScheduledNotificationsAsync();
      if (schedule.length > 0) await ensureChannel(channelName);
      for (const { date, title, body } of schedule) {
        await scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    }),
};
