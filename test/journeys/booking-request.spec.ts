import { createBooking } from '../support/bookings';
import { createListing } from '../support/listings';
import { getBookingState } from '../support/money';
import { createMatchedPair, saveListingForAll } from '../support/teams';
import { createUser } from '../support/users';
import { getField, pressButton } from './account-actions';
import { pickDate } from './app-actions';
import { confirmAction, expectScreenText, getGroup } from './booking-actions';
import { expect, test } from './fixtures';

test('a stay under one month names the earliest last day', async ({ server, openApp }) => {
  const listing = await createListing(await createUser(server), { availableFrom: '2027-06-01' });
  const page = await openApp(await createUser(server), `/listing/${listing.id}/request`);

  await pickDate(page, '2027-06-01');
  await pressButton(page, '29');
  await expect(page.getByRole('alert')).toContainText('End on Jun 30, 2027 or later.');
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();

  await pressButton(page, 'One month');
  await expect(getGroup(page, 'Payment schedule')).toContainText('Jun 1, 2027$950.00');
});

test('leaving a request with a typed note asks first', async ({ server, openApp }) => {
  const listing = await createListing(await createUser(server));
  const page = await openApp(await createUser(server), `/listing/${listing.id}`);
  await pressButton(page, 'Request to book');
  const noteField = getField(page, `Note to ${listing.provider.name} (optional)`);
  await noteField.fill('Hello from Seoul');

  await confirmAction(page, 'Back', 'Keep editing');
  await expect(noteField).toHaveValue('Hello from Seoul');
  await confirmAction(page, 'Back', 'Discard');
  await expect(page).toHaveURL(`/app/listing/${listing.id}`);
});

test('a provider declines an applicant', async ({ server, openApp }) => {
  const fixture = await createBooking(server);
  const page = await openApp(fixture.provider, `/listing/${fixture.listing.id}/applicants`);

  await confirmAction(page, 'Decline', 'Decline request');

  await expect(getGroup(page, fixture.tenant.name)).toContainText('Not accepted');
  expect(await getBookingState(fixture)).toBe('declined');
});

test('two matched people team up and book two spots together', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const listing = await createListing(provider, { spotsTotal: 2 });
  const { inviter, invitee } = await createMatchedPair(server);
  await saveListingForAll([inviter, invitee], listing.id);

  const inviterPage = await openApp(inviter, `/person/${invitee.id}`);
  await confirmAction(inviterPage, 'Team up', 'Send invitation');
  await pressButton(await openApp(invitee, '/teams'), 'Accept invitation');

  await pressButton(inviterPage, 'Places you both saved');
  await pressButton(inviterPage, 'Request two spots');
  await pressButton(inviterPage, 'One month');
  await pressButton(inviterPage, 'Send request');
  await expectScreenText(inviterPage, 'Together with Lena Fischer');
  await pressButton(inviterPage, 'Back');
  await expect(inviterPage.getByRole('button', { name: 'View booking' })).toBeVisible();

  const providerPage = await openApp(provider, `/listing/${listing.id}/applicants`);
  await getGroup(providerPage, inviter.name).getByRole('button', { name: 'Accept' }).click();
  await pressButton(providerPage, 'Accept both');
  await expect(providerPage.getByRole('tab', { name: 'Accepted 2' })).toBeVisible();
  expect((await invitee.get('/bookings')).items).toMatchObject([{ state: 'accepted' }]);
});
