import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { GUTTER, SPACING } from '@/constants/theme';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

// Leaves room for a field's error message between the caret and the keyboard.
const CARET_CLEARANCE = 56;

/** The scrolling body of a screen: applies the gutter and keeps the caret above the keyboard. */
export function ScreenScrollView({ contentContainerStyle, ...props }: KeyboardAwareScrollViewProps): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: GUTTER },
});
