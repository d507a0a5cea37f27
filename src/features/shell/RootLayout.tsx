import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useText } from '../../text/TextProvider';
import { useColors } from '../../ui/theme';
import { FilterProvider } from '../filter/FilterProvider';
import { ResumeInterruptedWork } from '../picture/InterruptedWork';
import { ReminderProvider } from '../reminder/ReminderProvider';
import { Startup } from './Startup';

// Above the tab bar and the footer, so that a toast never covers Add or Save.
const TOAST_OFFSET = 132;

export function RootLayout() {
  const text = useText();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <Startup>
        <FilterProvider>
          <ReminderProvider>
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
          </ReminderProvider>
        </FilterProvider>
        <ResumeInterruptedWork />
      </Startup>
      {/* The full-window overlay would shut VoiceOver out of the app while a toast shows. */}
      <Toaster
        position="bottom-center"
        offset={TOAST_OFFSET + bottom}
        fullWindowOverlay={false}
        visibleToasts={1}
        invert
      />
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
