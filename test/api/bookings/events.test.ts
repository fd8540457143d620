import { afterAll, expect, test } from 'vitest';
import { createBooking, createEndedStay } from '../../support/bookings';
import { listAlertTitles } from '../../support/money';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(() => server.stop());

const tenant = await createUser(server, { email: null, phone: '+12025550142' });
const { id, path, booking, provider } = await createBooking(server, { state: 'released', tenant });

test('every shared event is a card in the chat that the request opened', async () => {
  const { items } = await tenant.get(`/threads/${booking.threadId}/messages`);
  expect(items.map(({ body }) => body.split('\n')[0]).reverse()).toEqual([
    'Booking request',
    'Request accepted',
    'Agreement sent',
    'Signed by Maya Chen',
    'Signed by both',
    'Paid into escrow',
    'Move-in confirmed',
  ]);
});

test("a party is alerted to the other's actions and to payments, not to their own actions", async () => {
  expect((await listAlertTitles(server, tenant)).sort()).toEqual([
    'Agreement sent',
    'Paid into escrow',
    'Request accepted',
    'Signed by Maya Chen',
  ]);
});

test("a payout is on the provider's timeline only", async () => {
  const listTitles = async (user) => (await user.get(path)).timeline.map(({ title }) => title);
  expect(await listTitles(provider)).toContain('Payout sent');
  expect(await listTitles(tenant)).not.toContain('Payout sent');
});

test("mail names the deadline in the listing's zone and links to the booking", async () => {
  const messages = await server.listMessages(provider.email);
  const { text } = messages.find(({ subject }) => subject === 'Booking request');
  expect(text).toMatch(/Answer due by Apr 2.*12:00\sAM EDT/);
  expect(text).toContain(`/app/booking/${id}`);
});

test('an account with only a phone gets money events by text', async () => {
  const messages = await server.listMessages(tenant.phone);
  expect(messages.map(({ text }) => text)).toContainEqual(
    expect.stringContaining('$1,450.00 is held'),
  );
});

test('each party reads their own wording on the timeline', async () => {
  const getText = async (user) =>
    (await user.get(path)).timeline.find(({ title }) => title === 'Move-in confirmed').text;
  expect(await getText(tenant)).toBe(
    'You confirmed move-in, so $1,450.00 is released to Maya Chen.',
  );
  expect(await getText(provider)).toBe(
    `${tenant.name} confirmed move-in, so $1,450.00 is released to you.`,
  );
});

test('each party reads their own wording of a card in the Inbox', async () => {
  const getPreview = async (user) => (await user.get('/threads')).items[0].lastMessage.body;
  expect(await getPreview(tenant)).toContain('released to Maya Chen.');
  expect(await getPreview(provider)).toContain('released to you.');
});

test('every alert names the other party', async () => {
  const { items } = await tenant.get('/activity');
  expect(items.filter(({ title, body }) => !`${title} ${body}`.includes('Maya Chen'))).toEqual([]);
});

test('a status names the other party, with the name as it was typed', async () => {
  const provider = await createUser(server, { name: "A$& $' Chen" });
  const { booking } = await createBooking(server, { provider });
  expect(booking.status.sentence).toBe("Your request is with A$& $' Chen. You pay nothing yet.");
});

test('a refusal that quotes the status names the other party', async () => {
  const { tenant, path } = await createBooking(server);
  expect((await tenant.request('POST', `${path}/confirm-move-in`)).body.message).toContain(
    'is with Maya Chen.',
  );
});

test("a stay's end invites the review", async () => {
  const { tenant } = await createEndedStay(server);
  const messages = await server.listMessages(tenant.email);
  expect(messages.find(({ subject }) => subject === 'Stay ended').text).toContain(
    'to review Maya Chen.',
  );
});

test.each(['tenant', 'provider'])(
  'an acceptance tells the %s of the agreement once',
  async (role) => {
    const fixture = await createBooking(server, { state: 'accepted' });
    const [{ lastMessage }] = (await fixture[role].get('/threads')).items;
    expect(lastMessage.body.match(/agreement/gi)).toHaveLength(1);
  },
);

test.each(['tenant', 'provider'])("the %s's timeline has no step that has passed", async (role) => {
  const fixture = await createBooking(server, { state: 'released' });
  const { timeline } = await fixture[role].get(fixture.path);
  expect(timeline.map(({ text }) => text).join()).not.toMatch(/next|ready to|due by|sent by/);
});

test('the alert of a signature names the next step and its deadline', async () => {
  const fixture = await createBooking(server, { state: 'signed' });
  const { items } = await fixture.tenant.get('/activity');
  expect(items[0].body).toContain('You sign next. Both signatures due by');
});
