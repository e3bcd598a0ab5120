import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { StageScreen } from '@/components/stage/stage-screen';

export default function StageRoute(): ReactNode {
  const { mode, showId } = useLocalSearchParams<{ mode?: string; showId?: string }>();
  return mode === 'timer' && showId ? <StageScreen showId={showId} /> : <NotFoundScreen />;
}
