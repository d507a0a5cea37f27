import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  changesNothing,
  IMPORT_MODES,
  planImport,
  updatedCount,
  type ImportMode,
  type ImportPlan,
  type Picks,
} from '../../domain/transfer/planImport';
import { useServices } from '../../services/ServicesContext';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { TaskStatus } from '../../ui/TaskStatus';
import { Heading, Hint, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import type { Task } from '../../ui/useTask';
import { PreviewLine } from './PreviewLine';
import { previewRows } from './previewRows';
import { SkippedCard } from './SkippedCard';
import type { Previewed } from './useImport';

interface Props {
  previewed: Previewed;
  task: Task;
  onApply: (mode: ImportMode, plan: ImportPlan) => void;
  onCancel: () => void;
}

/** Names all that an import would add, change and remove, before it does any of it. */
export function Preview({
  previewed: { phone, incoming, isUndo },
  task,
  onApply,
  onCancel,
}: Props) {
  const { now } = useServices();
  const { importing, common } = useText();
  const [mode, setMode] = useState<ImportMode>(isUndo ? 'replace' : 'merge');
  const [picksByMode, setPicksByMode] = useState<Partial<Record<ImportMode, Picks>>>({});
  const picks = picksByMode[mode];
  const plan = useMemo(
    () => planImport(phone, incoming, mode, picks),
    [phone, incoming, mode, picks],
  );
  // Going back to an empty phone is a fair wish. An export with nothing usable is a mistake.
  const isUsable = incoming.items.length > 0 || isUndo;
  const rows = useMemo(() => (isUsable ? previewRows(plan) : []), [isUsable, plan]);

  // Back closes the preview. In the middle of an import it waits, so that the result is seen.
  usePreventRemove(true, () => {
    if (!task.busy) onCancel();
  });

  function pickOtherSide(id: string) {
    const ids = new Set(picks?.ids);
    if (!ids.delete(id)) ids.add(id);
    setPicksByMode({ ...picksByMode, [mode]: { ids, at: now() } });
  }

  const header = (
    <View style={layout.stack}>
      <Heading variant="title">
        {importing.summary(incoming.items.length, plan.photosMissing)}
      </Heading>
      {plan.photosMissing > 0 && incoming.photos === null && <Hint>{importing.photosHint}</Hint>}
      {incoming.skipped.length > 0 && <SkippedCard skipped={incoming.skipped} />}
      {isUsable ? (
        <>
          {!isUndo && (
            <Segments
              values={IMPORT_MODES}
              labels={importing.modes}
              selected={mode}
              onSelect={setMode}
            />
          )}
          <Text>{isUndo ? importing.goBackHint : importing.modeHints[mode]}</Text>
          <Text variant="bodyStrong">
            {changesNothing(plan)
              ? importing.noChange
              : importing.effect(plan.added.length, updatedCount(plan), plan.removed.length)}
          </Text>
        </>
      ) : (
        <Notice tone="warning" message={importing.nothingUsable} />
      )}
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title: isUndo ? importing.undo : importing.title }} />
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <PreviewLine row={row} mode={mode} onPickOtherSide={pickOtherSide} />
        )}
        ListHeaderComponent={header}
      />
      <Footer>
        <TaskStatus task={task} />
        <ButtonRow>
          <Button label={common.cancel} look="secondary" disabled={task.busy} onPress={onCancel} />
          {isUsable && (
            <Button
              label={isUndo ? importing.undo : importing.modes[mode]}
              look={mode === 'merge' ? 'primary' : 'danger'}
              disabled={task.busy || changesNothing(plan)}
              onPress={() => onApply(mode, plan)}
            />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}
