import { router } from 'expo-router';
import { View } from 'react-native';
import { isBackupDue } from '../../domain/transfer/backupDue';
import { useToday } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { useInventory, useItems, useSettings } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { IconButton, Link } from '../../ui/Link';
import { layout } from '../../ui/theme';
import { useAttempt } from '../../ui/useAttempt';

/** The phone holds the only copy, so changes that have gone long without a backup get one row. */
export function BackupPrompt() {
  const { now } = useServices();
  const { list, common } = useText();
  const inventory = useInventory();
  const attempt = useAttempt();
  const isDue = isBackupDue(useItems().length, useSettings().backupWaitingSince, useToday());
  if (!isDue) return null;

  const putOff = () => inventory.changeSettings({ backupWaitingSince: now().toISOString() });

  return (
    <View style={layout.tightRow}>
      <View style={layout.fill}>
        <Link
          icon="content-save-outline"
          label={list.backupDue}
          onPress={() => router.navigate('/transfer')}
        />
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={list.putOff}
        onPress={() => attempt(common.saveFailed, putOff)}
      />
    </View>
  );
}
