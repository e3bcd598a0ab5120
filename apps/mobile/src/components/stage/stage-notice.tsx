import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getTintColor, RADIUS, SPACING } from '@/constants/theme';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { getFontSizeStyle, MAX_STAGE_FONT_SCALE } from './stage-style';

const FONT_SIZE = 14;

export function StageNotice({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const scale = Math.max(1, useStageScale());
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.notice}>
      <Icon icon={TriangleAlert} color="warning" />
      <AppText
        variant="secondaryStrong"
        color="warning"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={[styles.message, getFontSizeStyle(FONT_SIZE * scale)]}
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
