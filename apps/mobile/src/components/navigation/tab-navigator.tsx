import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { CAPSULE_TAB_BAR_HEIGHT, CapsuleTabBar } from './capsule-tab-bar';
import { TAB_DEFINITIONS } from './tab-definitions';

/** Android's tabs. The capsule is added to the screens' bottom safe area, as iOS does for its own tab bar. */
export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + SPACING.sm;

  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: bottomOffset + CAPSULE_TAB_BAR_HEIGHT }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <CapsuleTabBar {...tabBarProps} bottomOffset={bottomOffset} />}
      >
        {TAB_DEFINITIONS.map(({ routeName, label }) => (
          <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
