import type { StdioOptions } from 'node:child_process';
import path from 'node:path';
import getPort from 'get-port';
import packageManifest from '../package.json' with { type: 'json' };
import { isUrlServing, spawnProcess, type ManagedProcess } from './managed-process';

export const rootDirectory = path.resolve(import.meta.dirname, '..');

export interface HttpProcess extends ManagedProcess {
  url: string;
}

export type ProductionEnvironment = Record<string, string> &
  Record<'DATABASE_URL' | 'MEDIA_DIR' | 'SMTP_URL', string>;

/** Runs the output of `npm run build` on a loopback port, for the release tests and the benchmark. */
export async function startProductionServer(
  environment: ProductionEnvironment,
  { cwd = rootDirectory, stdio }: { cwd?: string; stdio?: StdioOptions } = {},
): Promise<HttpProcess> {
  const port = environment.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  // The start script runs without npm, so that `pid` is the server's own.
  const child = spawnProcess('sh', ['-c', packageManifest.scripts.start], {
    cwd,
    stdio,
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: url,
      MAIL_FROM: 'Semestay <support@semestay.example>',
      APP_SECRET: 'development-secret-not-for-production',
      ...environment,
    },
  });
  await child.waitUntil(() => isUrlServing(`${url}/health`));
  return { ...child, url };
}
