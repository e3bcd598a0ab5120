import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { StageScreen } from '@/components/stage/stage-screen';

export default function StageRoute(): ReactNode {
  const { mode, showId } = useLocalSearchParams<{ mode?: string; showId?: string }>();
  if (mode !== 'recorder' && mode !== 'timer') return <NotFoundScreen />;
  return <StageScreen mode={mode} showId={showId ?? null} />;
}
