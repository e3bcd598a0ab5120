import type { ReactNode } from 'react';

import { PerformanceControllerContext, useCreatePerformanceController } from '@/hooks/stage/use-performance-controller';

export function PerformanceProvider({ children }: { children: ReactNode }): ReactNode {
  const controller = useCreatePerformanceController();
  return <PerformanceControllerContext value={controller}>{children}</PerformanceControllerContext>;
}
