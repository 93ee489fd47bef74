/** Resolves after the next frame, so that a busy state is drawn before parsing blocks the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
