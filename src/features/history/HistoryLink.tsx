import { router } from 'expo-router';
import { useItems, useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';

/** Leads to the history, once there is one. */
export function HistoryLink() {
  const text = useText();
  const replacedCount = useItems().length - useItemsInUse().length;
  if (replacedCount === 0) return null;
  return (
    <RowsCard>
      <Row
        icon="history"
        label={text.history.title}
        detail={text.common.items(replacedCount)}
        onPress={() => router.navigate('/history')}
      />
    </RowsCard>
  );
}
