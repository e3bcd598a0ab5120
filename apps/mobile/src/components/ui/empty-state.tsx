import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { RADIUS, SPACING } from '@/constants/theme';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

// In a shorter window, the icon would push the buttons out of view.
const MIN_WINDOW_HEIGHT_FOR_ICON = 500;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useScrollBottomPadding();
  const isIconVisible = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.topSpacer} />
        {isIconVisible && (
          <View style={styles.iconCircle}>
            <Icon icon={icon} size={36} />
          </View>
        )}
        <AppText role="heading" variant="sheetTitle" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="foregroundMuted" style={styles.text}>
            {message}
          </AppText>
        )}
        <View style={styles.actions}>{children}</View>
        <View style={styles.bottomSpacer} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  topSpacer: { flexGrow: 2 },
  bottomSpacer: { flexGrow: 3 },
  iconCircle: {
    padding: 26,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.controlFill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 240, marginTop: SPACING.lg },
}));
