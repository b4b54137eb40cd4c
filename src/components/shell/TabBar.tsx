import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, maxTextScales, sizes, space } from '@/theme';

export const TABS = [
  { name: 'index', title: 'Today', icon: 'sunny' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar' },
  { name: 'forecast', title: 'Forecast', icon: 'trending-up' },
  { name: 'insights', title: 'Insights', icon: 'stats-chart' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const satisfies { name: string; title: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRoute = state.routes[state.index];

  function selectTab(name: string): void {
    // Pressing the active tab scrolls its screen to the top through this event.
    if (name === activeRoute?.name) {
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.inline) }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const isActive = name === activeRoute?.name;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            onPress={() => selectTab(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} color={color} size={23} />
            <AppText
              variant="tinyStrong"
              color={color}
              maxFontSizeMultiplier={maxTextScales.graphic}
            >
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget + space.tight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  pressed: { opacity: 0.6 },
});
