export type TimeWarning = 'none' | 'nearTarget' | 'overTarget';

/** A `warningOffsetSec` of 0 disables `nearTarget`. */
export function getTimeWarning(remainingSec: number | null, warningOffsetSec: number): TimeWarning {
  if (remainingSec === null) return 'none';
  if (remainingSec < 0) return 'overTarget';
  return warningOffsetSec > 0 && remainingSec <= warningOffsetSec ? 'nearTarget' : 'none';
}
