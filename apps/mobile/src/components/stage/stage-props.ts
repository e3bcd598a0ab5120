import type { PerformanceSetup } from '@/lib/stage/active-performance';

/** The props of `RecorderStage` and `TimerStage`. */
export interface StageProps {
  setup: PerformanceSetup;
  onTargetChange: (targetLengthSec: number | null) => void;
  /** Called once the performance and its show are stored. */
  onStarted: () => void;
}
