import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { createStylesHook } from '@/hooks/ui/use-theme';

const HEIGHT = 66;
const FONT_SIZE_PER_HEIGHT = 0.62;
const ICON_SIZE_PER_HEIGHT = 0.5;
const GAP_PER_HEIGHT = 0.12;
const PADDING_PER_HEIGHT = 0.36;

/** Large and inverted, so that a pause is recognizable from two metres. */
export function PausedBanner(): ReactNode {
  const styles = useStyles();
  const height = HEIGHT * useStageScale();
  const labelStyle = { fontSize: height * FONT_SIZE_PER_HEIGHT, lineHeight: height };
  return (
    <View style={[styles.banner, { gap: height * GAP_PER_HEIGHT, paddingHorizontal: height * PADDING_PER_HEIGHT }]}>
      <Icon icon={Pause} color="background" size={height * ICON_SIZE_PER_HEIGHT} isFilled />
      <AppText role="heading" variant="digits" color="background" allowFontScaling={false} style={labelStyle}>
        Paused
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.foreground,
  },
}));
