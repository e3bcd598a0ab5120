import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
