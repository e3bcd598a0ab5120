import { createContext, type ReactNode } from 'react';

import type { ColorScheme } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/platform/use-required-context';

import { useActiveColorScheme } from './use-theme';

export const SheetHostContext = createContext<((sheet: ReactNode, colorScheme: ColorScheme) => void) | null>(null);
export const CloseSheetContext = createContext<(() => void) | null>(null);
export const IsSheetClosingContext = createContext(false);

/**
 * Returns the function that presents an element that renders a `Sheet`, above every screen and any open sheet.
 * The element keeps the props it was opened with, so a sheet holds its own state and runs its own queries.
 */
export function useOpenSheet(): (sheet: ReactNode) => void {
  const pushSheet = useRequiredContext(SheetHostContext, 'SheetHostContext');
  const colorScheme = useActiveColorScheme();
  return (sheet) => pushSheet(sheet, colorScheme);
}

/** Returns the function that closes the enclosing sheet. */
export function useCloseSheet(): () => void {
  return useRequiredContext(CloseSheetContext, 'CloseSheetContext');
}
