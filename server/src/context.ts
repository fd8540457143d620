import type { Logger } from 'pino';
import { createDatabase, createPool, type Database } from './database/database';
import { NotificationListener } from './database/notification-listener';
import { createLogger } from './logger';
import type { Services } from './ports/services';
import type { Settings } from './settings';
import { VendorTasks } from './vendor-tasks';
import { SessionCache } from './workflows/accounts/sessions/session-cache';
import { UserEventBus } from './workflows/alerts/events/user-event-bus';
import { VisitBuffer } from './workflows/listings/visit-buffer';

const DATABASE_TIMEOUT_MS = 10_000;

/** Everything a workflow may use. Each workflow takes it as its first argument. */
export interface Context extends Services {
  settings: Settings;
  logger: Logger;
  database: Database;
  notificationListener: NotificationListener;
  sessionCache: SessionCache;
  userEventBus: UserEventBus;
  visitBuffer: VisitBuffer;
  vendorTasks: VendorTasks;
}

export function createContext(settings: Settings, services: Services): Context {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = createDatabase(
    createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger, DATABASE_TIMEOUT_MS),
  );
  const notificationListener = new NotificationListener(settings.DATABASE_URL, logger);
  return {
    ...services,
    settings,
    logger,
    database,
    notificationListener,
    sessionCache: new SessionCache(notificationListener),
    userEventBus: new UserEventBus(notificationListener, settings.APP_SECRET, logger),
    visitBuffer: new VisitBuffer(),
    vendorTasks: new VendorTasks(logger),
  };
}
