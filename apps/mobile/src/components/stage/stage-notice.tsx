import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getTintColor, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { MAX_STAGE_FONT_SCALE } from './stage-style';

export function StageNotice({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  // Neither iOS nor Android announces a view for its alert role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" accessible style={styles.notice}>
      <Icon icon={TriangleAlert} color="warning" />
      <AppText
        variant="secondaryStrong"
        color="warning"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
    backgroundColor: getTintColor(colors.warning),
  },
  message: { flex: 1 },
}));
