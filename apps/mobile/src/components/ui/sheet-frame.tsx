import { use, useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/navigation/use-android-back-button';
import { IsSheetClosingContext, useCloseSheet } from '@/hooks/ui/use-sheet';
import { useSwipeToDismiss } from '@/hooks/ui/use-swipe-to-dismiss';
import { createStylesHook } from '@/hooks/ui/use-theme';

export const SHEET_TRANSITION_DURATION_MS = 220;

const TRANSITION_TIMING = { duration: SHEET_TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const TRANSITION_DISTANCE = 64;
const MAX_SHEET_WIDTH = 460;
const MIN_CENTERED_WINDOW_WIDTH = 600;

export interface SheetFrameProps {
  title: string;
  /** Whether the scrim, a downward swipe, Android's Back button and the screen reader's escape gesture close it. */
  isDismissible?: boolean;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** Positions, animates and dismisses the card of a `Sheet`. */
export function SheetFrame({ title, isDismissible = true, onDismiss, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width >= MIN_CENTERED_WINDOW_WIDTH;
  const isClosing = use(IsSheetClosingContext);
  const closeSheet = useCloseSheet();

  function dismissSheet(): void {
    if (!isDismissible || isClosing) return;
    closeSheet();
    onDismiss?.();
  }

  useAndroidBackButton(dismissSheet);
  const { panGesture, dragOffset } = useSwipeToDismiss(isDismissible, dismissSheet);

  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(isClosing ? 0 : 1, TRANSITION_TIMING)), [opacity, isClosing]);
  const scrimAnimation = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const cardAnimation = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: dragOffset.get() + (1 - opacity.get()) * TRANSITION_DISTANCE }],
  }));

  // The card extends into the bottom inset, so that it covers the screen's bottom button. Its content does not.
  const cardInsets = { marginTop: insets.top + SPACING.sm, paddingBottom: Math.max(insets.bottom - SPACING.xl, 0) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, isCentered && styles.centeredOverlay]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimAnimation]}>
        <Pressable aria-hidden focusable={false} onPress={dismissSheet} style={styles.scrim} />
      </Animated.View>
      <GestureDetector gesture={panGesture}>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal={!isClosing}
          onAccessibilityEscape={dismissSheet}
          style={[styles.card, cardInsets, cardAnimation]}
        >
          <View style={styles.topEdge}>{isDismissible && !isCentered && <View style={styles.dragIndicator} />}</View>
          {children}
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  centeredOverlay: { justifyContent: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  topEdge: { alignItems: 'center', justifyContent: 'center', height: 20 },
  dragIndicator: { width: 36, height: 5, borderRadius: RADIUS.capsule, backgroundColor: colors.separator },
}));
