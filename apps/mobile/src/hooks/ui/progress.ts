import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import once from 'lodash/once';

import { waitForNextPaint } from './next-paint';

const IDLE_TIMEOUT_MS = 100;

const activeWorkCount$ = observable(0);

/** A timer alone would wait for the next frame, and React Native adds 10 s to an idle callback's own timeout. */
function runWhenIdle(action: () => void): void {
  const runOnce = once(action);
  requestIdleCallback(runOnce);
  setTimeout(runOnce, IDLE_TIMEOUT_MS);
}

function startWork(): void {
  activeWorkCount$.set((count) => count + 1);
}

function endWork(): void {
  activeWorkCount$.set((count) => count - 1);
}

function endWorkAfterRender(): void {
  void waitForNextPaint().then(() => runWhenIdle(endWork));
}

/** Keeps `ProgressBar` mounted until the current task, and the render that it causes, have finished. */
export function extendProgress(): void {
  startWork();
  endWorkAfterRender();
}

/** Mounts `ProgressBar`, then runs `action` in a task of its own. Use it for input that can cause a long render. */
export function runWithProgress(action: () => void): void {
  startWork();
  runWhenIdle(() => {
    endWorkAfterRender();
    action();
  });
}

/** `runWithProgress` for the code that follows an `await`. The bar also stays mounted until `work` settles. */
export function displayProgress(work?: Promise<unknown>): Promise<void> {
  if (work) {
    startWork();
    work.then(endWorkAfterRender, endWorkAfterRender);
  }
  return new Promise((resolve) => runWithProgress(resolve));
}

export function useIsWorkInProgress(): boolean {
  return useValue(() => activeWorkCount$.get() > 0);
}
