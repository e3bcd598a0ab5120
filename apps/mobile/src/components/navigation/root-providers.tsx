import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ProgressBar } from '@/components/ui/progress-bar';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast-host';
import { createQueryClient } from '@/hooks/database/query-client';

import { AppearanceProvider } from './appearance-provider';
import { StartupLoader } from './startup-loader';

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppearanceProvider>
              <ToastHost>
                <StartupLoader>
                  <SheetHost>{children}</SheetHost>
                </StartupLoader>
              </ToastHost>
              <ProgressBar />
            </AppearanceProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
