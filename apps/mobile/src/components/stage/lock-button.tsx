import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';

const UNLOCK_DELAY_MS = 700;
const UNLOCK_ACTION = { name: 'unlock', label: 'Unlock' };

export interface LockProps {
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
}

/** A tap locks; only a long press unlocks. */
export function LockButton({ isLocked, onLockChange }: LockProps): ReactNode {
  return (
    <IconButton
      icon={isLocked ? Lock : LockOpen}
      label={isLocked ? 'Hold to unlock' : 'Lock'}
      variant={isLocked ? 'primary' : 'secondary'}
      accessibilityActions={isLocked ? [UNLOCK_ACTION] : []}
      onAccessibilityAction={() => onLockChange(false)}
      delayLongPress={UNLOCK_DELAY_MS}
      onPress={() => onLockChange(true)}
      onLongPress={() => onLockChange(!isLocked)}
    />
  );
}
