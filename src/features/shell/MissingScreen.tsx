import { router } from 'expo-router';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';

export function MissingScreen() {
  const { trouble } = useText();
  return (
    <Page>
      <EmptyState
        icon="help-circle-outline"
        title={trouble.missingTitle}
        hint={trouble.missingHint}
      >
        <Button label={trouble.toList} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
