import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { IconButton, IconButtonGroup } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { PerformedJokeList } from './performed-joke-list';
import { ShowActions } from './show-actions';
import { ShowLoader } from './show-loader';
import { ShowMenuButton } from './show-menu-button';
import { ShowNotesCard } from './show-notes-card';
import { ShowOverview } from './show-overview';

export function ShowDetailScreen({ showId }: { showId: string }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  return (
    <ShowLoader showId={showId}>
      {(show) => (
        <Screen>
          <StackHeader>
            <IconButtonGroup>
              <IconButton
                icon={Pencil}
                label="Edit show"
                variant="plain"
                onPress={() => pushScreen(`/shows/${showId}/edit`)}
              />
              <ShowMenuButton show={show} />
            </IconButtonGroup>
          </StackHeader>
          <ScreenScrollView>
            <ShowOverview show={show} />
            <ShowActions show={show} />
            {show.notes.trim() !== '' && <ShowNotesCard notes={show.notes.trim()} />}
            <PerformedJokeList show={show} />
          </ScreenScrollView>
        </Screen>
      )}
    </ShowLoader>
  );
}
