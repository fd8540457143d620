import { startTransition } from 'react';

/** A queue, because Android does not keep the order of timers that are due in one millisecond. */
const pendingUpdates: (() => void)[] = [];

export function flushTransitions(): void {
  for (const update of pendingUpdates.splice(0)) startTransition(update);
}

/** Runs `update` in a task of its own, outside a gesture's event, and renders it interruptibly. */
export function scheduleTransition(update: () => void): void {
  pendingUpdates.push(update);
  setTimeout(flushTransitions);
}
