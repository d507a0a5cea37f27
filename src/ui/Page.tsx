import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { layout } from './theme';

export type Scroller = KeyboardAwareScrollViewRef;

// Room for the footer, which rides on the keyboard, and for the field's error.
const CLEARANCE = 104;

/** Keeps a field of its own above the keyboard. A field in a sheet over it leaves it alone. */
export function FieldScroller(props: KeyboardAwareScrollViewProps & { ref?: Ref<Scroller> }) {
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      {...props}
      // In the default mode, the part of a page that the keyboard uncovers cannot be dragged.
      mode="layout"
      bottomOffset={CLEARANCE * Math.min(1.5, fontScale)}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function Page({ children, scrollRef }: { children: ReactNode; scrollRef?: Ref<Scroller> }) {
  return (
    <FieldScroller ref={scrollRef}>
      <View style={[layout.page, layout.stack]}>{children}</View>
    </FieldScroller>
  );
}
