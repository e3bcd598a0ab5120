import FileInput from 'lucide-react-native/icons/file-input';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { BackupFileGroup } from '@/components/backup/backup-file-group';
import { CloudBackupGroup } from '@/components/backup/cloud-backup-group';
import { TabHeader } from '@/components/navigation/tab-header';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { AboutGroup } from './about-group';

export function SettingsScreen(): ReactNode {
  const { pushScreen } = useScreenNavigation();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <CloudBackupGroup />
        <ListGroup title="Your material">
          <ButtonRow
            icon={Mail}
            iconTint="blue"
            label="Export by e-mail"
            onPress={() => pushScreen('/settings/export')}
          />
          <ButtonRow icon={FileInput} iconTint="amber" label="Import bits" onPress={() => pushScreen('/import')} />
          <ButtonRow icon={Trash} iconTint="red" label="Trash" onPress={() => pushScreen('/settings/trash')} />
        </ListGroup>
        <BackupFileGroup />
        <ListGroup title="App">
          <ButtonRow icon={Lightbulb} iconTint="amber" label="On stage" onPress={() => pushScreen('/settings/stage')} />
          <ButtonRow icon={SunMoon} label="Appearance" onPress={() => pushScreen('/settings/appearance')} />
        </ListGroup>
        <AboutGroup />
      </ScreenScrollView>
    </Screen>
  );
}
