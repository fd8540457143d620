import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createBooking } from '../support/bookings';
import { sendMessage } from '../support/socket-client';
import { startTestServer } from '../support/test-server';

// The smallest pool, so that the second run meets the statements that the first one prepared.
const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '2' } });
afterAll(() => server.stop());

async function runSublease() {
  const { booking, tenant, provider, listing } = await createBooking(server, { state: 'released' });
  for (const direction of ['pass', 'like']) {
    const target = { targetType: 'user', targetId: provider.id };
    await tenant.post('/swipes', { clientId: randomUUID(), ...target, direction });
  }
  await sendMessage(tenant, booking.threadId, 'Hello');
  for (const path of [
    '/listings?city=Ann Arbor',
    '/people',
    '/places?q=ann',
    '/threads',
    '/me/export',
  ]) {
    await tenant.get(path);
  }
  return provider.patch(`/listings/${listing.id}`, { title: 'Edited' });
}

test('a running process keeps working after every table gains a column', async () => {
  await runSublease();
  const tables = await server.database.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  for (const { name } of tables) {
    await server.database.pool.query(`ALTER TABLE ${name} ADD COLUMN added_to_${name} text`);
  }
  expect(await runSublease()).toMatchObject({ title: 'Edited' });
});
