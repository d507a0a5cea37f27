import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from './theme';

/** Keeps a pushed screen or a sheet clear of the keyboard and the home bar. */
export function Screen({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  // It ends at the window's foot, so whatever it does not fill is the header above it.
  const distanceFromTop = windowHeight - height;

  return (
    <View
      style={[layout.fill, { paddingBottom: bottom }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {/* Padding on Android too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={distanceFromTop}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});
