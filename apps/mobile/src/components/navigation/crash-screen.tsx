import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

import { AppearanceProvider } from './appearance-provider';

/** Replaces the root layout, providers included, when a render throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Screen>
        <ErrorState title="Something went wrong" message="Your material is safe." onRetry={() => void retry()} />
      </Screen>
    </AppearanceProvider>
  );
}
