import { useState, type ReactNode } from 'react';

import { NewShowRequestContext, type NewShowRequest } from '@/hooks/stage/use-new-show-request';
import { PerformanceControllerContext, useCreatePerformanceController } from '@/hooks/stage/use-performance-controller';

export function PerformanceProvider({ children }: { children: ReactNode }): ReactNode {
  const controller = useCreatePerformanceController();
  const newShowRequestState = useState<NewShowRequest | null>(null);
  return (
    <PerformanceControllerContext value={controller}>
      <NewShowRequestContext value={newShowRequestState}>{children}</NewShowRequestContext>
    </PerformanceControllerContext>
  );
}
