import type { SetList } from '@setlight/schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatDuration } from '@/lib/duration';
import { describeTargetDifference } from '@/lib/set-length';

import { TargetDifferenceBadge } from './target-difference-badge';

// The digits are already far larger than body text.
const MAX_DIGITS_FONT_SCALE = 1.4;

interface SetLengthValueProps {
  setList: SetList;
  lengthSec: number;
  isCompact: boolean;
  onEditManualLength: () => void;
}

/** The set's length, which is a button in manual mode, and its difference from the target. */
export function SetLengthValue({ setList, lengthSec, isCompact, onEditManualLength }: SetLengthValueProps): ReactNode {
  const { lengthMode, targetLengthSec } = setList;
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

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {lengthMode === 'manual' ? (
        <Touchable aria-label={`Manual length ${lengthText}`} onPress={onEditManualLength} style={styles.button}>
          {digits}
          <Icon icon={ChevronDown} color="link" size={18} />
        </Touchable>
      ) : (
        digits
      )}
      {targetLengthSec !== null && (
        <View accessible aria-label={describeTargetDifference(lengthSec - targetLengthSec)}>
          <TargetDifferenceBadge differenceSec={lengthSec - targetLengthSec} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  compactRow: { columnGap: 6 },
  button: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
});
