/** A transaction waited so long for its turn that it was never started. */
export class QueueTimeoutError extends Error {}
