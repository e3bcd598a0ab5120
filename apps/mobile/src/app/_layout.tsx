import type { ReactNode } from 'react';

import { AutomaticBackup } from '@/components/backup/automatic-backup';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { RootProviders } from '@/components/navigation/root-providers';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

// A deep link opens above the tabs, so Back returns to them.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <RootNavigator />
      <AutomaticBackup />
    </RootProviders>
  );
}
