import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useReadOnOpen } from '../../services/useReadOnOpen';
import { useInventory, useSettings } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { PermissionNotice, useOpenPhoneSettings } from '../../ui/PermissionNotice';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Hint, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { useReminderState } from './ReminderProvider';

export function ReminderCard() {
  const { notifications, confirm, now, logError } = useServices();
  const { reminder, common, dates } = useText();
  const inventory = useInventory();
  const { reminderOn } = useSettings();
  const { nextDay, failed } = useReminderState();
  const openSettings = useOpenPhoneSettings();
  const task = useTask();
  const openedAt = useReadOnOpen(now);
  const [allowed, setAllowed] = useState(true);
  const [wanted, setWanted] = useState(reminderOn);

  // The permission can be given or withdrawn in the phone's settings at any time.
  const onPermission = useEffectEvent(async (isAllowed: boolean) => {
    setAllowed(isAllowed);
    if (isAllowed && wanted && !reminderOn) await task.run(common.saveFailed, () => turn(true));
  });
  useEffect(() => {
    notifications.isAllowed().then((isAllowed) => onPermission(isAllowed), logError);
  }, [openedAt, notifications, logError]);

  const offerToStopPausing = () =>
    confirm({
      title: reminder.pauseTitle,
      message: reminder.pauseMessage,
      confirmLabel: common.openSettings,
      cancelLabel: reminder.notNow,
      destructive: false,
    });

  async function turn(on: boolean) {
    if (on) {
      const granted = await notifications.requestPermission(reminder.title);
      setAllowed(granted);
      if (!granted) return setWanted(true);
    }
    await inventory.changeSettings({ reminderOn: on });
    setWanted(on);
    if (on && notifications.pausesUnusedApps && (await offerToStopPausing())) await openSettings();
  }

  return (
    <Card style={layout.tightStack}>
      <SwitchRow
        label={reminder.title}
        on={reminderOn}
        onChange={(on) => task.run(common.saveFailed, () => turn(on))}
      />
      <Hint>{reminder.hint}</Hint>
      {reminderOn && allowed && !failed && (
        <Text variant="detailStrong">
          {nextDay ? reminder.next(dates.day(nextDay)) : reminder.noneAhead}
        </Text>
      )}
      <Notice message={task.failure ?? (failed ? reminder.scheduleFailed : null)} />
      {wanted && !allowed && <PermissionNotice message={reminder.denied} />}
      {reminderOn && notifications.pausesUnusedApps && (
        <Row
          icon="cog-outline"
          label={reminder.pauseTitle}
          detail={reminder.pauseMessage}
          onPress={openSettings}
        />
      )}
    </Card>
  );
}
