import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs its `action`, unless it already ran one within the double-tap interval. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const isBlockedRef = useRef(false);
  return (action) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    setTimeout(() => {
      isBlockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    action();
  };
}
