import { createBooking, setClockToDate } from '../support/bookings';
import { listMoneyMoves } from '../support/money';
import { getField, pressButton } from './account-actions';
import {
  addPhoto,
  chooseFromBookingMenu,
  confirmAction,
  expectBookingStatus,
  expectScreenText,
  getGroup,
  openRentScreen,
  payAtCheckout,
} from './booking-actions';
import { expect, test } from './fixtures';

test('a reported problem is answered, ruled on and refunded', async ({ server, openApp }) => {
  const fixture = await createBooking(server, { state: 'paid_escrow', startDate: '2027-04-01' });
  const tenantPage = await openApp(fixture.tenant, '/stays');
  await pressButton(tenantPage, 'Report a problem');
  await tenantPage.getByRole('radio', { name: 'Not as described' }).click();
  await getField(tenantPage, 'What happened?').fill('The room has no window.');
  await addPhoto(tenantPage);
  await pressButton(tenantPage, 'Send report');
  await expectBookingStatus(tenantPage, '$1,450.00 stays in escrow');

  const providerPage = await openApp(fixture.provider, `/booking/${fixture.id}`);
  await pressButton(providerPage, 'Reply to the report');
  await expect(providerPage.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
  await getField(providerPage, 'Your side').fill('It has a skylight.');
  await pressButton(providerPage, 'Send reply');
  await pressButton(tenantPage, /^Problem report Maya Chen replied/);
  await expectScreenText(tenantPage, 'It has a skylight.');

  await server.database.execute(
    "SELECT support.rule_on_dispute($1, 'refunded', 'The listing showed a window.')",
    [fixture.id],
  );
  await server.runDueWork();
  await pressButton(providerPage, /Read support’s decision$/);
  await expectScreenText(providerPage, 'The listing showed a window.');
  await expectScreenText(tenantPage, 'The listing showed a window.');
  await openRentScreen(tenantPage);
  await expect(getGroup(tenantPage, 'Where the money is')).toContainText(
    'Refunded to you$1,450.00',
  );
});

test('a failed month is paid with Pay now', async ({ server, openApp }) => {
  const fixture = await createBooking(server, { state: 'released' });
  await server.failNext('charge');
  await setClockToDate(server, '2027-05-01');
  const page = await openApp(fixture.tenant);

  await pressButton(page, /^A booking needs you/);
  await expectBookingStatus(page, 'The $950.00 rent for May 1, 2027 did not go through.');
  await pressButton(page, 'Pay now');
  await payAtCheckout(page);

  await expectScreenText(page, 'The next rent is $950.00 on Jun 1, 2027.');
  expect(await listMoneyMoves(server, fixture)).toEqual([
    'charge 145000',
    'transfer 145000',
    'charge 95000',
  ]);
});

test('with automatic charges switched off, rent falls due', async ({ server, openApp }) => {
  const { id, path, tenant } = await createBooking(server, { state: 'released' });
  const page = await openApp(tenant, `/booking/${id}`);

  await openRentScreen(page);
  await page.getByRole('switch', { name: 'Pay rent automatically' }).click();
  await expect.poll(() => tenant.get(path)).toMatchObject({ autoPay: false });
  await setClockToDate(server, '2027-05-01');

  await expect(getGroup(page, 'Due now')).toContainText('May 1, 2027$950.00');
});

test('rent that is due is paid from the rent screen', async ({ server, openApp }) => {
  const { id, path, tenant } = await createBooking(server, { state: 'released' });
  await tenant.put(`${path}/auto-pay`, { autoPay: false });
  await setClockToDate(server, '2027-05-01');
  const page = await openApp(tenant, `/booking/${id}/rent`);

  await pressButton(page, 'Pay now');
  await payAtCheckout(page);

  await expectScreenText(page, 'The next rent is $950.00 on Jun 1, 2027.');
  const nextSteps = getGroup(page, 'What happens next');
  await expect(nextSteps).toContainText('Rent is paid through May 31, 2027');
  await expect(nextSteps).not.toContainText('The next rent');
});

test('rent that awaits its payout does not read as the tenant’s debt', async ({
  server,
  openApp,
}) => {
  const { id, tenant } = await createBooking(server, { state: 'released' });
  await setClockToDate(server, '2027-05-01');
  const page = await openApp(tenant, `/booking/${id}/rent`);

  await expect(getGroup(page, 'Where the money is')).toContainText(
    'On its way to Maya Chen$950.00',
  );
});

test('a stay ends early once both agree', async ({ server, openApp }) => {
  const { id, tenant, provider } = await createBooking(server, { state: 'released' });
  const tenantPage = await openApp(tenant, `/booking/${id}`);
  await chooseFromBookingMenu(tenantPage, 'End the stay early');
  await expectScreenText(tenantPage, 'The stay runs to the last day paid for, Apr 30, 2027.');
  await pressButton(tenantPage, 'Ask to end the stay');
  await expectBookingStatus(tenantPage, 'End proposed');

  const providerPage = await openApp(provider, `/booking/${id}/proposal`);
  await confirmAction(providerPage, 'Agree to end the stay', 'Yes, end the stay');

  await expectBookingStatus(tenantPage, 'Rent is paid through Apr 30, 2027.');
});
