import { router } from 'expo-router';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { HistoryLink } from '../history/HistoryLink';

export function EmptyList() {
  const text = useText();
  return (
    <Page>
      <EmptyState icon="fridge-outline" title={text.list.emptyTitle} hint={text.list.emptyHint}>
        <TextButton label={text.list.moving} onPress={() => router.navigate('/transfer')} />
      </EmptyState>
      <HistoryLink />
    </Page>
  );
}
