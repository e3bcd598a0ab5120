function waitForAnimationFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Await it between setting a pending state and blocking the JavaScript thread. */
export async function waitForNextPaint(): Promise<void> {
  // React commits the pending state by the first frame, and the second one draws it.
  await waitForAnimationFrame();
  await waitForAnimationFrame();
}
