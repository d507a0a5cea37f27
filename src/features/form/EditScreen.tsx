import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { draftOf } from '../../domain/item/draft';
import { useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Screen } from '../../ui/Screen';
import type { FocusField } from '../item/navigation';
import { MissingScreen } from '../shell/MissingScreen';
import { ItemForm } from './ItemForm';

export function EditScreen() {
  const text = useText();
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: FocusField }>();
  // As it was on opening, so that the form stays on screen while a deleted item slides away.
  const [item] = useState(useItem(id));
  if (!item) return <MissingScreen />;

  return (
    <Screen>
      <Stack.Screen options={{ title: text.form.editTitle }} />
      <ItemForm start={draftOf(item)} item={item} focus={focus} />
    </Screen>
  );
}
