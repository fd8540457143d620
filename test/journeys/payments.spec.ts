import { createBooking, setClockToDate } from '../support/bookings';
import { createCheapBooking } from '../support/minimum-charge';
import { listMoneyMoves } from '../support/money';
import { createOpenCharge, removeInstrument, settleOpenPayments } from '../support/payments';
import { createUser } from '../support/users';
import { addInstrument } from '../support/vendor-pages';
import { pressButton } from './account-actions';
import { confirmAction, expectScreenText, getGroup } from './booking-actions';
import { expect, test } from './fixtures';
import { chooseOnVendorPage, completeIdentityCheck } from './payment-actions';

test('an abandoned identity check is continued', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/identity');
  await completeIdentityCheck(page, 'Finish later');

  await pressButton(page, 'Continue the check');
  await chooseOnVendorPage(page, 'Pass the check');

  await expectScreenText(page, 'Identity verified');
});

test('a declined card is replaced by one that needs approval', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const stay = await createBooking(server, { state: 'signed' });
  await addInstrument(stay.tenant, 'payment-method', 'always_declined');
  const page = await openApp(stay.tenant, `/booking/${stay.id}/checkout`);

  await pressButton(page, 'Pay $1,450.00');
  await pressButton(page, 'Confirm payment');
  await expect(page.getByRole('dialog')).toContainText('there isn’t enough money');
  await pressButton(page, 'Use another card');
  await chooseOnVendorPage(page, 'Visa ending 3155');
  await pressButton(page, 'Try again');
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'Approve with your bank');
  await chooseOnVendorPage(page, 'Approve');

  await expectScreenText(page, '$1,450.00 from Visa ending 3155 went through');
  expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000']);
});

test('a held payout is paid once the provider adds an account', async ({ server, openApp }) => {
  const provider = await createUser(server, { idStatus: 'verified' });
  await removeInstrument(server, provider, 'payout_account');
  await createBooking(server, { state: 'released', provider });
  const page = await openApp(provider, '/payouts');
  await expectScreenText(page, 'Held until you add a payout account');

  await pressButton(page, 'Add payout account');
  await chooseOnVendorPage(page, 'Test Credit Union ending 1116');

  await expectScreenText(page, /Paid out so far\$1,450\.00.*Test Credit Union ending 1116/);
});

test('a parent pays through the link and covers later rent, until it is turned off', async ({
  server,
  openApp,
}) => {
  const { id, path, tenant } = await createBooking(server, { state: 'signed' });
  const { url } = await tenant.post(`${path}/payer-link`);
  const tenantPage = await openApp(tenant, `/booking/${id}/payer`);
  const parentPage = await openApp(null, url, { isPublicPage: true });

  await parentPage.getByLabel('Your name').fill('Inês Ribeiro');
  await parentPage.getByLabel('Your email').fill('ines@example.com');
  await pressButton(parentPage, 'Continue to payment');
  await pressButton(parentPage, 'Mastercard ending 4444');
  await parentPage.getByRole('checkbox').check();
  await pressButton(parentPage, 'Pay $1,450.00');
  await expectScreenText(parentPage, 'Your payment of $1,450.00 went through');
  await expectScreenText(tenantPage, 'Inês Ribeiro pays your later rent, up to $2,083.87.');

  await confirmAction(tenantPage, 'Turn off the link', 'Turn off');
  expect((await fetch(url)).status).toBe(404);
});

test('the rent schedule shows a joined last rent as the one charge that it is', async ({
  server,
  openApp,
}) => {
  const { id, tenant } = await createCheapBooking(server, 'released', '2027-06-01');
  const page = await openApp(tenant, `/booking/${id}/rent`);

  await expect(getGroup(page, 'Upcoming')).toHaveText(/UpcomingMay 1, 2027\$9\.30$/);
});

test('a first payment that includes all the rent leaves none to pay automatically', async ({
  server,
  openApp,
}) => {
  const { id, tenant } = await createCheapBooking(server, 'paid_escrow', '2027-05-01');
  const page = await openApp(tenant, `/booking/${id}/rent`);

  await expect(getGroup(page, 'Paid')).toContainText('Apr 1, 2027$9.29');
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a slow first payment that fails after its deadline is made again', async ({
  server,
  openApp,
}) => {
  const stay = await createOpenCharge(server, 'processing');
  await setClockToDate(server, '2027-04-06');
  const page = await openApp(stay.tenant, `/booking/${stay.id}/payment`);

  await settleOpenPayments(server, stay, 'declined');
  await expectScreenText(page, /Your spot is held until .*Apr 7/);
  await pressButton(page, 'Try again');
  await expect(page).toHaveURL(/checkout$/);
  await confirmAction(page, 'Try again', 'Confirm payment');

  expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000']);
});
