import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { Toaster } from 'sonner-native';
import { useText } from '../../text/TextProvider';
import { useColors } from '../../ui/theme';
import { PlaceFilterProvider } from '../item/PlaceFilter';
import { ReminderScheduler } from '../reminder/ReminderScheduler';
import { Startup } from './Startup';

export function RootLayout() {
  const text = useText();
  const colors = useColors();
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <Startup>
        <PlaceFilterProvider>
          <Stack
            screenOptions={{
              title: '',
              headerShadowVisible: false,
              headerTintColor: colors.accent,
              headerTitleStyle: { color: colors.text },
              headerBackTitle: text.common.back,
              // The long-press menu would jump past the question about unsaved changes.
              headerBackButtonMenuEnabled: false,
            }}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </PlaceFilterProvider>
        <ReminderScheduler />
      </Startup>
      <Toaster position="bottom-center" />
    </ThemeProvider>
  );
}

function useNavigationTheme(): Theme {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text, track } = useColors();
  return {
    ...base,
    colors: { ...base.colors, primary: accent, background, card: background, text, border: track },
  };
}
