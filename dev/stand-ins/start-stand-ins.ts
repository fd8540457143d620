import { createDatabase, createPool, type Database } from '../../server/src/database/database';
import { NotificationListener } from '../../server/src/database/notification-listener';
import { createLogger } from '../../server/src/logger';
import type { Services } from '../../server/src/ports/services';
import { AdjustableClock } from './adjustable-clock';
import { createLocalIdentityVerifier } from './local-identity-verifier';
import { createLocalPaymentProcessor } from './local-payment-processor';
import { createLocalPushSender } from './local-push-sender';
import { createLocalSmsSender, storeMessage } from './message-store';
import { createProcessorPages, type SettlePayment } from './pages/processor-pages';
import { startPageServer, type PageAddress } from './pages/start-page-server';
import { createVerifierPages } from './pages/verifier-pages';
import { sendPaymentEvent } from './processor/events';
import { closePayment } from './processor/payment-store';
import { createStandInSchema } from './schema';
import { startSmtpReceiver } from './smtp-receiver';

const POOL_SIZE = 3;

export interface StandIns {
  database: Database;
  clock: AdjustableClock;
  smtpUrl: string;
  services: Required<Omit<Services, 'mailer' | 'fileStore'>>;
  settlePayment: SettlePayment;
  stop(): Promise<void>;
}

interface StandInOptions {
  pageAddress?: PageAddress;
  /** The server's route for the processor's events. */
  eventUrl?: string;
}

/** The stand-ins have connections of their own, as outside services would. */
export async function startStandIns(
  databaseUrl: string,
  { pageAddress = { host: '127.0.0.1', port: 0 }, eventUrl = '' }: StandInOptions = {},
): Promise<StandIns> {
  const logger = createLogger('error');
  const database = createDatabase(createPool(databaseUrl, POOL_SIZE, logger));
  await createStandInSchema(database);

  const listener = new NotificationListener(databaseUrl, logger);
  const clock = new AdjustableClock(database, listener);
  await listener.connect();
  await clock.loadOffset();
  const smtpReceiver = await startSmtpReceiver((message) => storeMessage(database, message));

  const settlePayment: SettlePayment = async (reference, failureReason) => {
    if (await closePayment(database, reference, failureReason))
      await sendPaymentEvent(eventUrl, reference);
  };
  const routers = [createProcessorPages(database, settlePayment), createVerifierPages(database)];
  const pageServer = await startPageServer(routers, pageAddress, logger);

  return {
    database,
    clock,
    smtpUrl: smtpReceiver.url,
    services: {
      clock,
      smsSender: createLocalSmsSender(database),
      pushSender: createLocalPushSender(database),
      paymentProcessor: createLocalPaymentProcessor(database, {
        pagesUrl: pageServer.url,
        eventUrl,
      }),
      identityVerifier: createLocalIdentityVerifier(database, pageServer.url),
    },
    settlePayment,
    async stop() {
      pageServer.stop();
      await Promise.all([smtpReceiver.stop(), listener.close()]);
      await database.pool.end();
    },
  };
}
