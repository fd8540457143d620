import { limits } from '@semestay/contract/core';
import { addMinutes } from 'date-fns/addMinutes';
import { afterAll, describe, expect, test } from 'vitest';
import { markInboxRead } from '../../../dev/demo/mark-inbox-read';
import { createBooking } from '../../support/bookings';
import { createConversation, createThread, storeMessages } from '../../support/chat';
import { createListing } from '../../support/listings';
import { startServerWithMailbox } from '../../support/mailbox';
import { createUser } from '../../support/users';

const server = await startServerWithMailbox();
afterAll(server.stop);

const advanceClock = (minutes) => server.setClock(addMinutes(server.context.clock.now(), minutes));
const listSubjects = async (user) =>
  (await server.listMails(user.email)).map((mail) => mail.subject);

async function sendFirstMessage() {
  const { sender, recipient, threadId } = await createConversation(server);
  const sendMessage = () => storeMessages(server, sender, threadId, ['Is this available?']);
  await sendMessage();
  return { sender, recipient, sendMessage };
}

describe('an unread message', () => {
  test('is mailed after 15 minutes, to its recipient only', async () => {
    const { sender, recipient } = await sendFirstMessage();
    await advanceClock(14);
    expect(await listSubjects(recipient)).toEqual([]);
    await advanceClock(1);
    expect(await listSubjects(recipient)).toEqual(['Sam Rivera sent you a message']);
    expect(await listSubjects(sender)).toEqual([]);
  });

  test('is mailed with its listing and a link, and without its text', async () => {
    const [provider, seeker] = [await createUser(server), await createUser(server)];
    const listing = await createListing(provider);
    const thread = await seeker.post('/threads', { listingId: listing.id });
    await storeMessages(server, seeker, thread.id, ['Wire me the deposit', 'Today']);
    await advanceClock(15);
    const [{ text }] = await server.listMails(provider.email);
    expect(text).toContain(`sent you 2 messages about “${listing.title}”.`);
    expect(text).toContain(`${server.url}/app/chat/${thread.id}`);
    expect(text).not.toContain('Wire');
  });

  test('is not mailed while the thread is unread since the last mail', async () => {
    const { recipient, sendMessage } = await sendFirstMessage();
    await advanceClock(15);
    await sendMessage();
    await advanceClock(3000);
    expect(await listSubjects(recipient)).toHaveLength(1);
  });

  test('is mailed again once the thread has been read', async () => {
    const { recipient, sendMessage } = await sendFirstMessage();
    await advanceClock(15);
    await markInboxRead(server.context, recipient.id);
    await sendMessage();
    await advanceClock(15);
    expect(await listSubjects(recipient)).toHaveLength(2);
  });

  test('has its own 15 minutes after an earlier message was read', async () => {
    const { recipient, sendMessage } = await sendFirstMessage();
    await markInboxRead(server.context, recipient.id);
    await advanceClock(10);
    await sendMessage();
    await advanceClock(10);
    expect(await listSubjects(recipient)).toHaveLength(0);
    await advanceClock(5);
    expect(await listSubjects(recipient)).toHaveLength(1);
  });

  test('is texted to an account without an email address', async () => {
    const sender = await createUser(server);
    const recipient = await createUser(server, { email: null, phone: '+12025550142' });
    await storeMessages(server, sender, await createThread(server, sender, recipient), ['Hello']);
    await advanceClock(15);
    expect(await server.listMessages(recipient.phone)).toMatchObject([
      { text: expect.stringContaining('Sam Rivera sent you a message') },
    ]);
  });

  test.each([
    ['recipient', 'sender'],
    ['sender', 'recipient'],
  ])('is not mailed after the %s blocks the %s', async (blocker, blocked) => {
    const users = await sendFirstMessage();
    await users[blocker].post('/blocks', { userId: users[blocked].id });
    await advanceClock(15);
    expect(await listSubjects(users.recipient)).toEqual([]);
  });

  test('is not mailed after an unmatch', async () => {
    const { recipient } = await sendFirstMessage();
    await server.database.execute(
      'UPDATE threads SET is_unmatched = true WHERE $1 IN (user_a, user_b)',
      [recipient.id],
    );
    await advanceClock(15);
    expect(await listSubjects(recipient)).toEqual([]);
  });

  test.each(['message', 'unreadReminder'])('is not mailed with %s switched off', async (name) => {
    const { recipient } = await sendFirstMessage();
    await recipient.patch('/me/notification-settings', { [name]: false });
    await advanceClock(15);
    expect(await listSubjects(recipient)).toEqual([]);
  });

  test('is not mailed past the daily limit', async () => {
    const recipient = await createUser(server, { email: null, phone: '+12025550143' });
    for (let count = 0; count <= limits.unreadRemindersPerDay; count += 1) {
      const sender = await createUser(server);
      await storeMessages(server, sender, await createThread(server, sender, recipient), ['Hi']);
    }
    await advanceClock(15);
    expect(await server.listMessages(recipient.phone)).toHaveLength(limits.unreadRemindersPerDay);
  });
});

test('an unread booking card adds nothing to its own mail', async () => {
  const { provider } = await createBooking(server);
  await advanceClock(15);
  expect(await listSubjects(provider)).toHaveLength(1);
});

describe('the unsubscribe link', () => {
  async function receiveReminder() {
    const { recipient } = await sendFirstMessage();
    await advanceClock(15);
    const [mail] = await server.listMails(recipient.email);
    const getSettings = () => recipient.get('/me/notification-settings');
    return { mail, url: mail.headers.get('list').unsubscribe.url, getSettings };
  }

  test('works in one click, as RFC 8058 defines it', async () => {
    const { mail, url, getSettings } = await receiveReminder();
    expect(mail.headerLines.map(({ line }) => line)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    expect((await fetch(url, { method: 'POST', body, redirect: 'manual' })).status).toBe(200);
    expect(await getSettings()).toMatchObject({ unreadReminder: false, message: true });
  });

  test('changes nothing on GET', async () => {
    const { url, getSettings } = await receiveReminder();
    expect((await fetch(url)).status).toBe(200);
    expect(await getSettings()).toMatchObject({ unreadReminder: true });
  });

  test("does not work for another user's id", async () => {
    const url = new URL((await receiveReminder()).url);
    url.searchParams.set('userId', (await createUser(server)).id);
    expect((await fetch(url, { method: 'POST' })).status).toBe(404);
  });
});
