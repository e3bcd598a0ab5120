import { useState, type ReactNode } from 'react';

import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import type { ActivePerformance } from '@/lib/stage/active-performance';

import { StageButton } from './stage-button';

// This button replaces Start or Resume, so it must ignore the second tap of a double tap.
const ACTIVATION_DELAY_MS = 400;

export function NextJokeButton({ performance }: { performance: ActivePerformance }): ReactNode {
  const runCommand = usePerformanceCommand();
  const [mountedAtMs] = useState(() => Date.now());
  const { jokes, jokeStartSecs, targetLengthSec } = performance;
  const startedCount = jokeStartSecs.length;

  function startNextJoke(): void {
    if (Math.abs(Date.now() - mountedAtMs) < ACTIVATION_DELAY_MS) return;
    runCommand((controller) => controller.startNextJoke());
  }

  // Without jokes, the only use of the button is to restart the countdown once.
  if (jokes.length === 0 && (targetLengthSec === null || startedCount > 0)) return null;
  if (startedCount === 0) return <StageButton label="I’m on" onPress={startNextJoke} />;
  if (startedCount < jokes.length) return <StageButton label="Next bit" onPress={startNextJoke} />;
  return <StageButton label="Last bit" disabled onPress={startNextJoke} />;
}
