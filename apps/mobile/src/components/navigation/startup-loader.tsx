import { BricolageGrotesque_500Medium } from '@expo-google-fonts/bricolage-grotesque/500Medium';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { DISPLAY_FONTS } from '@/constants/typography';
import { BackupControllerContext } from '@/hooks/backup/use-backup-controller';
import { DatabaseContext } from '@/hooks/database/use-database';
import { useDatabaseConnection } from '@/hooks/database/use-database-connection';

const FONT_ASSETS = {
  [DISPLAY_FONTS.medium]: BricolageGrotesque_500Medium,
  [DISPLAY_FONTS.semibold]: BricolageGrotesque_600SemiBold,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the database are ready, then provides the database. */
export function StartupLoader({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const connection = useDatabaseConnection();
  const isLoading = connection.isPending || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (connection.data) {
    return (
      <DatabaseContext value={connection.data.database}>
        <BackupControllerContext value={connection.data.backupController}>{children}</BackupControllerContext>
      </DatabaseContext>
    );
  }
  return (
    <Screen>
      <ErrorState
        title="Couldn’t open your material"
        message="It is still on this device, untouched. Check that there is free space, then try again."
        onRetry={() => void connection.refetch()}
      />
    </Screen>
  );
}
