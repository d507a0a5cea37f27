import { Tabs } from 'expo-router/js-tabs';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../text/TextProvider';
import { Icon, type IconName } from '../../ui/Icon';
import { textStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const HEIGHT_WITHOUT_LABEL = 40;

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
  const { fontScale } = useWindowDimensions();
  // iOS keeps tab labels at one size, and enlarges them on a long press.
  const labelHeight = textStyles.caption.lineHeight * (Platform.OS === 'ios' ? 1 : fontScale);
  return (
    <Tabs
      screenOptions={{
        // Each tab's title scrolls with its content, which a small phone needs the room for.
        headerShown: false,
        // The app's own, so that the second half of a double tap cannot land on a tab.
        tabBarButton: ({ ref: _ref, href: _href, ...tab }) => (
          <Touchable label={tab['aria-label'] ?? ''} {...tab} />
        ),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: {
          height: HEIGHT_WITHOUT_LABEL + labelHeight + bottom,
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
