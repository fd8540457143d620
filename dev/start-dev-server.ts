import { createBaseServices } from '../server/src/adapters/create-base-services';
import type { Services } from '../server/src/ports/services';
import { parseSettings, type Settings } from '../server/src/settings';
import { startServer, type RunningServer } from '../server/src/start-server';
import type { PageAddress } from './stand-ins/pages/start-page-server';
import { startStandIns, type StandIns } from './stand-ins/start-stand-ins';

export interface DevServer extends RunningServer {
  standIns: StandIns;
}

export interface DevServerOptions {
  environment: Record<string, string | undefined> & {
    DATABASE_URL: string;
    PORT: string;
    MEDIA_DIR: string;
  };
  /** Where the stand-ins serve their pages. The default is a free port on loopback. */
  pageAddress?: PageAddress;
  /** Lets a test wrap or remove services. */
  overrideServices?: (services: Services) => Services;
  /** Runs before the server listens, so /health answers only once the data is complete. */
  seedData?: (settings: Settings, services: Services) => Promise<void>;
}

/** Starts the real server with the stand-ins passed in. */
export async function startDevServer({
  environment,
  pageAddress,
  overrideServices = (services) => services,
  seedData,
}: DevServerOptions): Promise<DevServer> {
  const standIns = await startStandIns(environment.DATABASE_URL, {
    pageAddress,
    eventUrl: `http://127.0.0.1:${environment.PORT}/processor/events`,
  });
  const settings = parseSettings({
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT}`,
    MAIL_FROM: 'Semestay <support@semestay.example>',
    APP_SECRET: 'development-secret-not-for-production',
    LOG_LEVEL: 'warn',
    ...environment,
    SMTP_URL: standIns.smtpUrl,
  });
  const services = overrideServices({ ...createBaseServices(settings), ...standIns.services });
  await seedData?.(settings, services);
  const server = await startServer(settings, services);
  return {
    ...server,
    standIns,
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}
