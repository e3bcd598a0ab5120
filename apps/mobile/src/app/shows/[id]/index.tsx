import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShowDetailScreen } from '@/components/shows/show-detail-screen';

export default function ShowRoute(): ReactNode {
  const { id, playJokeId } = useLocalSearchParams<{ id: string; playJokeId?: string }>();
  return <ShowDetailScreen key={id} showId={id} playJokeId={playJokeId} />;
}
