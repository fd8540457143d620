import type { Page } from '@playwright/test';
import { createConversation, sendAlert, storeMessages } from '../support/chat';
import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { isApiUrl, openTab, waitForCachedText, waitForScreenDownload } from './app-actions';
import { getTopCard } from './deck-actions';
import { expect, test } from './fixtures';

const FIRST_SCREEN_REQUESTS = [
  'GET /bookings',
  'GET /listings',
  'GET /me/booking-tasks',
  'GET /me/unread-counts',
  'GET /server-info',
];

/** Otherwise a slow machine ends the app's wait for its socket, and the reads are repeated. */
function disableLongTimeouts() {
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs > 1000 ? 0 : setTimeout(callback, delayMs, ...callbackArguments);
}

/** Opens the deck, and returns the sorted API requests up to the first idle second. */
async function listStartUpRequests(page: Page) {
  await page.goto('about:blank');
  await page.addInitScript(disableLongTimeouts);
  const requests: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (isApiUrl(url)) requests.push(`${request.method()} ${url.pathname}`);
  });
  await page.goto('/app/');
  await getTopCard(page).waitFor();
  await waitForScreenDownload(page);
  return requests.sort();
}

test.beforeEach(async ({ server }) => {
  await createListing(await createUser(server), { title: 'Sunny attic room' });
});

test('a start without a cache sends each request once', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, '/help', { hasOwnContext: true, isPublicPage: true });

  expect(await listStartUpRequests(page)).toEqual([...FIRST_SCREEN_REQUESTS, 'PUT /me/time-zone']);
});

test('a restart requests only what the first screen shows', async ({ server, openApp }) => {
  const user = await createUser(server);
  await sendAlert(server, user);
  const page = await openApp(user, '/', { hasOwnContext: true });
  await waitForCachedText(page, 'time-zone-report');

  expect(await listStartUpRequests(page)).toEqual(FIRST_SCREEN_REQUESTS);
});

test('the inbox is cached once the user leaves the first screen', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['Is it still free?']);
  const page = await openApp(sender);

  await openTab(page, 'Profile');

  await waitForCachedText(page, recipient.name);
});

test('a socket that never connects does not stop the reads', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createListing(user, { title: 'Garden studio' });
  const page = await openApp(user, '/help', { hasOwnContext: true, isPublicPage: true });
  await page.addInitScript('globalThis.WebSocket = class { close() {} }');

  await page.goto('/app/my-listings');

  await expect(page.getByText('Garden studio')).toBeVisible();
});
