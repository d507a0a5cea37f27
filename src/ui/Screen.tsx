import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useColors } from './theme';

/** Keeps a pushed screen or a sheet clear of the home bar. */
export function Screen({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[layout.fill, { paddingBottom: bottom }]}>{children}</View>;
}

/** Keeps a tab, whose title scrolls with its content, clear of the status bar. */
export function TabScreen({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return <View style={[layout.fill, { paddingTop: top }]}>{children}</View>;
}

/** A screen's main actions. They ride up on the keyboard, which covers the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[layout.footer, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardStickyView>
  );
}
