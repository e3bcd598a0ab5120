import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShowEditorScreen } from '@/components/shows/show-editor-screen';

export default function NewShowRoute(): ReactNode {
  const { sourceShowId } = useLocalSearchParams<{ sourceShowId?: string }>();
  return (
    <ShowEditorScreen
      showId={null}
      sourceShowId={sourceShowId}
      autoFocusField={sourceShowId ? undefined : 'venueName'}
    />
  );
}
