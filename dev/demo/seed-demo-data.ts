import { createContext, type Context } from '../../server/src/context';
import { createDatabase, createPool } from '../../server/src/database/database';
import { migrateDatabase } from '../../server/src/database/migrate';
import type { Services } from '../../server/src/ports/services';
import type { Settings } from '../../server/src/settings';
import { createLocalPaymentProcessor } from '../stand-ins/local-payment-processor';
import { bindToTransaction } from './bind-to-transaction';
import { seedBookings } from './seed-bookings';
import { seedConversations } from './seed-conversations';
import { seedListingVisits } from './seed-listing-visits';
import { seedListings } from './seed-listings';
import { seedMoveIn } from './seed-move-in';
import { seedPayments } from './seed-payments';
import { seedPeople } from './seed-people';
import { seedSavedListings, seedSavedSearch } from './seed-saved-listings';
import { seedGenders, seedSplitStays } from './seed-searches';

async function seedIfEmpty(context: Context): Promise<void> {
  const { database } = context;
  await database.execute("SELECT pg_advisory_xact_lock(hashtext('demo_data'))");
  const userCount = await database.execute('SELECT FROM users LIMIT 1');
  if (userCount > 0) return;

  console.log('Creating the demo data. This happens once.');
  const users = await seedPeople(context);
  await seedSavedSearch(context, users);
  const state = { context, users, listings: await seedListings(context, users) };
  await seedSavedListings(state);
  await seedGenders(state);
  await seedSplitStays(state);
  await seedListingVisits(state);
  await seedConversations(state);
  await seedBookings(state);
  await seedMoveIn(state);
  await seedPayments(state);
}

/**
 * Fills a database that has no accounts, through the server's own workflows. It is one transaction,
 * so an interrupted run leaves nothing and no sweep sees a half-written history.
 */
export async function seedDemoData(settings: Settings, services: Services): Promise<void> {
  const context = createContext(settings, services);
  // This pool has no statement timeout, because a second process waits for the whole seed.
  const seedDatabase = createDatabase(createPool(settings.DATABASE_URL, 1, context.logger));
  try {
    await migrateDatabase(settings.DATABASE_URL, context.logger);
    await seedDatabase.runTransaction((transaction) => {
      const database = bindToTransaction(seedDatabase, transaction);
      return seedIfEmpty({
        ...context,
        database,
        // The seed opens no page and causes no event.
        paymentProcessor: createLocalPaymentProcessor(database, { pagesUrl: '', eventUrl: '' }),
      });
    });
  } finally {
    await seedDatabase.pool.end();
  }
}
