import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, type ColorToken } from '@/constants/theme';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { useColors } from '@/hooks/ui/use-theme';

import { getFontSizeStyle, MAX_STAGE_FONT_SCALE } from './stage-style';

const HEIGHT = 72;
const FONT_SIZE = 26;
const ICON_SIZE = 22;

interface StageButtonProps {
  label: string;
  icon?: LucideIcon;
  fill?: ColorToken;
  disabled?: boolean;
  onPress: () => void;
}

/** The stage's one large button. */
export function StageButton({ label, icon, fill = 'foreground', ...props }: StageButtonProps): ReactNode {
  const colors = useColors();
  const scale = useStageScale();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, { minHeight: HEIGHT * scale, backgroundColor: colors[fill] }]}
    >
      {icon && <Icon icon={icon} color="background" size={ICON_SIZE * scale} isFilled />}
      <AppText
        variant="heading"
        color="background"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={getFontSizeStyle(FONT_SIZE * scale)}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
});
