import { useEffect } from 'react';
import { planReminders } from '../../domain/plan/reminders';
import { useServices } from '../../services/ServicesContext';
import { useReadOnOpen } from '../../services/useReadOnOpen';
import { useItemsInUse, useSettings } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';

/** Rebuilds the schedule on every change, and on every open, since Android drops it on force-stop. */
export function ReminderScheduler() {
  const { notifications, now } = useServices();
  const { reminder } = useText();
  const { reminderOn } = useSettings();
  const items = useItemsInUse();
  const openedAt = useReadOnOpen(now);

  useEffect(() => {
    const reminders = reminderOn ? planReminders(items, now()) : [];
    const schedule = reminders.map(({ date, itemCount }) => ({
      date,
      title: reminder.notificationTitle,
      body: reminder.notificationBody(itemCount),
    }));
    notifications
      .replaceSchedule(schedule, reminder.title)
      .catch(() => showToast(reminder.scheduleFailed, 'error'));
  }, [reminderOn, items, openedAt, reminder, notifications, now]);

  return null;
}
