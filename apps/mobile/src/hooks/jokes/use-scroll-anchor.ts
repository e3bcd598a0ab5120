import { useRef } from 'react';

export interface ScrollAnchor {
  getIndex: () => number;
  setIndex: (index: number) => void;
}

/**
 * Holds the index of the first visible row without re-rendering, so that a list can start where the one that it
 * replaces was. The index is 0 for a new `resetKey`.
 */
export function useScrollAnchor(resetKey: string): ScrollAnchor {
  const anchorRef = useRef({ resetKey, index: 0 });
  return {
    getIndex: () => (anchorRef.current.resetKey === resetKey ? anchorRef.current.index : 0),
    setIndex: (index) => {
      anchorRef.current = { resetKey, index };
    },
  };
}
