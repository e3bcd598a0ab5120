import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BUTTON_HEIGHT } from '@/constants/theme';

import { MAX_STAGE_FONT_SCALE } from './stage-style';

export const LOCKED_HINT = 'Locked · Hold the lock to unlock';

/** As high as the buttons that it replaces, so that the layout does not move. */
export function StageHint({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <AppText color="foregroundMuted" maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', minHeight: BUTTON_HEIGHT, pointerEvents: 'none' },
  text: { textAlign: 'center' },
});
