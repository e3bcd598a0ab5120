import { useEffect, useState } from 'react';

import { getResendDelaySec } from '@/lib/backup/sign-in-code';

const TICK_INTERVAL_MS = 1000;

/** Counts down from the clock, so that time spent in another app counts. */
export function useResendDelaySec(requestedAt: string): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  const delaySec = getResendDelaySec(requestedAt, nowMs);
  const isCounting = delaySec > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isCounting]);

  return delaySec;
}
