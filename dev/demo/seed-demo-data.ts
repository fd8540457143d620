import { createContext, type Context } from '../../server/src/context';
import { createDatabase, createPool } from '../../server/src/database/database';
import { migrateDatabase } from '../../server/src/database/migrate';
import type { Services } from '../../server/src/ports/services';
import type { Settings } from '../../server/src/settings';
import { sweepBookings } from '../run-due-work';
import { createLocalPaymentProcessor } from '../stand-ins/local-payment-processor';
import { bindToTransaction } from './bind-to-transaction';
import { bookingPlans } from './booking-plans';
import type { DemoState } from './demo-state';
import { markInboxRead } from './mark-inbox-read';
import { scheduleBookings } from './seed-bookings';
import { scheduleConversations } from './seed-conversations';
import { seedListingVisits } from './seed-listing-visits';
import { seedListings } from './seed-listings';
import { scheduleMoveIn } from './seed-move-in';
import { schedulePayments } from './seed-payments';
import { seedPeople } from './seed-people';
import { scheduleSafetyCases } from './seed-safety';
import { seedSavedListings, seedSavedSearch } from './seed-saved-listings';
import { scheduleSplitStays, seedGenders } from './seed-searches';
import { scheduleStayProblems } from './seed-stay-problems';
import { Timeline } from './timeline';

/** One connection holds the transaction, and the password attempt limiter takes its own. */
const SEED_POOL_SIZE = 2;

/** Messages and alerts after this day are unread. */
const LAST_READ_DAY = -0.8;

async function seedHistory(state: DemoState): Promise<void> {
  const { users, timeline } = state;
  for (let day = bookingPlans.reviewed.requestDay; day <= 0; day += 1) {
    timeline.scheduleStep(day, sweepBookings);
  }
  for (const userId of users.values()) {
    timeline.scheduleStep(LAST_READ_DAY, (context) => markInboxRead(context, userId));
  }
  scheduleConversations(state);
  scheduleBookings(state);
  scheduleSplitStays(state);
  scheduleMoveIn(state);
  schedulePayments(state);
  scheduleStayProblems(state);
  scheduleSafetyCases(state);
  await timeline.runSteps(state.context);
}

async function seedIfEmpty(context: Context): Promise<void> {
  const { database } = context;
  await database.execute("SELECT pg_advisory_xact_lock(hashtext('demo_data'))");
  const userCount = await database.execute('SELECT FROM users LIMIT 1');
  if (userCount > 0) return;

  console.log('Creating the demo data. This happens once.');
  const users = await seedPeople(context);
  await seedSavedSearch(context, users);
  const listings = await seedListings(context, users);
  const state = { context, users, listings, timeline: new Timeline() };
  await seedSavedListings(state);
  await seedGenders(state);
  await seedListingVisits(state);
  await seedHistory(state);
}

/**
 * Fills a database that has no accounts, through the server's own workflows. It is one transaction,
 * so an interrupted run leaves nothing and no sweep sees a half-written history.
 */
export async function seedDemoData(settings: Settings, services: Services): Promise<void> {
  const context = createContext(settings, services);
  // This pool has no statement timeout, because a second process waits for the whole seed.
  const seedDatabase = createDatabase(
    createPool(settings.DATABASE_URL, SEED_POOL_SIZE, context.logger),
  );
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
