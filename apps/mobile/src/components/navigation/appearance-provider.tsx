import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type ColorScheme } from '@/constants/theme';
import { useServices } from '@/hooks/platform/use-services';
import { usePreference } from '@/hooks/settings/use-preference';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';

function buildNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: COLORS[colorScheme].background } };
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemSettings } = useServices();
  const [appearance] = usePreference('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    systemSettings.setAppearance(appearance);
  }, [systemSettings, appearance]);

  // The native root view is visible during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={buildNavigationTheme(colorScheme)}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
