import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useShowDetail } from '@/hooks/shows/use-show-queries';

import { ShowNotFoundScreen } from './show-not-found-screen';

interface ShowLoaderProps {
  showId: string;
  children: (show: ShowDetail) => ReactNode;
}

/** Renders the loading, failure and not-found screens of a show, and `children` once it is loaded. */
export function ShowLoader({ showId, children }: ShowLoaderProps): ReactNode {
  const showQuery = useShowDetail(showId);
  const isFocused = useIsFocused();

  if (showQuery.data) return children(showQuery.data);
  // A screen that is closing after it deleted its show is no longer focused.
  if (showQuery.data === null && isFocused) return <ShowNotFoundScreen />;
  return (
    <Screen>
      <StackHeader />
      <QueryContent query={showQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
