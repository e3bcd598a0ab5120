import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddJokesScreen } from '@/components/shows/add-jokes-screen';

export default function AddJokesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AddJokesScreen key={id} showId={id} />;
}
