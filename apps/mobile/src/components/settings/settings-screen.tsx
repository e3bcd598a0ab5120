import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

export function SettingsScreen(): ReactNode {
  const { pushScreen } = useScreenNavigation();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <ListGroup title="App">
          <ButtonRow icon={SunMoon} label="Appearance" onPress={() => pushScreen('/settings/appearance')} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
