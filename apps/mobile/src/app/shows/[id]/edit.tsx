import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShowEditorScreen } from '@/components/shows/show-editor-screen';

export default function EditShowRoute(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: 'notes' }>();
  return <ShowEditorScreen key={id} showId={id} autoFocusField={focus} />;
}
