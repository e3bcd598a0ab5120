import uniqueId from 'lodash/uniqueId';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { CloseSheetContext, SheetHostContext } from '@/hooks/ui/use-sheet';
import { ColorSchemeContext, useActiveColorScheme } from '@/hooks/ui/use-theme';

interface SheetEntry {
  id: string;
  sheet: ReactNode;
  /** Set if the opener overrides the app's scheme, as the stage does. */
  colorScheme?: ColorScheme;
}

/**
 * Draws sheets as views above the navigator, not as native modals: iOS cannot present one modal while it
 * dismisses another, and a native modal would cover the toasts.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const appColorScheme = useActiveColorScheme();
  const [entries, setEntries] = useState<SheetEntry[]>([]);

  function pushSheet(sheet: ReactNode, openerColorScheme: ColorScheme): void {
    Keyboard.dismiss();
    const colorScheme = openerColorScheme === appColorScheme ? undefined : openerColorScheme;
    const newEntry = { id: uniqueId(), sheet, colorScheme };
    setEntries((currentEntries) => [...currentEntries, newEntry]);
  }

  function removeSheet(id: string): void {
    setEntries((currentEntries) => currentEntries.filter((entry) => entry.id !== id));
  }

  return (
    <SheetHostContext value={pushSheet}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(({ id, sheet, colorScheme = appColorScheme }, index) => (
        <View key={id} aria-hidden={index < entries.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          <ColorSchemeContext value={colorScheme}>
            <CloseSheetContext value={() => removeSheet(id)}>{sheet}</CloseSheetContext>
          </ColorSchemeContext>
        </View>
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
