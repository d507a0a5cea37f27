import { Platform } from 'react-native';
import { codedError, freshEachTest, installExpoModule } from './install';

// After SchedulerModule.swift and ExpoSchedulingDelegate.kt.

interface Request {
  identifier: string;
  content: { title: string; sound?: boolean };
  trigger: { timestamp: number; channelId?: string };
}

export const notificationCenter = freshEachTest(() => ({
  userAllows: true,
  refusesToSchedule: false,

  granted: false,
  soundAllowed: false,
  channelNames: new Map<string, string>(),
  waiting: new Map<string, Request>(),
}));

/** The phone gets round to what is due, however late. Gives what it shows. */
export function deliverDue() {
  const { waiting, soundAllowed } = notificationCenter;
  const due = [...waiting.values()].filter(({ trigger }) => trigger.timestamp <= Date.now());
  for (const { identifier } of due) waiting.delete(identifier);
  return due.map(({ content }) => ({
    title: content.title,
    sounds: soundAllowed && content.sound !== false,
  }));
}

installExpoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.waiting.values()],

  async cancelScheduledNotificationAsync(identifier: string) {
    notificationCenter.waiting.delete(identifier);
  },

  async scheduleNotificationAsync(
    identifier: string,
    content: Request['content'],
    trigger: Request['trigger'],
  ) {
    const isPast = trigger.timestamp <= Date.now();
    if (notificationCenter.refusesToSchedule || (isPast && Platform.OS === 'ios'))
      throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'Failed to schedule notification');

    if (isPast) notificationCenter.waiting.delete(identifier);
    else notificationCenter.waiting.set(identifier, { identifier, content, trigger });
    return identifier;
  },
});

installExpoModule('ExpoNotificationChannelManager', {
  async setNotificationChannelAsync(id: string, { name }: { name: string }) {
    notificationCenter.channelNames.set(id, name);
  },
});

// The library insists on it at import on Android. The app has no groups.
installExpoModule('ExpoNotificationChannelGroupManager', {});

installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => ({ granted: notificationCenter.granted }),

  async requestPermissionsAsync(options?: { allowSound?: boolean }) {
    const isAsked = Platform.OS === 'ios' || notificationCenter.channelNames.size > 0;
    notificationCenter.granted = isAsked && notificationCenter.userAllows;
    notificationCenter.soundAllowed = Platform.OS === 'android' || options?.allowSound === true;
    return { granted: notificationCenter.granted };
  },
});
