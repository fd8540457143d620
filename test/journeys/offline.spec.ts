import type { Page } from '@playwright/test';
import { createUserWithPassword, TEST_PASSWORD } from '../support/accounts';
import {
  buildNumberedBodies,
  createConversation,
  createThread,
  listBodies,
  storeMessages,
} from '../support/chat';
import { swipePerson } from '../support/discovery';
import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { openTab, waitForCachedText, waitForScreenDownload } from './app-actions';
import { getComposer, getMessages, getThreadRow, sendText } from './chat-actions';
import { getTopCard, pressDeckButton } from './deck-actions';
import { expect, test } from './fixtures';

test.beforeEach(({ allowNetworkErrors }) => allowNetworkErrors());

const getOfflineBanner = (page: Page) => page.getByText('Offline', { exact: true });

async function enableAirplaneMode(page: Page) {
  await waitForScreenDownload(page);
  await page.context().setOffline(true);
  await getOfflineBanner(page).waitFor();
}

const disableAirplaneMode = (page: Page) => page.context().setOffline(false);

/** Without a reachable server the app's own files still load, as they do on a phone. */
async function restartApp(page: Page, { isServerReachable }) {
  await page.close();
  await disableAirplaneMode(page);
  const newPage = await page.context().newPage();
  if (!isServerReachable) {
    const isServerUrl = (url: URL) => !url.pathname.startsWith('/app');
    await newPage.route(isServerUrl, (route) => route.abort());
    await newPage.routeWebSocket(isServerUrl, (webSocket) => webSocket.close());
  }
  await newPage.goto('/app/');
  return newPage;
}

async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
}

async function signIn(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance 12: a message sent in airplane mode is delivered once', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, threadId } = await createConversation(server);
  const page = await openApp(sender, `/chat/${threadId}`);
  const recipientPage = await openApp(recipient, `/chat/${threadId}`);
  await getComposer(page).waitFor();

  await enableAirplaneMode(page);
  await sendText(page, 'Boarding now');
  await sendText(recipientPage, 'Safe flight');
  await expect(getMessages(recipientPage, 'Safe flight')).toContainText('Sent');
  await expect(page.getByRole('article')).toHaveText([/Boarding now.*Queued/]);

  await disableAirplaneMode(page);
  await expect(page.getByRole('article')).toHaveText([/Boarding now.*Read/, /Safe flight/]);
  await expect(getMessages(recipientPage, 'Boarding now')).toHaveCount(1);
  expect(await listBodies(recipient, threadId)).toEqual(['Safe flight', 'Boarding now']);
});

test('the cache and a full queue survive an offline restart', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, recipient, threadId, ['From before', 'Latest']);
  const listing = await createListing(await createUser(server));
  const page = await openApp(sender, '/');
  await page.getByText(listing.title).waitFor();
  await openTab(page, 'Inbox');
  await getThreadRow(page, 'Priya Nair').click();
  await waitForCachedText(page, 'From before');

  await enableAirplaneMode(page);
  const bodies = buildNumberedBodies(50);
  for (const body of bodies) {
    await getComposer(page).fill(body);
    await page.keyboard.press('Enter');
  }

  const offlinePage = await restartApp(page, { isServerReachable: false });
  await getOfflineBanner(offlinePage).waitFor();
  await offlinePage.getByRole('button', { name: 'Save', exact: true }).click();
  await openTab(offlinePage, 'Inbox');
  await getThreadRow(offlinePage, 'Queued: Message 50').click();
  await expect(getMessages(offlinePage, 'From before')).toBeAttached();

  await restartApp(offlinePage, { isServerReachable: true });
  const expectedBodies = ['From before', 'Latest', ...bodies];
  await expect.poll(() => listBodies(recipient, threadId)).toEqual(expectedBodies);
  const listSwipes = () => server.database.queryRows('SELECT target_id FROM swipes');
  await expect.poll(listSwipes).toEqual([{ targetId: listing.id }]);
});

test('a queue waits for its own account while another uses the device', async ({
  server,
  openApp,
}) => {
  const sam = await createUserWithPassword(server, { name: 'Sam Rivera' });
  const priya = await createUserWithPassword(server, { name: 'Priya Nair' });
  await createThread(server, sam, priya);
  const page = await openApp(sam, '/profile');
  await page.getByText('Sam Rivera').waitFor();
  await openTab(page, 'Inbox');
  await getThreadRow(page, 'Priya Nair').click();
  await getComposer(page).waitFor();
  await enableAirplaneMode(page);
  await sendText(page, 'Queued by Sam');
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);
  await disableAirplaneMode(page);

  await signIn(page, priya.email);
  await openTab(page, 'Inbox');
  await getThreadRow(page, 'Sam Rivera').click();
  await sendText(page, 'From Priya');
  await expect(page.getByRole('article')).toHaveText([/From Priya.*Sent/]);
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);

  await signIn(page, sam.email);
  await expect
    .poll(async () => (await priya.get('/threads')).items[0].lastMessage)
    .toMatchObject({ body: 'Queued by Sam', senderId: sam.id });
});

test('a refused message is marked and does not block the rest', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  const blocker = await createUser(server, { name: 'Ben Okafor' });
  await createThread(server, sender, blocker);
  const page = await openApp(sender, `/chat/${threadId}`);
  await getComposer(page).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await getThreadRow(page, 'Ben Okafor').click();
  await getComposer(page).waitFor();

  await enableAirplaneMode(page);
  await blocker.post('/blocks', { userId: sender.id });
  await sendText(page, 'Hi Ben');
  await page.getByRole('button', { name: 'Back' }).click();
  await getThreadRow(page, 'Priya Nair').click();
  await sendText(page, 'Hi Priya');
  await disableAirplaneMode(page);

  await expect.poll(() => listBodies(recipient, threadId)).toEqual(['Hi Priya']);
  await page.getByRole('button', { name: 'Back' }).click();
  await getThreadRow(page, 'Not sent: Hi Ben').click();
  await expect(getMessages(page, 'Hi Ben')).toContainText('You can no longer send messages');
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
});

test('a like that is undone offline makes no match', async ({ server, openApp }) => {
  const user = await createUser(server, { lookingForRoommates: true });
  const admirer = await createUser(server, { name: 'Priya Nair', lookingForRoommates: true });
  await swipePerson(admirer, user);
  const page = await openApp(user, '/people');
  await getTopCard(page).waitFor();

  await enableAirplaneMode(page);
  for (const name of ['Like', 'Undo', 'Pass'] as const) await pressDeckButton(page, name);
  const swipeResponse = page.waitForResponse('**/swipes');
  await disableAirplaneMode(page);

  expect(await (await swipeResponse).json()).toMatchObject({ direction: 'pass' });
  expect((await user.get('/matches')).items).toEqual([]);
});

test('an unopened chat can be read offline, and stays read', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['The door code is 4411', 'See you']);
  const page = await openApp(recipient, '/inbox');
  await waitForCachedText(page, 'The door code');

  await enableAirplaneMode(page);
  await getThreadRow(page, 'Sam Rivera').click();
  await getMessages(page, 'The door code').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await disableAirplaneMode(page);
  await expect.poll(() => recipient.get('/me/unread-counts')).toMatchObject({ messageCount: 0 });
});

test('a screen whose download failed opens when the connection returns', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/', { hasOwnContext: true });
  await page.route('**/index-*.js', (route) => route.abort());
  await page.getByRole('navigation').waitFor();
  await page.context().setOffline(true);
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.unrouteAll();
  await disableAirplaneMode(page);

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
