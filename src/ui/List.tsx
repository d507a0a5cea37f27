import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { layout } from './theme';

// A search or a save reorders the rows. Following one of them would scroll the top out of view.
const STAY_PUT = { disabled: true };

/** A virtualised page. Never give it deferred data: FlashList crashes if a render is interrupted. */
export function List<Entry>(props: FlashListProps<Entry>) {
  return (
    <FlashList
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={STAY_PUT}
      {...props}
    />
  );
}
