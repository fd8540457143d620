import { createConversation, sendAlert } from '../support/chat';
import { swipeListing } from '../support/discovery';
import { createListing } from '../support/listings';
import { createTeam, saveListingForAll } from '../support/teams';
import { createUser } from '../support/users';
import { pressButton } from './account-actions';
import { getComposer } from './chat-actions';
import { getTopCard } from './deck-actions';
import { expect, test } from './fixtures';

test('an open chat follows an unblock', async ({ server, openApp }) => {
  const { sender, recipient, threadId } = await createConversation(server);
  await sender.post('/blocks', { userId: recipient.id });
  const page = await openApp(recipient, `/chat/${threadId}`);
  await page.getByText('closed to new messages').waitFor();
  await page.waitForLoadState('networkidle');
  await sender.delete(`/blocks/${recipient.id}`);
  await expect(getComposer(page)).toBeVisible();
});

test('Saved follows a price change', async ({ server, openApp }) => {
  const [provider, seeker] = [await createUser(server), await createUser(server)];
  const listing = await createListing(provider);
  await swipeListing(seeker, listing);
  const page = await openApp(seeker, '/saved');
  await page.getByText(listing.title).waitFor();
  await page.waitForLoadState('networkidle');
  await provider.patch(`/listings/${listing.id}`, { priceCents: 800_00 });
  await expect(page.getByRole('main')).toContainText('$800.00');
});

test('an empty deck follows a saved search alert', async ({ server, openApp }) => {
  const seeker = await createUser(server);
  await seeker.post('/saved-searches', { city: 'Ann Arbor, MI' });
  const page = await openApp(seeker);
  await page.getByText('No more places').waitFor();
  // Only an open socket brings this badge, and a search is not repeated when the socket opens.
  await sendAlert(server, seeker);
  await page.getByRole('tab', { name: 'Inbox, 1 new' }).waitFor();
  const listing = await createListing(await createUser(server));
  await server.runDueWork();
  await expect(getTopCard(page)).toContainText(listing.title);
});

test('a covered screen refetches when it returns', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings/verification');
  const verifyButton = page.getByRole('button', { name: /^Verify/ });
  await verifyButton.waitFor();
  await pressButton(page, 'Confirm school email');
  await page.waitForLoadState('networkidle');
  await server.database.execute(`UPDATE users SET id_status = 'verified'`);
  await pressButton(page, 'Back');
  await page.getByRole('heading', { name: 'Verification' }).waitFor();
  await expect(verifyButton).toBeHidden();
});

test('an open invitation says when it is declined', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id, path, inviter, invitee } = await createTeam(server, { isAccepted: false });
  const page = await openApp(inviter, `/team/${id}`);
  await page.getByText('Almost a team').waitFor();
  await page.waitForLoadState('networkidle');
  await invitee.delete(path);
  await expect(page.getByText('This team has ended')).toBeVisible();
});

test('a place opened from a team is requested for both', async ({ server, openApp }) => {
  const { id, inviter, invitee } = await createTeam(server);
  const listing = await createListing(await createUser(server), { spotsTotal: 2 });
  await saveListingForAll([inviter, invitee], listing.id);
  const page = await openApp(inviter, `/team/${id}`);
  await page.getByRole('button', { name: listing.title }).click();
  await page.getByText('You and Lena Fischer both saved this').waitFor();
  await pressButton(page, 'Request two spots');
  await expect(page.getByText('Two spots, with Lena Fischer')).toBeVisible();
});

test('Unmatch closes the open chat', async ({ server, openApp }) => {
  const { inviter } = await createTeam(server);
  const [{ threadId }] = (await inviter.get('/matches')).items;
  const page = await openApp(inviter, `/chat/${threadId}`);
  for (const name of ['Report or block', /^Unmatch Lena/, 'Unmatch']) await pressButton(page, name);
  await expect(page.getByText('closed to new messages')).toBeVisible();
});
