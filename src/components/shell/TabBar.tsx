import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { color, growth, size, space } from '@/theme';

export const TABS = [
  { route: 'index', label: 'Log', icon: 'list', testID: 'tab-log' },
  { route: 'prs', label: 'PRs', icon: 'trophy', testID: 'tab-prs' },
  { route: 'trends', label: 'Trends', icon: 'stats-chart', testID: 'tab-trends' },
  { route: 'settings', label: 'Settings', icon: 'settings', testID: 'tab-settings' },
] as const satisfies { icon: IconName; [other: string]: string }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function open(name: string) {
    // The event lets a list scroll to its top when its own tab is tapped again.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon, testID }) => {
        const active = state.routes[state.index]?.name === route;
        const tone = active ? 'activeTab' : 'muted';
        return (
          <Pressable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={() => open(route)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            testID={testID}
          >
            <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={size.iconLarge} />
            <Text face="tiny" tone={tone} maxFontSizeMultiplier={growth.tight}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: color.card,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, outlineOffset: -2 },
  pressed: { backgroundColor: color.fill },
});
