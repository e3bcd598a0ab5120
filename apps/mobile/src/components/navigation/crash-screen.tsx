import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

import { AppearanceProvider } from './appearance-provider';
import { StackHeader } from './stack-header';

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorState title="Something went wrong" message="Your material is safe." onRetry={() => void retry()} />;
}

/** Replaces one screen whose render throws. The rest of the app keeps running. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout, providers included, when a render outside the screens throws. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Screen>
        <CrashMessage {...props} />
      </Screen>
    </AppearanceProvider>
  );
}
