import { Stack } from 'expo-router';
import { useState } from 'react';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Footer, Screen } from '../../ui/Screen';
import { TaskStatus } from '../../ui/TaskStatus';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { ListReview } from './ListReview';
import { useListSource } from './useListSource';

export function BringListScreen() {
  // Kept here, so that it is still in the box after going back from the review.
  const [typed, setTyped] = useState('');
  const source = useListSource();
  return (
    <Screen>
      {source.listText === null ? (
        <ListEntryStep source={source} typed={typed} onType={setTyped} />
      ) : (
        <ListReview listText={source.listText} onCancel={source.close} />
      )}
    </Screen>
  );
}

interface Props {
  source: ReturnType<typeof useListSource>;
  typed: string;
  onType: (typed: string) => void;
}

function ListEntryStep({ source: { task, paste, openFile, check }, typed, onType }: Props) {
  const { lists, importing } = useText();
  const hasText = typed.trim() !== '';
  useLeaveGuard(hasText);

  return (
    <>
      <Stack.Screen options={{ title: lists.title }} />
      <Page>
        <Text>{lists.hint}</Text>
        <Card>
          <ButtonRow>
            <Button
              label={lists.openFile}
              icon="folder-open-outline"
              look="secondary"
              onPress={openFile}
            />
            <Button label={importing.paste} icon="content-paste" onPress={paste} />
          </ButtonRow>
          <TextField
            label={lists.textBox}
            placeholder={lists.example}
            multiline
            autoCapitalize="none"
            text={typed}
            onChangeText={onType}
          />
        </Card>
      </Page>
      <Footer>
        <TaskStatus task={task} />
        {hasText && <Button label={lists.read} onPress={() => check(typed)} />}
      </Footer>
    </>
  );
}
