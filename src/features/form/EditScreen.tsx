import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { draftOf } from '../../domain/item/draft';
import { useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Screen } from '../../ui/Screen';
import type { EditParams } from '../navigation';
import { useInterruptedForm } from '../picture/InterruptedWork';
import { MissingScreen } from '../shell/MissingScreen';
import { ItemForm } from './ItemForm';

export function EditScreen() {
  const text = useText();
  const { id, focus } = useLocalSearchParams<EditParams & { id: string }>();
  const interrupted = useInterruptedForm();
  // As it was on opening, so that the form stays on screen while a deleted item slides away.
  const [item] = useState(useItem(id));
  if (!item) return <MissingScreen />;

  return (
    <Screen>
      <Stack.Screen options={{ title: text.form.editTitle }} />
      <ItemForm itemId={id} start={draftOf(item)} focus={focus} interrupted={interrupted} />
    </Screen>
  );
}
