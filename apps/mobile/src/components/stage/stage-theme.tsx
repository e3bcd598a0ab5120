import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorSchemeContext } from '@/hooks/ui/use-theme';

/** Makes `children` and the sheets that they open dark, whatever the app's appearance. */
export function StageTheme({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}
