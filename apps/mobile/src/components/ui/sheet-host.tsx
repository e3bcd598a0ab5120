import uniqueId from 'lodash/uniqueId';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { CloseSheetContext, IsSheetClosingContext, SheetHostContext } from '@/hooks/ui/use-sheet';
import { ColorSchemeContext, useActiveColorScheme } from '@/hooks/ui/use-theme';
import { useToaster } from '@/hooks/ui/use-toaster';

import { SHEET_TRANSITION_DURATION_MS } from './sheet-frame';

interface SheetEntry {
  id: string;
  sheet: ReactNode;
  /** Set if the opener overrides the app's scheme, as the stage does. */
  colorScheme?: ColorScheme;
  /** True during the exit animation. */
  isClosing: boolean;
}

/**
 * Draws sheets as views above the navigator, not as native modals: iOS cannot present one modal while it
 * dismisses another, and a native modal would cover the toasts.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const appColorScheme = useActiveColorScheme();
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const activeId = entries.findLast((entry) => !entry.isClosing)?.id;
  const hasOpenSheet = activeId !== undefined;

  const { reserveBottomArea } = useToaster();
  useEffect(() => (hasOpenSheet ? reserveBottomArea() : undefined), [hasOpenSheet, reserveBottomArea]);

  function pushSheet(sheet: ReactNode, openerColorScheme: ColorScheme): void {
    Keyboard.dismiss();
    const colorScheme = openerColorScheme === appColorScheme ? undefined : openerColorScheme;
    const newEntry = { id: uniqueId(), sheet, colorScheme, isClosing: false };
    setEntries((currentEntries) => [...currentEntries, newEntry]);
  }

  function removeSheet(id: string): void {
    setEntries((currentEntries) => currentEntries.filter((entry) => entry.id !== id));
  }

  function closeSheet(id: string): void {
    setEntries((currentEntries) =>
      currentEntries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
    setTimeout(() => removeSheet(id), SHEET_TRANSITION_DURATION_MS);
  }

  return (
    <SheetHostContext value={pushSheet}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(({ id, sheet, colorScheme = appColorScheme, isClosing }) => (
        <View
          key={id}
          aria-hidden={id !== activeId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, isClosing && styles.closingSheet]}
        >
          <ColorSchemeContext value={colorScheme}>
            <IsSheetClosingContext value={isClosing}>
              <CloseSheetContext value={() => closeSheet(id)}>{sheet}</CloseSheetContext>
            </IsSheetClosingContext>
          </ColorSchemeContext>
        </View>
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A second tap reaches neither the sheet's controls nor the screen below it.
  closingSheet: { pointerEvents: 'box-only' },
});
