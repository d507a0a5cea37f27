import { router, Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StyleSheet } from 'react-native';
import { groupBy } from '../../domain/groupBy';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAskToDiscard } from '../../ui/useLeaveGuard';
import { LineCard } from './LineCard';
import { standingOf } from './reviewLines';
import { useListReview } from './useListReview';

/** Accounts for every line of a list, adds those that are ready, and can take just those back. */
export function ListReview({ listText, onCancel }: { listText: string; onCancel: () => void }) {
  const { lists, several, importing, common } = useText();
  const { lines, added, task, isEdited, change, repeat, add, undo } = useListReview(listText);
  const askToDiscard = useAskToDiscard(isEdited);
  usePreventRemove(added === null, () => void askToDiscard(onCancel));

  const counts = groupBy(lines, standingOf);
  const count = (standing: ReturnType<typeof standingOf>) => counts.get(standing)?.length ?? 0;
  const firstLeftOut = lines.find(({ leftOut }) => leftOut !== null);

  return (
    <>
      <Stack.Screen options={{ title: lists.reviewTitle }} />
      {added ? (
        <Page>
          <EmptyState icon="check" title={several.added(added.length)} hint={lists.undoHint} />
        </Page>
      ) : (
        <List
          data={lines}
          keyExtractor={({ id }) => String(id)}
          ListHeaderComponent={
            <Text style={styles.summary}>
              {lists.summary(lines.length, count('ready'), count('needsYou'), count('leftOut'))}
            </Text>
          }
          renderItem={({ item: line }) => (
            <>
              {line === firstLeftOut && <SectionTitle>{lists.leftOut}</SectionTitle>}
              <LineCard key={line.id} line={line} onChange={change} onRepeat={() => repeat(line)} />
            </>
          )}
        />
      )}
      <Footer>
        <Notice message={task.failure} />
        {added ? (
          <ButtonRow>
            <Button
              label={importing.undo}
              icon="undo"
              look="secondary"
              onPress={() => task.run(common.saveFailed, () => undo(added))}
            />
            <Button label={importing.showList} onPress={() => router.dismissTo('/')} />
          </ButtonRow>
        ) : (
          <Button
            label={several.add(count('ready'))}
            disabled={count('ready') === 0}
            onPress={() => task.run(common.saveFailed, add)}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.m } });
