import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';

import { waitForNextPaint } from './next-paint';

const IDLE_OPTIONS = { timeout: 100 };

const activeWorkCount$ = observable(0);

function startWork(): void {
  activeWorkCount$.set((count) => count + 1);
}

function endWork(): void {
  activeWorkCount$.set((count) => count - 1);
}

function endWorkAfterRender(): void {
  void waitForNextPaint().then(() => requestIdleCallback(endWork, IDLE_OPTIONS));
}

/** Keeps `ProgressBar` mounted until the current task, and the render that it causes, have finished. */
export function extendProgress(): void {
  startWork();
  endWorkAfterRender();
}

/** Mounts `ProgressBar`, then runs `action` in a task of its own. Use it for input that can cause a long render. */
export function runWithProgress(action: () => void): void {
  startWork();
  // Unlike a timer, an idle callback does not wait for the next frame on a device.
  requestIdleCallback(() => {
    endWorkAfterRender();
    action();
  }, IDLE_OPTIONS);
}

/** `runWithProgress` for the code that follows an `await`. */
export function displayProgress(): Promise<void> {
  return new Promise((resolve) => runWithProgress(resolve));
}

export function useIsWorkInProgress(): boolean {
  return useValue(() => activeWorkCount$.get() > 0);
}
