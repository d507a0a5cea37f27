import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../text/TextProvider';
import { Icon, type IconName } from '../../ui/Icon';
import { textStyles, useColors } from '../../ui/theme';

// Taller than the default, to fit labels that can be read without glasses.
const TAB_BAR_HEIGHT = 58;

function tabOptions(label: string, icon: IconName, title = label) {
  return {
    title,
    tabBarLabel: label,
    // The default is partly in English, whatever the phone's language.
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function TabsLayout() {
  const text = useText();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: textStyles.figure,
        // The header's height is fixed, and the title is already large.
        headerTitleAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          borderTopWidth: 0,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={tabOptions(text.list.tab, 'format-list-bulleted', text.list.title)}
      />
      <Tabs.Screen name="plan" options={tabOptions(text.plan.title, 'chart-gantt')} />
      <Tabs.Screen name="settings" options={tabOptions(text.settings.title, 'cog-outline')} />
    </Tabs>
  );
}
