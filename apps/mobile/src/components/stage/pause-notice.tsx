import type { ReactNode } from 'react';

import type { PauseReason } from '@/lib/stage/active-performance';

import { StageNotice } from './stage-notice';

const EXPLANATIONS = {
  background: 'You left Setlight or locked the screen.',
  interruption: 'A call or another app took the microphone.',
  failure: 'The microphone stopped, or storage ran out.',
};

export function PauseNotice({ reason }: { reason: PauseReason }): ReactNode {
  if (reason === 'user') return null;
  return <StageNotice message={`${EXPLANATIONS[reason]} Your audio so far is kept.`} />;
}
