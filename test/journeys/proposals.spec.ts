import { createBooking, createStayInArrears, setClockToDate } from '../support/bookings';
import { createListing } from '../support/listings';
import { listRentPeriods } from '../support/money';
import { createUser } from '../support/users';
import { getField, pressButton } from './account-actions';
import { dropNextResponse, pickDate } from './app-actions';
import {
  chooseFromBookingMenu,
  confirmAction,
  expectBookingStatus,
  expectScreenText,
  getGroup,
  openRentScreen,
} from './booking-actions';
import { expect, test } from './fixtures';
import { submitSignature } from './signature-actions';
import { expectToast } from './toasts';

test('an offer from the request form is countered and accepted', async ({ server, openApp }) => {
  const provider = await createUser(server, { name: 'Maya Chen' });
  const listing = await createListing(provider);
  const tenantPage = await openApp(await createUser(server), `/listing/${listing.id}/request`);
  await pressButton(tenantPage, 'One month');
  await tenantPage.getByRole('switch', { name: 'Make an offer' }).click();
  await getField(tenantPage, 'Monthly rent, in USD').fill('$900');
  await pressButton(tenantPage, 'Send request');
  await expectBookingStatus(tenantPage, 'Offer made');

  const [thread] = (await provider.get('/threads')).items;
  const providerPage = await openApp(provider, `/chat/${thread.id}`);
  await expect(getGroup(providerPage, 'Proposed terms')).toContainText('$50.00 less');
  await pressButton(providerPage, 'Review proposal');
  await pressButton(providerPage, 'Counter-offer');
  await getField(providerPage, 'Monthly rent, in USD').fill('925');
  await pressButton(providerPage, 'Send proposal');

  await pressButton(tenantPage, 'Review proposal');
  await confirmAction(tenantPage, 'Accept these terms', 'Yes, accept');
  await expectBookingStatus(tenantPage, 'Spot reserved');
  await expectScreenText(providerPage, '$925.00 a month');
});

test('a stay is extended with a new agreement, and the old one stays on record', async ({
  server,
  openApp,
}) => {
  const { id, tenant, provider } = await createBooking(server, {
    state: 'released',
    startDate: '2027-05-15',
  });
  await setClockToDate(server, '2027-08-16');
  const tenantPage = await openApp(tenant, `/booking/${id}`);
  await chooseFromBookingMenu(tenantPage, 'Propose a change');
  await pressButton(tenantPage, /^Last day/);
  await pickDate(tenantPage.getByRole('dialog'), '2027-09-03');
  await expect(getGroup(tenantPage, 'Left to pay')).toContainText('Aug 21, 2027$429.03');
  await pressButton(tenantPage, 'Review new agreement');
  await expectScreenText(tenantPage, 'or keep the current agreement by not signing.');
  await submitSignature(tenantPage, tenant, 'Sign and send');
  await expectBookingStatus(tenantPage, 'Change proposed');

  const providerPage = await openApp(provider, `/booking/${id}/proposal`);
  await submitSignature(providerPage, provider, 'Sign and accept');
  await expect(getGroup(providerPage, 'What happens next')).toContainText('Sep 3, 2027');
  await expectBookingStatus(tenantPage, 'The next rent is $429.03 on Aug 21, 2027.');
  await pressButton(tenantPage, 'Agreement');
  await pressButton(tenantPage, 'Previous agreement');
  await expectScreenText(tenantPage, 'A new agreement replaced this one');
});

test('rent in arrears stays owed after an early end, until it is waived', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const stay = await createStayInArrears(server);
  await stay.tenant.post(`${stay.path}/end/propose`);
  const page = await openApp(stay.provider, `/booking/${stay.id}/proposal`);
  await expect(getGroup(page, "Left for Robin O'Test to pay")).toContainText(
    'Overdue since May 1, 2027$950.00',
  );
  await confirmAction(page, 'Agree to end the stay', 'Yes, end the stay');

  await chooseFromBookingMenu(page, 'Waive rent');
  await dropNextResponse(page, '/rent/waive');
  await confirmAction(page, /^Waive \$316.66/, 'Yes, waive $316.66');
  await expectToast(page, 'You waived $316.66.');
  await openRentScreen(page);
  await expect(getGroup(page, 'Waived')).toContainText('Jun 1, 2027$316.66');
});

test('a payment whose answer was lost is reported, and the next rent is not offered', async ({
  server,
  openApp,
}) => {
  const stay = await createStayInArrears(server);
  const page = await openApp(stay.tenant, `/booking/${stay.id}/checkout`);
  await pressButton(page, 'Pay $950.00');
  // The payment of a first press whose answer never arrived.
  await stay.tenant.post(`${stay.path}/charge`);

  await expect(page.getByText('$950.00 from Visa ending 4242 went through')).toBeVisible();
  expect((await listRentPeriods(stay)).slice(1, 3)).toEqual([
    '2027-05-01 95000 paid',
    '2027-06-01 95000 due',
  ]);
});

test('a payment that is seen only after its sheet closed is reported', async ({
  server,
  openApp,
}) => {
  const stay = await createStayInArrears(server);
  const page = await openApp(stay.tenant, `/booking/${stay.id}/checkout`);
  await pressButton(page, 'Pay $950.00');
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await stay.tenant.post(`${stay.path}/charge`);

  await expect(page.getByText('$950.00 from Visa ending 4242 went through')).toBeVisible();
});
