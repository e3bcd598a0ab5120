import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JokeHistoryScreen } from '@/components/jokes/history/joke-history-screen';

export default function JokeHistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JokeHistoryScreen key={id} jokeId={id} />;
}
