import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { draftOf, duplicateDraft, successorDraft, type Draft } from '../../domain/item/draft';
import { useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useChosenPlace } from '../filter/FilterProvider';
import type { AddParams } from '../navigation';
import { KindPicker } from '../pickers/KindPicker';
import { useInterruptedForm } from '../picture/InterruptedWork';
import { ScanStep } from '../scan/ScanStep';
import { ItemForm } from './ItemForm';

/** The form, once a label, the kind picker or another item has given it something to start from. */
export function AddScreen() {
  const text = useText();
  const params = useLocalSearchParams<AddParams>();
  const place = useChosenPlace();
  const fromItem = useDraftFromItem(params);
  const [interrupted, setInterrupted] = useState(useInterruptedForm());
  const [start, setStart] = useState(interrupted?.form?.start ?? fromItem);
  const fromLabel = params.from === 'label';

  function scanNext() {
    setInterrupted(null);
    setStart(null);
  }

  return (
    <Screen>
      {start && (
        <>
          <Stack.Screen options={{ title: text.form.addTitle }} />
          <ItemForm
            itemId={null}
            start={start}
            interrupted={interrupted?.form ? interrupted : null}
            onScanNext={fromLabel ? scanNext : undefined}
          />
        </>
      )}
      {!start && fromLabel && (
        <ScanStep
          recovered={interrupted?.photoUri ?? null}
          onConfirm={(label) => setStart(draftOf({ ...label, place }))}
        />
      )}
      {!start && !fromLabel && (
        <>
          <Stack.Screen options={{ title: text.form.chooseKind }} />
          <KindPicker
            onPick={(picked) => setStart(draftOf({ ...picked, place }))}
            header={
              <RowsCard ground="tint">
                <Row
                  tone="answer"
                  icon="playlist-plus"
                  label={text.several.title}
                  onPress={() => router.replace('/add-several')}
                />
              </RowsCard>
            }
          />
        </>
      )}
    </Screen>
  );
}

function useDraftFromItem(params: AddParams): Draft | null {
  const original = useItem(params.duplicateOf);
  const predecessor = useItem(params.successorOf);
  if (original) return duplicateDraft(original);
  return predecessor ? successorDraft(predecessor) : null;
}
