import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { countCharacters, formatCount, formatInteger } from '@/lib/text';

import { AppText } from './app-text';

const COUNTER_THRESHOLD_RATIO = 0.9;

interface FieldMessageProps {
  errorMessage?: string;
  text?: string;
  /** Adds a counter near this limit and a message over it. The input accepts more, so that nothing is cut. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
}

export function FieldMessage({
  errorMessage,
  text = '',
  characterLimit = Infinity,
  style,
}: FieldMessageProps): ReactNode {
  useAnnouncement(errorMessage);
  const characterCount = countCharacters(text);
  const isCounterVisible = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO;
  if (!errorMessage && !isCounterVisible) return null;

  const excessCount = characterCount - characterLimit;
  const isOverLimit = excessCount > 0;
  return (
    <View style={[styles.row, style]}>
      <AppText role="alert" variant="secondary" color="error" style={styles.message}>
        {errorMessage ?? (isOverLimit && `Too long by ${formatCount(excessCount, 'character')}.`)}
      </AppText>
      {isCounterVisible && (
        <AppText variant="secondary" color={isOverLimit ? 'error' : 'foregroundMuted'} isTabular>
          {`${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  message: { flexGrow: 1, flexShrink: 1 },
});
