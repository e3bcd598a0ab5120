import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { BottomFade } from './bottom-fade';
import { TAB_DEFINITIONS } from './tab-definitions';

export const CAPSULE_TAB_BAR_HEIGHT = 62;

// Four labels share the width of a phone. The system tab bars do not scale further either.
const MAX_LABEL_FONT_SCALE = 1.3;

interface CapsuleTabBarProps extends BottomTabBarProps {
  bottomOffset: number;
}

export function CapsuleTabBar({ state, emitter, navigateToTab, bottomOffset }: CapsuleTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(routeKey: string): void {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <View style={[styles.overlay, { paddingBottom: bottomOffset }]}>
      <BottomFade />
      <View role="tablist" style={styles.capsule}>
        {TAB_DEFINITIONS.map(({ routeName, label, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'foreground' : 'foregroundMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              isRepeatable
              onPress={() => selectTab(route.key)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} size={22} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.xl,
    paddingHorizontal: 20,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 420,
    minHeight: CAPSULE_TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.tabBar,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, borderRadius: RADIUS.capsule },
  selectedTab: { backgroundColor: colors.surfaceActive },
}));
