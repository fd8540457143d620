import { createContext, type Context } from './context';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/create-app';
import { createExpressServer } from './http/create-express-server';
import { startJobWorker } from './jobs/start-job-worker';
import { startSweeper } from './jobs/start-sweeper';
import { drainHttpServer, trackOpenSockets } from './lifecycle/drain-http-server';
import { explainDatabaseErrors } from './lifecycle/explain-database-errors';
import { listenOnPort } from './lifecycle/listen-on-port';
import { prepareMediaDirectory } from './lifecycle/prepare-media-directory';
import { startMetricsServer } from './metrics';
import type { Services } from './ports/services';
import type { Settings } from './settings';
import { attachSocketServer } from './socket/attach-socket-server';
import { storeListingVisits } from './workflows/listings/visit-buffer';

export interface RunningServer {
  context: Context;
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs background work with the given services. */
export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  const context = createContext(settings, services);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  await explainDatabaseErrors(settings.DATABASE_URL, () =>
    migrateDatabase(settings.DATABASE_URL, context.logger),
  );

  const countSockets = (): number => socketServer.countConnections();
  const metricsServer = settings.METRICS_PORT
    ? await startMetricsServer(context, countSockets)
    : undefined;
  const httpServer = createExpressServer(createApp(context, metricsServer?.recordRequest));
  const openSockets = trackOpenSockets(httpServer);
  const socketServer = attachSocketServer(context, httpServer);
  await context.notificationListener.connect();
  const jobWorker = await startJobWorker(context);
  const sweeper = startSweeper(context);
  await listenOnPort(httpServer, 'PORT', { port: settings.PORT, host: settings.HOST });
  context.logger.info({ port: settings.PORT }, 'Server is listening');

  return {
    context,
    runSweeps: sweeper.runSweeps,
    async stop() {
      await Promise.all([
        drainHttpServer(httpServer, openSockets),
        socketServer.stop(),
        sweeper.stop(),
        jobWorker.stop(),
      ]);
      await storeListingVisits(context).catch((error: unknown) => {
        context.logger.warn({ err: error }, 'The last listing visits were not stored');
      });
      await metricsServer?.stop();
      context.mailer.close();
      await context.notificationListener.close();
      await context.database.pool.end();
      context.logger.info('Server has stopped');
    },
  };
}
