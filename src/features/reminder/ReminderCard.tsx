import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useReadOnOpen } from '../../services/useReadOnOpen';
import { useInventory, useSettings } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { SwitchRow } from '../../ui/SwitchRow';
import { Hint } from '../../ui/Text';
import { useTask } from '../../ui/useTask';

export function ReminderCard() {
  const { notifications, now } = useServices();
  const { reminder, common } = useText();
  const inventory = useInventory();
  const { reminderOn } = useSettings();
  const task = useTask();
  const openedAt = useReadOnOpen(now);
  const [denied, setDenied] = useState(false);

  // The permission can be withdrawn in the phone's settings while the switch is on.
  useEffect(() => {
    if (reminderOn) void notifications.isAllowed().then((allowed) => setDenied(!allowed));
  }, [reminderOn, openedAt, notifications]);

  async function turn(on: boolean) {
    const refused = on && !(await notifications.requestPermission(reminder.title));
    setDenied(refused);
    if (!refused) await inventory.changeSettings({ reminderOn: on });
  }

  return (
    <Card>
      <SwitchRow
        label={reminder.title}
        on={reminderOn}
        onChange={(on) => task.run(common.saveFailed, () => turn(on))}
      />
      <Hint>{reminder.hint}</Hint>
      <Notice message={task.failure} />
      {denied && <PermissionNotice message={reminder.denied} />}
    </Card>
  );
}
