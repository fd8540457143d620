/** Some networks neither accept nor refuse a WebSocket. */
const MAX_PAUSE_MS = 2000;

let readPause: Promise<void> | undefined;

/** Resolves when reads resume. Undefined while they are not paused. */
export function getReadPause(): Promise<void> | undefined {
  return readPause;
}

/** Delays GET requests until the returned function is called, or for MAX_PAUSE_MS. */
export function pauseReads(): () => void {
  let resolvePause: () => void;
  const pause = new Promise<void>((resolve) => (resolvePause = resolve));
  const timer = setTimeout(resumeReads, MAX_PAUSE_MS);
  readPause = pause;

  function resumeReads(): void {
    clearTimeout(timer);
    if (readPause === pause) readPause = undefined;
    resolvePause();
  }
  return resumeReads;
}
