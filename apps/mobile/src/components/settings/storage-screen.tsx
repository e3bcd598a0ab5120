import AudioLines from 'lucide-react-native/icons/audio-lines';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { ListGroup } from '@/components/ui/list-group';
import { StaticRow } from '@/components/ui/list-group-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

export function StorageScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="What’s stored where" />
      <ScreenScrollView>
        <ListGroup title="On this device">
          <StaticRow
            icon={NotebookPen}
            iconTint="amber"
            label="Your material"
            description="Jokes, set lists, shows and Trash. They need no connection and no account."
          />
          <StaticRow
            icon={AudioLines}
            iconTint="red"
            label="Your recordings"
            description="Setlight never uploads audio or puts it in a backup. Deleting the app deletes your recordings."
          />
        </ListGroup>
        <ListGroup title="In the cloud, if you sign in" footer="Deleting your cloud account removes both.">
          <StaticRow
            icon={Cloud}
            iconTint="blue"
            label="Your latest backup"
            description="One copy of your material. It’s encrypted on the way, but whoever runs the server can read it."
          />
          <StaticRow icon={Mail} label="Your e-mail address" description="Used only to sign you in." />
        </ListGroup>
        <ListGroup title="Anywhere else">
          <StaticRow
            icon={EyeOff}
            iconTint="green"
            label="Nothing"
            description="Setlight has no ads, analytics or tracking."
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
