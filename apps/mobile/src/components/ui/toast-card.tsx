import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';
import type { ToastContent } from '@/hooks/ui/use-toaster';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton } from './text-button';

const TONE_ICONS = {
  info: { icon: Info, color: 'foregroundMuted' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

interface ToastCardProps {
  content: ToastContent;
  onHide: () => void;
}

export function ToastCard({ content: { message, tone = 'info', action }, onHide }: ToastCardProps): ReactNode {
  const styles = useStyles();

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View role="status" style={styles.card}>
      <Icon {...TONE_ICONS[tone]} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {/* Without cancelable={false}, the toast's swipe responder takes any tap that moves on iOS. */}
      {action && <TextButton label={action.label} cancelable={false} onPress={handleActionPress} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 460,
    minHeight: BUTTON_HEIGHT,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
