import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

export interface RowTextProps {
  label: string;
  /** Shortens the label in the middle instead of wrapping it. */
  isSingleLine?: boolean;
  description?: string;
  isDestructive?: boolean;
}

/** The text of a list row or a menu item, which fills the row's remaining width. */
export function RowText({ label, isSingleLine, description, isDestructive }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <AppText
        variant="bodyMedium"
        color={isDestructive ? 'error' : 'foreground'}
        numberOfLines={isSingleLine ? 1 : undefined}
        ellipsizeMode="middle"
      >
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="secondary" color="foregroundMuted">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
