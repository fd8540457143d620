import { publishChange } from '../../server/src/workflows/alerts/events/publish-change';
import { createBooking } from '../support/bookings';
import { getBookingState, listMoneyMoves, listPayoutStates } from '../support/money';
import { createUser } from '../support/users';
import { pressButton } from './account-actions';
import { dropNextResponse, getSheet } from './app-actions';
import {
  chooseFromBookingMenu,
  confirmAction,
  expectBookingStatus,
  expectScreenText,
  getGroup,
  openRentScreen,
  payAtCheckout,
} from './booking-actions';
import { getAlertBanner } from './chat-actions';
import { expect, test } from './fixtures';
import { completeIdentityCheck } from './payment-actions';

const oneMonthFromToday = { startDate: '2027-04-01', endDate: '2027-04-30' };

test('acceptance 8: a payment in test mode is held in escrow, with no payout', async ({
  server,
  openApp,
}) => {
  const fixture = await createBooking(server, { state: 'signed' });
  const page = await openApp(fixture.tenant, `/booking/${fixture.id}/checkout`);
  await expectScreenText(
    page,
    'First month$950.00Deposit$500.00Platform fee$0.00Total in USD$1,450.00',
  );

  await pressButton(page, 'Pay $1,450.00');
  await expect(getSheet(page, 'Payment')).toContainText('Test mode');
  await pressButton(page, 'Confirm payment');

  await expect(getGroup(page, 'Sunny room near campus')).toContainText(
    'Your $1,450.00 is held in escrow',
  );
  await expect(getGroup(page, 'What happens next')).toContainText('Move in on May 15, 2027');
  expect(await getAlertBanner(page).count()).toBe(0);
  expect(await getBookingState(fixture)).toBe('paid_escrow');
  expect(await listPayoutStates(fixture)).toEqual([]);
});

test('acceptance 9: confirming move-in pays a verified provider, even if the response is lost', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const fixture = await createBooking(server, { state: 'paid_escrow', ...oneMonthFromToday });
  const tenantPage = await openApp(fixture.tenant, '/stays');
  await dropNextResponse(tenantPage, '/confirm-move-in');
  await confirmAction(tenantPage, 'Confirm move-in', 'Yes, release $1,450.00');
  await expectScreenText(tenantPage, 'Welcome home');

  const providerPage = await openApp(fixture.provider, '/payouts');
  await providerPage.getByRole('tab', { name: 'History' }).click();
  await expect(providerPage.getByRole('button', { name: '$1,450.00 Paid' })).toBeVisible();
  expect(await getBookingState(fixture)).toBe('released');
});

test('acceptance 10: a payout is held until the provider verifies', async ({ server, openApp }) => {
  const fixture = await createBooking(server, {
    state: 'paid_escrow',
    isProviderVerified: false,
    ...oneMonthFromToday,
  });
  const tenantPage = await openApp(fixture.tenant, '/stays');
  await confirmAction(tenantPage, 'Confirm move-in', 'Yes, release $1,450.00');

  const providerPage = await openApp(fixture.provider, '/payouts');
  await expect(providerPage.getByRole('button', { name: '$1,450.00 Held' })).toBeVisible();
  await pressButton(providerPage, 'Verify identity');
  await completeIdentityCheck(providerPage);

  await expectScreenText(providerPage, 'Paid out so far$1,450.00');
  expect(await listPayoutStates(fixture)).toEqual(['paid']);
});

test('acceptance 11: two paid bookings fill a listing with two spots', async ({
  server,
  openApp,
}) => {
  const { provider, listing } = await createBooking(server, {
    state: 'paid_escrow',
    listingOverrides: { spotsTotal: 2 },
  });
  const secondBooking = await createBooking(server, { state: 'signed', provider, listing });
  await payAtCheckout(await openApp(secondBooking.tenant, `/booking/${secondBooking.id}/checkout`));

  const providerPage = await openApp(provider, '/my-listings');
  await expect(providerPage.getByRole('article')).toContainText('Filled');
  const seekerPage = await openApp(await createUser(server));
  await expectScreenText(seekerPage, 'No more places – widen filters');
});

test('a refresh during the charge does not hide its refusal', async ({ server, openApp }) => {
  const { id, tenant } = await createBooking(server, { state: 'signed' });
  await server.failNext('charge');
  const page = await openApp(tenant, `/booking/${id}/checkout`);
  const { paymentProcessor } = server.context;
  server.context.paymentProcessor = {
    ...paymentProcessor,
    async charge(request) {
      await server.database.runTransaction((transaction) =>
        publishChange(server.context, transaction, [tenant.id], ['bookings']),
      );
      await page.getByText('Total in USD').waitFor({ state: 'detached' });
      return paymentProcessor.charge(request);
    },
  };

  await pressButton(page, 'Pay $1,450.00');
  await pressButton(page, 'Confirm payment');

  await expect(getSheet(page, 'Payment')).toContainText('Nothing was charged');
});

test('a refused charge leaves the booking signed, and Try again pays once', async ({
  server,
  openApp,
}) => {
  const fixture = await createBooking(server, { state: 'signed' });
  await server.failNext('charge');
  const page = await openApp(fixture.tenant, `/booking/${fixture.id}/checkout`);

  await pressButton(page, 'Pay $1,450.00');
  await pressButton(page, 'Confirm payment');
  await expect(getSheet(page, 'Payment')).toContainText('Nothing was charged');
  expect(await getBookingState(fixture)).toBe('signed');

  await getSheet(page, 'Payment').getByRole('button', { name: 'Try again' }).click();
  await expect(page).toHaveURL(/\/stays\?paid=/);
  expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000']);
});

test('Checkout says so when payments are not set up', async ({ server, openApp }) => {
  const fixture = await createBooking(server, { state: 'signed' });
  server.context.paymentProcessor = undefined;
  const page = await openApp(fixture.tenant, `/booking/${fixture.id}/checkout`);

  await expectScreenText(page, 'Payments are not set up');
  await expect(page.getByRole('button', { name: 'Pay $1,450.00' })).toBeDisabled();
});

const offlineCases = [
  { activity: 'Signing', state: 'agreement_sent', route: 'agreement', label: 'Sign agreement' },
  { activity: 'Paying', state: 'signed', route: 'checkout', label: 'Pay $1,450.00' },
] as const;

for (const { activity, state, route, label } of offlineCases) {
  test(`${activity} is disabled while offline`, async ({ server, openApp, allowNetworkErrors }) => {
    allowNetworkErrors();
    const { id, tenant } = await createBooking(server, { state });
    const page = await openApp(tenant, `/booking/${id}/${route}`);
    await expect(page.getByRole('button', { name: label })).toBeEnabled();

    await page.context().setOffline(true);

    await expectScreenText(page, `${activity} needs a connection.`);
    await expect(page.getByRole('button', { name: label })).toBeDisabled();
  });
}

test('cancelling states the refund before it asks to confirm', async ({ server, openApp }) => {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  const page = await openApp(fixture.tenant, `/booking/${fixture.id}`);

  await chooseFromBookingMenu(page, 'Cancel booking');
  await expect(page.getByRole('dialog')).toContainText('You get a full refund of $1,450.00');
  await pressButton(page, 'Yes, cancel booking');

  await expectBookingStatus(page, 'Booking cancelled');
  await openRentScreen(page);
  await expect(getGroup(page, 'Where the money is')).toContainText('Refunded to you$1,450.00');
});
