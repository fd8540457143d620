import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { notifyUser } from '../../../server/src/workflows/alerts/notify-user';
import { createConversation, sendAlert } from '../../support/chat';
import { connectSocket, sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const sentPushes = [];
const pushSender = { sendPush: async (push) => void sentPushes.push(push) };
const server = await startTestServer({
  overrideServices: (services) => ({ ...services, pushSender }),
});
afterAll(server.stop);

async function registerDevice(user, pushId = randomUUID()) {
  await user.put('/me/push-registration', { pushId });
  return pushId;
}

async function listPushedAlerts(pushId) {
  await server.runDueWork();
  return sentPushes.filter((push) => push.pushId === pushId).map((push) => push.alert);
}

describe('an alert', () => {
  test('has one id on the socket, in the push and in the activity list', async () => {
    const user = await createUser(server);
    const pushId = await registerDevice(user);
    const socket = await connectSocket(user);
    await sendAlert(server, user);

    const alert = await socket.waitForEvent('alert:new');
    expect(await listPushedAlerts(pushId)).toEqual([alert]);
    expect((await user.get('/activity')).items).toMatchObject([{ ...alert, isRead: false }]);
  });

  test('is sent once for a repeated key', async () => {
    const user = await createUser(server);
    const alert = { key: 'reminder', hasDeadlineOrMoney: true };
    await Promise.all([sendAlert(server, user, alert), sendAlert(server, user, alert)]);
    expect(await server.listMessages(user.email)).toHaveLength(1);
  });

  test('is not sent from a transaction that rolls back', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(user);
    const alert = { key: 'key', category: 'money', title: 'Paid', body: 'Paid', path: '/stays' };
    const transactionResult = server.database.runTransaction(async (transaction) => {
      await notifyUser(server.context, transaction, { ...alert, userId: user.id });
      throw new Error('Forced rollback');
    });
    await expect(transactionResult).rejects.toThrow('Forced rollback');
    await socket.waitForIdle();
    expect(socket.listEvents('alert:new')).toEqual([]);
  });
});

describe('mail and SMS', () => {
  test('a deadline goes by mail, with a link to its screen', async () => {
    const user = await createUser(server, { phone: '+12025550101' });
    await sendAlert(server, user, { hasDeadlineOrMoney: true });
    expect(await server.listMessages(user.email)).toMatchObject([
      { subject: 'Request accepted', text: expect.stringContaining(`${server.url}/app/stays`) },
    ]);
    expect(await server.listMessages(user.phone)).toEqual([]);
  });

  test('a deadline goes by SMS to a phone-only account', async () => {
    const user = await createUser(server, { email: null, phone: '+12025550102' });
    await sendAlert(server, user, { hasDeadlineOrMoney: true });
    expect((await server.listMessages(user.phone))[0].text).toContain('Sign the agreement');
  });

  test('other alerts send no mail', async () => {
    const user = await createUser(server);
    await sendAlert(server, user, { category: 'match' });
    expect(await server.listMessages(user.email)).toEqual([]);
  });
});

describe('the activity list', () => {
  async function createUserWithAlerts() {
    const user = await createUser(server);
    for (const title of ['First', 'Second', 'Third']) await sendAlert(server, user, { title });
    return user;
  }

  test('pages newest first', async () => {
    const user = await createUserWithAlerts();
    const firstPage = await user.get('/activity?limit=2');
    const secondPage = await user.get(`/activity?cursor=${firstPage.nextCursor}`);
    const titles = [...firstPage.items, ...secondPage.items].map((item) => item.title);
    expect(titles).toEqual(['Third', 'Second', 'First']);
  });

  test('leaves alerts after the marked one unread', async () => {
    const user = await createUserWithAlerts();
    const { items } = await user.get('/activity');
    await user.post(`/activity/${items[1].id}/read`);
    expect((await user.get('/me/unread-counts')).alertCount).toBe(1);
  });
});

describe('notification settings', () => {
  test('a change keeps the earlier ones', async () => {
    const user = await createUser(server);
    await user.patch('/me/notification-settings', { match: false });
    await user.patch('/me/notification-settings', { search: false });
    expect(await user.get('/me/notification-settings')).toEqual({
      message: true,
      match: false,
      booking: true,
      money: true,
      search: false,
      unreadReminder: true,
    });
  });

  test('a category that is off sends no push, but still mails a deadline', async () => {
    const user = await createUser(server);
    const pushId = await registerDevice(user);
    await user.patch('/me/notification-settings', { booking: false });
    await sendAlert(server, user, { hasDeadlineOrMoney: true });
    expect(await listPushedAlerts(pushId)).toEqual([]);
    expect(await server.listMessages(user.email)).toHaveLength(1);
  });
});

describe('push', () => {
  test('a message is pushed to its recipient only', async () => {
    const { sender, recipient, threadId } = await createConversation(server);
    const senderPushId = await registerDevice(sender);
    const recipientPushId = await registerDevice(recipient);
    const { id } = await sendMessage(sender, threadId, 'Hi');

    expect(await listPushedAlerts(senderPushId)).toEqual([]);
    expect(await listPushedAlerts(recipientPushId)).toMatchObject([
      { id, title: 'Sam Rivera', body: 'Hi', path: `/chat/${threadId}` },
    ]);
  });

  test('stops at sign-out', async () => {
    const user = await createUser(server);
    const pushId = await registerDevice(user);
    await user.post('/auth/logout');
    await sendAlert(server, user);
    expect(await listPushedAlerts(pushId)).toEqual([]);
  });

  test('stops when another account registers the device', async () => {
    const user = await createUser(server);
    const pushId = await registerDevice(user);
    await registerDevice(await createUser(server), pushId);
    await sendAlert(server, user);
    expect(await listPushedAlerts(pushId)).toEqual([]);
  });
});

test('reading the alerts of one path leaves the others unread', async () => {
  const user = await createUser(server);
  await sendAlert(server, user, { path: '/payouts' });
  await sendAlert(server, user, { path: '/stays' });
  await user.post('/activity/read', { path: '/stays' });
  expect((await user.get('/activity')).items).toMatchObject([
    { path: '/stays', isRead: true },
    { path: '/payouts', isRead: false },
  ]);
});
