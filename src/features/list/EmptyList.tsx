import { router } from 'expo-router';
import { useText } from '../../text/TextProvider';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { PlaceChips } from '../filter/PlaceChips';
import { HistoryLink } from '../history/HistoryLink';
import { TabTitle } from '../shell/TabTitle';

export function EmptyList() {
  const { list, several } = useText();
  return (
    <Page>
      <TabTitle title={list.title} />
      <PlaceChips />
      <EmptyState icon="fridge-outline" title={list.emptyTitle} hint={list.emptyHint}>
        <Button
          label={several.title}
          icon="playlist-plus"
          onPress={() => router.navigate('/add-several')}
        />
        <TextButton label={list.moving} onPress={() => router.navigate('/transfer')} />
      </EmptyState>
      <HistoryLink />
    </Page>
  );
}
