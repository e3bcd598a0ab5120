import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/navigation/use-android-back-button';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';

const MAX_SHEET_WIDTH = 460;
const MIN_CENTERED_WINDOW_WIDTH = 600;
const ENTER_DURATION_MS = 180;

interface SheetProps {
  title: string;
  message?: string;
  /** Scrolls if the window is too short. */
  children?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Whether the backdrop, Android's Back button and the screen reader's escape gesture close the sheet. */
  isDismissible?: boolean;
  onDismiss?: () => void;
}

/** A card at the bottom of a phone and in the centre of a tablet. Present it with `useOpenSheet`. */
export function Sheet({ title, message, children, footer, isDismissible = true, onDismiss }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width >= MIN_CENTERED_WINDOW_WIDTH;
  const closeSheet = useCloseSheet();

  function dismissSheet(): void {
    if (!isDismissible) return;
    closeSheet();
    onDismiss?.();
  }

  useAndroidBackButton(dismissSheet);

  const margins = { marginTop: insets.top + SPACING.sm, marginBottom: Math.max(insets.bottom, SPACING.md) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, isCentered && styles.centeredOverlay]}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden focusable={false} onPress={dismissSheet} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={dismissSheet}
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={[styles.card, margins]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {message !== undefined && <AppText color="foregroundMuted">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  centeredOverlay: { justifyContent: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  body: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.lg },
  header: { gap: 6 },
  footer: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.xs },
}));
