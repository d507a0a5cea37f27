import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { draftOf, duplicateDraft, successorDraft, type Draft } from '../../domain/item/draft';
import { useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Screen } from '../../ui/Screen';
import type { AddParams } from '../item/navigation';
import { KindPicker } from '../pickers/KindPicker';
import { ScanStep } from '../scan/ScanStep';
import { ItemForm } from './ItemForm';

/** The form, once a label, the kind picker or another item has given it something to start from. */
export function AddScreen() {
  const text = useText();
  const params = useLocalSearchParams<AddParams>();
  const [start, setStart] = useState(useDraftFromItem(params));
  const fromLabel = params.from === 'label';

  return (
    <Screen>
      {start && (
        <>
          <Stack.Screen options={{ title: text.form.addTitle }} />
          <ItemForm start={start} item={null} startsUnsaved={fromLabel} />
        </>
      )}
      {!start && fromLabel && <ScanStep onConfirm={(label) => setStart(draftOf(label))} />}
      {!start && !fromLabel && (
        <>
          <Stack.Screen options={{ title: text.form.chooseKind }} />
          <KindPicker onPick={(kindId) => setStart(draftOf({ kindId }))} />
        </>
      )}
    </Screen>
  );
}

function useDraftFromItem({ duplicateOf, successorOf }: AddParams): Draft | null {
  const original = useItem(duplicateOf);
  const predecessor = useItem(successorOf);
  if (original) return duplicateDraft(original);
  return predecessor ? successorDraft(predecessor) : null;
}
