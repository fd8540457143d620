import { subscribe } from 'node:diagnostics_channel';

const ERROR_LEVEL = 50;
const errorLogs: { msg: string }[] = [];

// Pino publishes every line that any logger in this process writes.
subscribe('tracing:pino_asJson:end', (message) => {
  const entry = JSON.parse((message as { result: string }).result);
  if (entry.level >= ERROR_LEVEL) errorLogs.push(entry);
});

/**
 * Returns and clears the error-level log entries of the servers in this process. An entry that is
 * left when a test ends fails that test.
 */
export function takeErrorLogs() {
  return errorLogs.splice(0);
}
