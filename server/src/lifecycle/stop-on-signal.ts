const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Calls `stop` at the first termination signal, then exits. A shutdown that hangs exits with 1. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;

  // npm forwards the signals that it receives, so one Ctrl-C arrives more than once.
  async function handleSignal(): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit();
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, handleSignal);
}
