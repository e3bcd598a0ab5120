import type { ReactNode } from 'react';

import { JokeEditorScreen } from '@/components/jokes/joke-editor-screen';

export default function NewJokeRoute(): ReactNode {
  return <JokeEditorScreen jokeId={null} />;
}
