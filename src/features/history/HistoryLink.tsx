import { router } from 'expo-router';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useHistory } from './useHistory';

/** Leads to the history, once there is one. */
export function HistoryLink() {
  const text = useText();
  const count = useHistory().length;
  if (count === 0) return null;
  return (
    <RowsCard>
      <Row
        icon="history"
        label={text.history.title}
        aside={text.common.items(count)}
        onPress={() => router.navigate('/history')}
      />
    </RowsCard>
  );
}
