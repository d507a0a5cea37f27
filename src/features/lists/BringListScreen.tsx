import { Stack } from 'expo-router';
import { useState } from 'react';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ListReview } from './ListReview';
import { useListSource } from './useListSource';

export function BringListScreen() {
  const { lists, common, importing } = useText();
  const [typed, setTyped] = useState('');
  const { listText, task, paste, openFile, check, close } = useListSource();

  return (
    <Screen>
      {listText === null ? (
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
                onChangeText={setTyped}
              />
            </Card>
          </Page>
          <Footer>
            {task.busy && <Progress label={common.working} />}
            <Notice message={task.failure} />
            {typed.trim() !== '' && <Button label={lists.read} onPress={() => check(typed)} />}
          </Footer>
        </>
      ) : (
        <ListReview listText={listText} onCancel={close} />
      )}
    </Screen>
  );
}
