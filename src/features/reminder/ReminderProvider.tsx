import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Day } from '../../domain/days';
import { planReminders, timeOf } from '../../domain/plan/reminders';
import { useServices } from '../../services/ServicesContext';
import { useProvided } from '../../services/useProvided';
import { useReadOnOpen } from '../../services/useReadOnOpen';
import { useItemsInUse, useSettings } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';

interface ReminderState {
  nextDay: Day | null;
  /** The last try at scheduling failed. It stays so until one succeeds. */
  failed: boolean;
}

const ReminderContext = createContext<ReminderState | null>(null);

export const useReminderState = () => useProvided(ReminderContext);

/** Rebuilds the schedule on every change, and on every open, since Android drops it on force-stop. */
export function ReminderProvider({ children }: { children: ReactNode }) {
  const { notifications, now, logError } = useServices();
  const { reminder: words } = useText();
  const { reminderOn } = useSettings();
  const items = useItemsInUse();
  const openedAt = useReadOnOpen(now);
  const [nextDay, setNextDay] = useState<Day | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    const reminders = reminderOn ? planReminders(items, now()) : [];
    const schedule = reminders.map((reminder) => ({
      id: `${reminder.type}-${reminder.day}`,
      date: timeOf(reminder),
      title: words.titles[reminder.type],
      body: words.bodies[reminder.type](reminder.itemCount),
    }));
    notifications.replaceSchedule(schedule, words.title).then(
      () => {
        setNextDay(reminders.find((reminder) => timeOf(reminder) > now())?.day ?? null);
        setFailed(false);
      },
      (error) => {
        logError(error);
        setFailed(true);
      },
    );
  }, [reminderOn, items, openedAt, words, notifications, now, logError]);

  useEffect(() => {
    if (failed && reminderOn) showToast(words.scheduleFailed, 'error');
  }, [failed, reminderOn, words]);

  return <ReminderContext value={{ nextDay, failed }}>{children}</ReminderContext>;
}
