import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { layout, space } from './theme';

interface Props {
  children: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling page. It brings the focused field above the keyboard, which iOS does not always do. */
export function Page({ children, scrollRef }: Props) {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal(_left: number, top: number, _width: number, height: number) {
      const y = top + height + space.xl - visible.current.height;
      if (y > visible.current.top) scroll.current?.scrollTo({ y });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // A field on another page cannot be measured against this one, and is left alone.
      if (content.current)
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal);
    });
    return () => subscription.remove();
  }, [scroll]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => (visible.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => (visible.current.height = event.nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={[layout.page, layout.stack]}>
        {children}
      </View>
    </ScrollView>
  );
}
