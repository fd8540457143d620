import { once } from 'node:events';
import { createServer } from 'node:http';
import { createContext, type Context } from './context';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/create-app';
import { startJobWorker } from './jobs/start-job-worker';
import { startSweeper } from './jobs/start-sweeper';
import type { Services } from './ports/services';
import type { Settings } from './settings';

export interface RunningServer {
  context: Context;
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs background work with the given services. */
export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  const context = createContext(settings, services);
  await migrateDatabase(settings.DATABASE_URL, context.logger);

  const httpServer = createServer(createApp(context));
  await context.notificationListener.connect();
  const jobWorker = await startJobWorker(context);
  const sweeper = startSweeper(context);
  await once(httpServer.listen(settings.PORT), 'listening');

  return {
    context,
    runSweeps: sweeper.runSweeps,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), sweeper.stop(), jobWorker.stop()]);
      await context.notificationListener.close();
      await context.database.pool.end();
    },
  };
}
