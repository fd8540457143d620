import { createBooking } from '../support/bookings';
import { storeMessages } from '../support/chat';
import { createListingThread } from '../support/viewings';
import { pressButton } from './account-actions';
import { confirmAction, expectScreenText } from './booking-actions';
import { expect, test } from './fixtures';

test('two people in different zones arrange a viewing, and one cancels', async ({
  server,
  openApp,
}) => {
  const { provider, seeker, threadId } = await createListingThread(server);
  const providerPage = await openApp(provider, `/chat/${threadId}`);
  const seekerPage = await openApp(seeker, `/chat/${threadId}`, { timezoneId: 'Asia/Tokyo' });

  await pressButton(seekerPage, 'Propose a viewing');
  await seekerPage.getByLabel('Video call link').fill('meet.example/room');
  for (const slot of [/^9:00\sPM\s*8:00\sAM there/, /^10:30\sPM/]) {
    await confirmAction(seekerPage, 'Add a time', slot);
  }
  await pressButton(seekerPage, 'Send proposal');

  await pressButton(providerPage, 'Pick a time for the viewing');
  await providerPage.getByRole('radio', { name: /9:30\sAM EDT.*10:30\sPM for Priya/ }).click();
  await pressButton(providerPage, 'Confirm this time');

  await pressButton(seekerPage, /^Viewing Sat, Apr 3, 10:30\sPM/);
  await expect(seekerPage.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
  await confirmAction(seekerPage, 'Cancel viewing', 'Cancel viewing');
  await expectScreenText(providerPage, /Propose a viewing.*Priya Nair cancelled a viewing/);
});

test('a chat offers a viewing only until the stay is paid', async ({ server, openApp }) => {
  const { tenant, booking, path } = await createBooking(server, { state: 'signed' });
  const page = await openApp(tenant, `/chat/${booking.threadId}`);
  const offer = page.getByRole('button', { name: 'Propose a viewing' });
  await offer.waitFor();

  await tenant.post(`${path}/charge`);

  await expect(offer).toBeHidden();
});

test('a link in a chat opens after showing its host', async ({ server, openApp }) => {
  const { provider, seeker, threadId } = await createListingThread(server);
  await storeMessages(server, provider, threadId, [`Have a look: ${server.url}/help.`]);
  const page = await openApp(seeker, `/chat/${threadId}`);
  await page.getByText(`${server.url}/help`, { exact: true }).click();
  await expect(page.getByRole('dialog').getByText('127.0.0.1', { exact: true })).toBeVisible();
  const pendingTab = page.context().waitForEvent('page');
  await pressButton(page, 'Open link');
  await expect(await pendingTab).toHaveURL(`${server.url}/help`);
});
