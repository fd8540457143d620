import { createServer } from 'node:http';
import path from 'node:path';
import type { Express } from 'express';
import { explainDatabaseErrors } from '../server/src/lifecycle/explain-database-errors';
import { listenOnPort } from '../server/src/lifecycle/listen-on-port';
import { createConsoleApp } from './console/create-console-app';
import { joinSweepGroup } from './console/join-sweep-group';
import type { TestLogin } from './console/render-console-page';
import { seedDemoData } from './demo/seed-demo-data';
import { testLogins } from './demo/test-logins';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './postgres';
import { startDevServer } from './start-dev-server';

export const dataDirectory = path.resolve(import.meta.dirname, '../.data');

export interface DevBackend {
  apiUrl: string;
  consoleUrl: string;
  testLogins: readonly TestLogin[];
  stop(): Promise<void>;
}

interface DevBackendOptions {
  /** The host in API and photo URLs. */
  publicHost: string;
  /** The Expo dev server's URL, and the directory served under /app that redirects to it. */
  webApp?: { url: string; directory: string };
}

/** Creates and migrates the database, then starts the server, the stand-ins and the console. */
export async function startDevBackend({
  publicHost,
  webApp,
}: DevBackendOptions): Promise<DevBackend> {
  const { PORT = '4000', DEV_CONSOLE_PORT = '4001', VENDOR_PAGES_PORT = '0' } = process.env;
  const hasDemoData = process.env.SEED !== 'off';
  const databaseUrl = getDevDatabaseUrl();

  // The console port opens first and holds its requests, so it is usable once /health answers.
  let setConsoleApp: (app: Express) => void = () => undefined;
  const consoleApp = new Promise<Express>((resolve) => (setConsoleApp = resolve));
  const consoleServer = createServer(async (request, response) =>
    (await consoleApp)(request, response),
  );
  // The console has no authentication, so it listens on loopback only.
  await listenOnPort(consoleServer, 'DEV_CONSOLE_PORT', {
    port: Number(DEV_CONSOLE_PORT),
    host: '127.0.0.1',
  });

  const server = await explainDatabaseErrors(databaseUrl, async () => {
    await createDatabaseIfMissing(databaseUrl);
    return startDevServer({
      environment: {
        PUBLIC_URL: `http://${publicHost}:${PORT}`,
        MEDIA_DIR: path.join(dataDirectory, 'media'),
        WEB_DIR: webApp?.directory,
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT,
      },
      pageAddress: { host: publicHost, port: Number(VENDOR_PAGES_PORT) },
      seedData: hasDemoData ? seedDemoData : undefined,
    });
  });
  const apiUrl = server.context.settings.PUBLIC_URL;
  const links = {
    appUrl: webApp?.url ?? `${apiUrl}/app`,
    testLogins: hasDemoData ? testLogins : [],
  };
  const sweepGroup = await joinSweepGroup(server);
  setConsoleApp(createConsoleApp(server, sweepGroup, links));

  return {
    apiUrl,
    consoleUrl: `http://127.0.0.1:${DEV_CONSOLE_PORT}`,
    testLogins: links.testLogins,
    async stop() {
      consoleServer.close().closeAllConnections();
      await sweepGroup.leave();
      await server.stop();
    },
  };
}
