import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';

import { useColors } from '@/hooks/ui/use-theme';

import { TAB_DEFINITIONS } from './tab-definitions';

/** The system tab bar. Each tab's safe area includes the bar, so screens apply the insets themselves. */
export function TabNavigator(): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs tintColor={colors.foreground} minimizeBehavior="never" disableTransparentOnScrollEdge>
      {TAB_DEFINITIONS.map(({ routeName, label, sfSymbol }) => (
        <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sfSymbol} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
