import { createBooking } from '../support/bookings';
import { createConversation, sendAlert, storeMessages } from '../support/chat';
import { getAlertBanner, getMessages, sendText } from './chat-actions';
import { expect, test } from './fixtures';

/** Sends a message first: its "Sent" mark shows that the socket is open. */
async function openConnectedInbox(server, openApp) {
  const conversation = await createConversation(server);
  const page = await openApp(conversation.recipient, `/chat/${conversation.threadId}`);
  await sendText(page, 'Hello');
  await getMessages(page, 'Sent').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  return { ...conversation, page };
}

test('a message raises a badge, and a banner that opens its chat', async ({ server, openApp }) => {
  const { page, sender, threadId } = await openConnectedInbox(server, openApp);
  await storeMessages(server, sender, threadId, ['Free on Saturday?']);

  await expect(page.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await getAlertBanner(page).getByRole('button', { name: 'Sam Rivera Free on Saturday?' }).click();
  await expect(getMessages(page, 'Free on Saturday?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a banner does not cover Back', async ({ server, openApp }) => {
  const { page, sender, threadId } = await openConnectedInbox(server, openApp);
  await page.getByRole('button', { name: 'Activity' }).click();
  const backBox = await page.getByRole('button', { name: 'Back' }).boundingBox();
  await storeMessages(server, sender, threadId, ['Free on Saturday?']);

  const bannerBox = await getAlertBanner(page).boundingBox();
  expect(bannerBox.y).toBeGreaterThan(backBox.y + backBox.height);
});

test('a booking request opens from the activity list', async ({ server, openApp }) => {
  const { provider } = await createBooking(server, { state: 'requested' });
  const page = await openApp(provider, '/inbox');
  await expect(page.getByRole('tab', { name: 'My Listings, 1 new' })).toBeVisible();

  await page.getByRole('button', { name: 'Activity, 1' }).click();
  const newItems = page.getByRole('button', { name: /New · / });
  await expect(newItems.first()).toContainText('1 new message');
  await newItems.last().click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await expect.poll(() => provider.get('/me/unread-counts')).toMatchObject({ alertCount: 0 });
});

test('a category that is switched off raises no banner', async ({ server, openApp }) => {
  const { page, recipient } = await openConnectedInbox(server, openApp);
  await page.getByRole('button', { name: 'Activity' }).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Bookings' }).click();
  await saveResponse;
  await page.getByRole('button', { name: 'Back' }).click();

  await sendAlert(server, recipient, { category: 'booking' });
  await expect(page.getByRole('main').getByText('Request accepted')).toBeVisible();
  expect(await getAlertBanner(page).count()).toBe(0);
});
