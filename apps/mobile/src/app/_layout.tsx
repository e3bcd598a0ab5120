import type { ReactNode } from 'react';

import { AutomaticBackup } from '@/components/backup/automatic-backup';
import { CrashScreen, RootCrashScreen } from '@/components/navigation/crash-screen';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { RootProviders } from '@/components/navigation/root-providers';

export const ErrorBoundary = RootCrashScreen;

export const unstable_settings = {
  // A deep link opens above the tabs, so Back returns to them.
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <RootNavigator />
      <AutomaticBackup />
    </RootProviders>
  );
}
