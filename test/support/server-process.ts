import { rename } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { isUrlServing, spawnProcess, type ManagedProcess } from '../../dev/managed-process';
import { createApiClient } from './api-client';
import { findFreePort } from './ports';
import type { TestServer } from './test-server';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const bundlePathsByEntry = new Map<string, Promise<string>>();

interface ServerProcessOptions {
  /** A module, relative to the repository root, that calls `runServerEntry(overrideServices)`. */
  entry?: string;
  environment?: Record<string, string>;
}

async function bundleEntry(entry: string) {
  // Under server/, so that the bundle resolves the server's dependencies.
  const bundlePath = path.join(rootDirectory, 'server/node_modules/.cache', `${entry}.mjs`);
  const partialPath = `${bundlePath}.${process.pid}`;
  await build({
    absWorkingDir: rootDirectory,
    entryPoints: [path.resolve(rootDirectory, entry)],
    outfile: partialPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@semestay/contract': './contract/src' },
    define: { 'import.meta.dirname': JSON.stringify(path.join(rootDirectory, 'server/src')) },
  });
  await rename(partialPath, bundlePath);
  return bundlePath;
}

/**
 * Another server, in a child process, that shares the database, photos, clock and stand-in records
 * of `server`. Stop it before `server`.
 */
export async function startServerProcess(
  server: TestServer,
  { entry = 'test/support/default-server-entry.ts', environment }: ServerProcessOptions = {},
) {
  if (!bundlePathsByEntry.has(entry)) bundlePathsByEntry.set(entry, bundleEntry(entry));
  const bundlePath = await bundlePathsByEntry.get(entry);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let child: ManagedProcess;
  let earlierLogs = '';

  async function startChild(extraEnvironment?: Record<string, string>) {
    child = spawnProcess(process.execPath, [bundlePath], {
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
      env: {
        ...process.env,
        DATABASE_URL: server.databaseUrl,
        DATABASE_POOL_SIZE: '5',
        PORT: String(port),
        PUBLIC_URL: server.url,
        MEDIA_DIR: server.mediaDirectory,
        LOG_LEVEL: 'info',
        ...environment,
        ...extraEnvironment,
      },
    });
    await child.waitUntil(() => isUrlServing(`${url}/health`));
  }

  await startChild();
  return {
    url,
    port,
    /** A client without a token. */
    api: createApiClient(url),
    /** The same user, with requests going to this process. */
    connectUser: <User extends { token: string }>(user: User) => ({
      ...user,
      ...createApiClient(url, user.token),
    }),
    /** Everything that the process has printed, across restarts. */
    getLogs: () => earlierLogs + child.getLogs(),
    /** For an entry that ends its own process. */
    waitForExit: () => child.waitForExit(),
    /** Sends SIGTERM and resolves with the exit code. */
    stop: () => child.stop(),
    kill: () => child.stop('SIGKILL'),
    suspend: () => process.kill(child.pid, 'SIGSTOP'),
    /** Stops the process if it is running, then starts it on the same port. */
    async restart(extraEnvironment?: Record<string, string>) {
      await child.stop();
      earlierLogs += child.getLogs();
      await startChild(extraEnvironment);
    },
  };
}
