import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JokeEditorScreen } from '@/components/jokes/joke-editor-screen';

export default function JokeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JokeEditorScreen key={id} jokeId={id} />;
}
