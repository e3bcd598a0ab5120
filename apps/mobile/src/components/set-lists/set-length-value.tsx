import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { formatDuration } from '@/lib/duration';

// The digits are already far larger than body text.
const MAX_DIGITS_FONT_SCALE = 1.4;

interface SetLengthValueProps {
  lengthSec: number;
  isCompact: boolean;
  /** Present in manual mode, where the length is a button. */
  onEdit?: () => void;
}

export function SetLengthValue({ lengthSec, isCompact, onEdit }: SetLengthValueProps): ReactNode {
  const lengthText = formatDuration(lengthSec);
  const digits = (
    <AppText
      variant={isCompact ? 'screenTitle' : 'digits'}
      maxFontSizeMultiplier={MAX_DIGITS_FONT_SCALE}
      aria-label={`Set length ${lengthText}`}
      isTabular
    >
      {lengthText}
    </AppText>
  );
  if (!onEdit) return digits;

  return (
    <Touchable aria-label={`Manual length ${lengthText}`} onPress={onEdit} style={styles.button}>
      {digits}
      <Icon icon={ChevronDown} color="link" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
});
