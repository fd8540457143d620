import { getAlertBanner, getComposer, sendText } from '../journeys/chat-actions';
import { expect } from '../journeys/fixtures';
import { createBooking } from '../support/bookings';
import {
  buildNumberedBodies,
  createConversation,
  createThread,
  sendAlert,
  storeMessages,
} from '../support/chat';
import { createListing, generatePhoto, uploadPhoto } from '../support/listings';
import { sendMessage } from '../support/socket-client';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_NAME, LONG_TITLE, openAsNewUser } from './screen-fixtures';

async function createBookingChat(server) {
  const tenant = await createUser(server, {
    name: 'Maya Chen',
    idStatus: 'verified',
    confirmedSchool: 'University of Michigan',
  });
  const { provider, booking } = await createBooking(server, { state: 'requested', tenant });
  const { threadId } = booking;
  await storeMessages(server, tenant, threadId, ['Hi! Is there somewhere to keep a bike?']);
  await storeMessages(server, provider, threadId, ['Yes, the shed is yours to use.']);
  await provider.post(`/bookings/${booking.id}/accept`);
  await storeMessages(server, tenant, threadId, ['Thank you!']);
  return { user: provider, path: `/chat/${threadId}` };
}

async function createFullInbox(server) {
  const { user } = await createBookingChat(server);
  const seeker = await createUser(server, { name: LONG_NAME });
  const listing = await createListing(user, { title: LONG_TITLE });
  const thread = await seeker.post('/threads', { listingId: listing.id });
  await storeMessages(server, user, thread.id, [
    'Saturday at noon works, I will meet you outside.',
  ]);
  await createThread(server, user, await createUser(server, { name: 'Ben Okafor' }));
  await sendAlert(server, user, {
    category: 'money',
    title: 'Payout sent',
    body: '$1,450.00 is on its way to your account.',
  });
  return user;
}

async function createMatchChat(server) {
  const conversation = await createConversation(server);
  return { ...conversation, user: conversation.sender, path: `/chat/${conversation.threadId}` };
}

const openFullInbox = (path) => async (server) => ({ user: await createFullInbox(server), path });

let longChat;

defineScreens([
  { name: 'inbox-empty', setup: openAsNewUser('/inbox') },
  { name: 'inbox', hasQueryStates: true, setup: openFullInbox('/inbox') },
  { name: 'activity-empty', setup: openAsNewUser('/activity') },
  { name: 'activity', hasQueryStates: true, setup: openFullInbox('/activity') },
  { name: 'notifications', hasQueryStates: true, setup: openAsNewUser('/settings/notifications') },
  { name: 'chat', hasQueryStates: true, setup: createBookingChat },
  {
    name: 'chat-empty-with-banner',
    setup: createMatchChat,
    async steps(page, server) {
      const session = await page.evaluate(() => localStorage.getItem('semestay.session'));
      // An alert raises a banner only once the socket is open.
      await expect(async () => {
        await sendAlert(server, { id: JSON.parse(session).state.userId });
        await getAlertBanner(page).waitFor({ timeout: 2000 });
      }).toPass();
    },
  },
  {
    name: 'chat-attachments',
    async setup(server) {
      const chat = await createMatchChat(server);
      const { sender, recipient, threadId } = chat;
      const photoUrl = await uploadPhoto(recipient);
      const listing = await createListing(sender, { photos: [await uploadPhoto(sender)] });
      await sendMessage(recipient, threadId, 'The kitchen', { photoUrl });
      await sendMessage(sender, threadId, '', { listingId: listing.id });
      return chat;
    },
    async steps(page) {
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: 'Add photos' }).click();
      const photo = { name: 'room.jpg', mimeType: 'image/jpeg', buffer: await generatePhoto() };
      await (await fileChooser).setFiles(photo);
      await getComposer(page).fill('And this is the view from the desk in the morning');
    },
  },
  {
    name: 'chat-share-place',
    async setup(server) {
      const { tenant, provider, booking } = await createBooking(server, { state: 'accepted' });
      await storeMessages(server, tenant, booking.threadId, buildNumberedBodies(8));
      return { user: provider, path: `/chat/${booking.threadId}` };
    },
    steps: (page) => page.getByRole('button', { name: 'Share a place' }).click(),
  },
  {
    name: 'chat-new-messages',
    async setup(server) {
      longChat = await createMatchChat(server);
      await storeMessages(server, longChat.recipient, longChat.threadId, buildNumberedBodies(20));
      return longChat;
    },
    async steps(page, server) {
      await page.getByText('Message 20').hover();
      await page.mouse.wheel(0, -400);
      await expect(page.getByText('Message 20')).not.toBeInViewport();
      await storeMessages(server, longChat.recipient, longChat.threadId, ['Still there?']);
      await page.getByRole('button', { name: '1 new message' }).waitFor();
    },
  },
  {
    name: 'chat-message-options',
    setup: createBookingChat,
    steps: (page) => page.getByRole('button', { name: 'Thank you!' }).click(),
  },
  {
    name: 'chat-closed',
    async setup(server) {
      const user = await createUser(server);
      const scammer = await createUser(server, { name: LONG_NAME, email: 'scammer@example.com' });
      const threadId = await createThread(server, user, scammer);
      await storeMessages(server, scammer, threadId, ['Zelle me the deposit and it’s yours']);
      return { user, path: `/chat/${threadId}` };
    },
    async steps(page, server) {
      // Any refetch after the suspension removes the composer, so the message is queued first.
      await page.context().setOffline(true);
      await sendText(page, 'I only pay in the app.');
      await server.database.execute(
        `UPDATE users SET suspended_at = now() WHERE email = 'scammer@example.com'`,
      );
      await page.context().setOffline(false);
      await page.getByText('closed to new messages').waitFor();
    },
  },
]);
