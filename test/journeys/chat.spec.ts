import { LONG_NAME } from '../screens/screen-fixtures';
import { createBooking } from '../support/bookings';
import {
  buildNumberedBodies,
  createConversation,
  createThread,
  listBodies,
  storeMessages,
} from '../support/chat';
import { createListing, generatePhoto } from '../support/listings';
import { createUser } from '../support/users';
import { getSheet, openTab } from './app-actions';
import { getComposer, getMessages, getSendButton, getThreadRow, sendText } from './chat-actions';
import { expect, test } from './fixtures';

test('acceptance 6: each thread shows its own name and messages', async ({ server, openApp }) => {
  const provider = await createUser(server, { name: 'Priya Nair' });
  const ana = await createUser(server, { name: 'Ana Souza' });
  const ben = await createUser(server, { name: 'Ben Okafor' });
  const listing = await createListing(provider);
  const benThread = await ben.post('/threads', { listingId: listing.id });
  await storeMessages(server, ben, benThread.id, ['Is there parking?']);
  const page = await openApp(provider, '/inbox');

  const anaPage = await openApp(ana, `/listing/${listing.id}`);
  await anaPage.getByRole('button', { name: 'Message' }).click();
  await sendText(anaPage, 'Are cats welcome?');

  await expect(getThreadRow(page, 'Ana Souza')).toHaveAccessibleName(/cats welcome\? 1 unread/);
  await expect(getThreadRow(page, 'Ben Okafor')).toContainText('Is there parking?');
  await getThreadRow(page, 'Ana Souza').click();
  await expect(page.getByRole('article')).toHaveText([/Are cats welcome\?/]);
  await expect(getMessages(anaPage, 'Are cats welcome?')).toContainText('Read');
  await page.getByRole('button', { name: 'Back' }).click();
  await getThreadRow(page, 'Ben Okafor').click();
  await expect(page.getByRole('article')).toHaveText([/Is there parking\?/]);
});

test('the Enter that confirms Japanese input does not send', async ({ server, openApp }) => {
  const { sender, threadId } = await createConversation(server);
  const page = await openApp(sender, `/chat/${threadId}`);
  await getComposer(page).fill('東京');
  // As Safari reports it, after the composition has ended.
  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await page.keyboard.insertText('です');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('article')).toHaveText([/東京です/]);
});

test('a match leads to a chat and a photo', async ({ server, openApp }) => {
  const sam = await createUser(server, { name: 'Sam Rivera', lookingForRoommates: true });
  const priya = await createUser(server, { name: 'Priya Nair', lookingForRoommates: true });
  const priyaPage = await openApp(priya, '/people');
  const likeResponse = priyaPage.waitForResponse('**/swipes');
  await priyaPage.getByRole('button', { name: 'Like', exact: true }).click();
  await likeResponse;

  const page = await openApp(sam, '/people');
  await page.getByRole('button', { name: 'Like', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Say hello' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  const photo = { name: 'room.jpg', mimeType: 'image/jpeg', buffer: await generatePhoto() };
  await (await fileChooser).setFiles(photo);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await sendText(page, 'What about this one?');
  await expect.poll(() => sam.get('/me/unread-counts')).toMatchObject({ alertCount: 0 });

  await openTab(priyaPage, 'Inbox');
  await getThreadRow(priyaPage, 'Sam Rivera').click();
  const image = getMessages(priyaPage, 'What about this one?').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 320);
});

test('three fast taps on Send store one message, and "ok" typed twice stores two', async ({
  server,
  openApp,
}) => {
  const { sender, threadId } = await createConversation(server);
  const page = await openApp(sender, `/chat/${threadId}`);
  await getComposer(page).fill('Hello');
  // In one task, so that no render separates the taps.
  await getSendButton(page).evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await sendText(page, 'ok');
  await sendText(page, 'ok');

  await expect(page.getByRole('article')).toHaveText([/ok.*Sent/, /ok.*Sent/, /Hello.*Sent/]);
  expect(await listBodies(sender, threadId)).toEqual(['Hello', 'ok', 'ok']);
});

test('a provider accepts and sends the agreement from the chat', async ({ server, openApp }) => {
  const { id, booking, tenant, provider } = await createBooking(server, { state: 'requested' });
  const tenantPage = await openApp(tenant, `/booking/${id}`);
  const page = await openApp(provider, `/chat/${booking.threadId}`);

  for (const name of ['Accept', 'Accept request', 'Send agreement', 'Send and review']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect(page).toHaveURL(`/app/booking/${id}/agreement`);
  await expect(tenantPage.getByRole('main').getByRole('button', { name: /sign/i })).toBeVisible();
});

test('a shared place opens from the chat', async ({ server, openApp }) => {
  const { sender, threadId } = await createConversation(server);
  const listing = await createListing(sender);
  const page = await openApp(sender, `/chat/${threadId}`);
  await page.getByRole('button', { name: 'Share a place' }).click();
  await getSheet(page, 'Share a place').getByRole('button', { name: listing.title }).click();

  await getMessages(page, 'Sent').getByRole('button', { name: listing.title }).click();
  await expect(page).toHaveURL(`/app/listing/${listing.id}`);
});

test('a request to pay outside the app can be reported from its notice', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['Rent is $950', 'Zelle me the deposit']);
  const page = await openApp(recipient, `/chat/${threadId}`);
  await expect(getMessages(page, 'Pay only in Semestay')).toHaveText([/Zelle me the deposit/]);

  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'A scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('will review your report')).toBeVisible();
});

test('scrolling up loads earlier messages', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['The very first', ...buildNumberedBodies(70)]);
  const page = await openApp(recipient, `/chat/${threadId}`);
  await getMessages(page, 'Message 70').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getMessages(page, 'The very first')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('a thread that fails to load shows Retry', async ({ server, openApp, allowNetworkErrors }) => {
  allowNetworkErrors();
  const { sender, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['Hello']);
  const page = await openApp(sender, '/inbox');
  await page.route('**/messages*', (route) => route.abort());
  await getThreadRow(page, 'Priya Nair').click();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();

  await page.unrouteAll();
  await retryButton.click();
  await expect(getMessages(page, 'Hello')).toBeVisible();
});

test('a message that arrives while scrolled up stays unread behind a button', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, threadId } = await createConversation(server);
  const countUnread = async () => (await recipient.get('/me/unread-counts')).messageCount;
  await storeMessages(server, sender, threadId, buildNumberedBodies(20));
  const page = await openApp(recipient, `/chat/${threadId}`);
  await expect.poll(countUnread).toBe(0);
  await getMessages(page, 'Message 20').hover();
  await page.mouse.wheel(0, -600);
  await expect(getMessages(page, 'Message 20')).not.toBeInViewport();

  await storeMessages(server, sender, threadId, ['Still there?', 'Hello?']);
  const button = page.getByRole('button', { name: '2 new messages' });
  await button.waitFor();
  expect(await countUnread()).toBe(2);
  await button.click();
  await expect(getMessages(page, 'Hello?')).toBeInViewport();
  await expect.poll(countUnread).toBe(0);
});

test('a long name leaves a thread’s time on one line', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createThread(server, user, await createUser(server, { name: LONG_NAME }));
  const page = await openApp(user, '/inbox');

  await expect(page.getByText(/^11:\d\d\sAM$/)).toHaveCSS('height', '16px');
});
