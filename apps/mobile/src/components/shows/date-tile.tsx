import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

// A larger tile would leave no width for the venue name.
const MAX_FONT_SCALE = 1.4;

export function DateTile({ timestamp }: { timestamp: string }): ReactNode {
  const styles = useStyles();
  const date = dayjs(timestamp);
  return (
    <View style={styles.tile}>
      <AppText variant="caption" color="foregroundMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.weekday}>
        {date.format('ddd')}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.format('D')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    minWidth: 52,
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  weekday: { textTransform: 'uppercase' },
}));
