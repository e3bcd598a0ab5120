import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SetListEditorScreen } from '@/components/set-lists/set-list-editor-screen';

export default function SetListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SetListEditorScreen key={id} setListId={id} />;
}
