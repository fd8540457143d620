import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 40;

export interface ManagedProcess {
  pid: number;
  /** Standard output and standard error so far, where they are piped. */
  getLogs(): string;
  /** Resolves with the exit code, which is null when a signal ended the process. */
  waitForExit(): Promise<number | null>;
  /** Polls `isReady`. Rejects with the logs if the process exits first. */
  waitUntil(isReady: () => boolean | Promise<boolean>): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A child process for the tests and the benchmark. */
export function spawnProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  const child = spawn(command, commandArguments, options);
  if (child.pid === undefined) throw new Error(`Could not spawn ${command}`);
  let logs = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk: string) => (logs += chunk));
  }

  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);
  let hasExited = false;
  const exitCode = once(child, 'close').then(() => {
    hasExited = true;
    process.off('exit', terminateChild);
    return child.exitCode;
  });

  return {
    pid: child.pid,
    getLogs: () => logs,
    waitForExit: () => exitCode,
    async waitUntil(isReady) {
      while (!(await isReady())) {
        if (hasExited) throw new Error(`${child.spawnargs.join(' ')} exited early:\n${logs}`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export function isUrlServing(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}
