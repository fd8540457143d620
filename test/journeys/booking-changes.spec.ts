import { applyVariant } from '../screens/variants';
import { createBooking } from '../support/bookings';
import { createListing } from '../support/listings';
import { getBookingState } from '../support/money';
import { createUser } from '../support/users';
import { pressButton } from './account-actions';
import {
  chooseFromBookingMenu,
  expectBookingStatus,
  expectScreenText,
  getGroup,
} from './booking-actions';
import { expect, test } from './fixtures';

const SUMMER = { availableFrom: '2027-05-15', availableTo: '2027-08-20' };

test('a price edit under an open request form is shown before anything is sent', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  // The first request answers 409.
  allowNetworkErrors();
  const [provider, tenant] = [await createUser(server), await createUser(server)];
  const listing = await createListing(provider, { priceCents: 800_00, depositCents: 400_00 });
  const page = await openApp(tenant, `/listing/${listing.id}/request`);
  await pressButton(page, 'One month');
  await provider.patch(`/listings/${listing.id}`, { priceCents: 1100_00, depositCents: 900_00 });

  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toContainText(
    'The rent was $800.00 and is now $1,100.00. The deposit was $400.00 and is now $900.00.',
  );
  expect((await tenant.get('/bookings')).items).toEqual([]);

  await pressButton(page, 'Send at the new price');
  await expectScreenText(page, '$1,100.00 a month, $900.00 deposit');
});

test('a cancel sheet asks again when the booking was paid under it', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  // The first cancellation answers 409.
  allowNetworkErrors();
  const fixture = await createBooking(server, { state: 'signed' });
  const page = await openApp(fixture.provider, `/booking/${fixture.id}`);
  await chooseFromBookingMenu(page, 'Cancel booking');
  await expect(page.getByRole('dialog')).toContainText('Nothing has been paid');
  await fixture.tenant.post(`${fixture.path}/charge`);

  await pressButton(page, 'Yes, cancel booking');
  await expect(page.getByRole('dialog')).toContainText('gets a full refund of $1,450.00');
  await applyVariant(page, 'small-dark-large-text');
  await expect(page.getByRole('dialog').getByText(/nothing was done/)).toBeInViewport({ ratio: 1 });
  expect(await getBookingState(fixture)).toBe('paid_escrow');

  await pressButton(page, 'Yes, cancel booking');
  await expectBookingStatus(page, "You cancelled. $1,450.00 was refunded to Robin O'Test.");
});

test('a provider keeps the remaining dates on offer, and a second tenant requests them', async ({
  server,
  openApp,
}) => {
  const { provider, tenant, listing } = await createBooking(server, {
    endDate: '2027-06-30',
    listingOverrides: SUMMER,
  });
  const page = await openApp(provider, `/listing/${listing.id}/applicants`);
  await pressButton(page, 'Accept');
  await page
    .getByRole('switch', { name: /Keep Jul 1 to Aug 20 on offer\? That is \$1,562.90 more/ })
    .click();
  await pressButton(page, 'Accept request');
  await expect(
    getGroup(page, tenant.name).getByRole('button', { name: 'Send agreement' }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Requests');
  await expect(getGroup(page, 'Who holds which days')).toContainText(
    'On offerJul 1 – Aug 20, 2027',
  );

  const seekerPage = await openApp(
    await createUser(server, { name: 'Zoë Park' }),
    `/listing/${listing.id}/request`,
  );
  await pressButton(seekerPage, 'All available dates');
  await pressButton(seekerPage, 'Send request');
  await expect(getGroup(page, 'Zoë Park')).toContainText('Jul 1 – Aug 20, 2027');
});

test('an applicant whose spot is sold is told why and led to similar places', async ({
  server,
  openApp,
}) => {
  const { id, tenant, provider, listing } = await createBooking(server);
  await createListing(provider, { title: 'Attic room' });
  const page = await openApp(tenant, `/booking/${id}`);
  const rival = await createBooking(server, { state: 'signed', provider, listing });
  await expectBookingStatus(page, 'Reserved for others');
  await rival.tenant.post(`${rival.path}/charge`);
  await expectBookingStatus(page, 'Others have booked this place');

  await pressButton(page, 'See similar places');
  await expectScreenText(page, 'Attic room');
});

test('a block warns of the shared booking, which then offers unblocking', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  // The open profile answers 404 once its user is blocked.
  allowNetworkErrors();
  const { id, tenant } = await createBooking(server, { state: 'paid_escrow' });
  const page = await openApp(tenant, `/booking/${id}`);
  await pressButton(page, /^Maya Chen/);
  await pressButton(page, 'Report or block');
  await pressButton(page, /^Block Maya Chen/);
  await expect(page.getByText('You have a booking together')).toBeVisible();
  await pressButton(page, 'Block');
  await expect(page.getByText('You have a booking together')).toBeHidden();
  await page.goto(`/app/booking/${id}`);

  await expect(getGroup(page, 'Chat closed')).toContainText('contact support or cancel');
  await pressButton(page, 'Unblock Maya Chen');
  await expect(page.getByRole('button', { name: 'Message' })).toBeVisible();
});
