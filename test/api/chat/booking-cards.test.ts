import { afterAll, expect, test } from 'vitest';
import { postBookingCard } from '../../../server/src/workflows/chat/post-card';
import { createBooking } from '../../support/bookings';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

function postDeadlineCard(transaction, booking) {
  const cardBodies = { [booking.tenantId]: 'Lapsed', [booking.providerId]: 'Lapsed' };
  return postBookingCard(server.context, transaction, { booking, actorId: null, cardBodies });
}

test('a card without an actor is unread for both parties', async () => {
  const { booking, tenant, provider } = await createBooking(server, { state: 'requested' });
  await server.database.runTransaction((transaction) => postDeadlineCard(transaction, booking));
  expect((await tenant.get('/threads')).items[0].unreadCount).toBe(1);
  expect((await provider.get('/threads')).items[0].unreadCount).toBe(2);
});

test('posting a card uses the index on threads, even when statistics favour a scan', async () => {
  const { booking } = await createBooking(server, { state: 'requested' });
  await server.database.execute('ANALYZE threads');

  await server.database.runTransaction(async (transaction) => {
    const countScans = () =>
      transaction.queryRow(`SELECT pg_stat_get_xact_numscans('threads'::regclass) AS scan_count`);
    const initialScans = await countScans();
    await postDeadlineCard(transaction, booking);
    expect(await countScans()).toEqual(initialScans);
  });
});
