import { createBooking, setClockToDate } from '../support/bookings';
import { listMoneyMoves } from '../support/money';
import { getField, pressButton } from './account-actions';
import {
  addPhoto,
  confirmAction,
  expectBookingStatus,
  expectScreenText,
  getGroup,
  openRentScreen,
  payAtCheckout,
} from './booking-actions';
import { expect, test } from './fixtures';

const losAngelesDevice = { timezoneId: 'America/Los_Angeles' };
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

// The server runs in this process.
test.beforeEach(() => {
  process.env.TZ = 'Asia/Tokyo';
});
test.afterEach(() => {
  process.env.TZ = originalTimeZone;
});

test('a stay from May 15 to Aug 20 runs to the return of the deposit, with the server in Tokyo and the browsers in Los Angeles', async ({
  server,
  openApp,
}) => {
  expect(new Date().getTimezoneOffset()).toBe(-9 * 60);
  const fixture = await createBooking(server, {
    state: 'signed',
    startDate: '2027-05-15',
    endDate: '2027-08-20',
  });
  const tenantPage = await openApp(
    fixture.tenant,
    `/booking/${fixture.id}/checkout`,
    losAngelesDevice,
  );

  await test.step('the tenant pays into escrow', async () => {
    await expectScreenText(tenantPage, 'Jun 15, 2027$950.00Jul 15, 2027$950.00Aug 15, 2027$183.87');
    await payAtCheckout(tenantPage);
    await pressButton(tenantPage, 'View booking');
    await expectBookingStatus(tenantPage, 'May 18, 2027, 12:00 AM EDT');
    await expectBookingStatus(tenantPage, 'May 17, 2027, 9:00 PM PDT your time');
  });

  await test.step('the tenant moves in on May 15 in Ann Arbor, still May 14 in Los Angeles', async () => {
    await expect(tenantPage.getByRole('button', { name: 'Confirm move-in' })).toBeHidden();
    await server.setClock('2027-05-15T04:05:00Z');
    await tenantPage.reload();
    await confirmAction(tenantPage, 'Confirm move-in', 'Yes, release');
    await pressButton(tenantPage, 'Add move-in photos');
    await addPhoto(tenantPage);
    await pressButton(tenantPage, 'Save to the record');
    await expectScreenText(tenantPage, 'Added by you on May 15, 2027');
    await expect(tenantPage.getByRole('button', { name: 'Save to the record' })).toBeHidden();
    await pressButton(tenantPage, 'Back');
  });

  await test.step('each later month is charged on the 15th', async () => {
    await setClockToDate(server, '2027-06-15');
    await expectBookingStatus(tenantPage, 'The next rent is $950.00 on Jul 15, 2027.');
    await setClockToDate(server, '2027-07-15');
    await expectBookingStatus(tenantPage, 'The next rent is $183.87 on Aug 15, 2027.');
    await setClockToDate(server, '2027-08-15');
    await expectBookingStatus(tenantPage, 'Rent is paid through Aug 20, 2027.');
  });

  await test.step('the provider returns the deposit less a deduction', async () => {
    await setClockToDate(server, '2027-08-21');
    const providerPage = await openApp(
      fixture.provider,
      `/booking/${fixture.id}`,
      losAngelesDevice,
    );
    await pressButton(providerPage, 'Return the deposit');
    await pressButton(providerPage, 'Add a deduction');
    await getField(providerPage, 'What it is for').fill('Broken desk lamp');
    await getField(providerPage, 'Amount in USD').fill('45,5');
    await confirmAction(providerPage, 'Review the return', 'Return $454.50');
    await expectBookingStatus(providerPage, 'is reviewing your deductions.');
  });

  await test.step('the tenant accepts the deduction', async () => {
    await pressButton(tenantPage, 'Review deductions');
    await confirmAction(tenantPage, 'Accept deductions', 'Yes, accept');
    await expectBookingStatus(tenantPage, 'Stay complete');
    await openRentScreen(tenantPage);
    await expect(getGroup(tenantPage, 'Where the money is')).toContainText(
      'Refunded to you$454.50',
    );
    await pressButton(tenantPage, 'Receipts');
    await expectScreenText(tenantPage, 'You received$454.50');
  });

  const rentMoves = [1450_00, 950_00, 950_00, 183_87].flatMap((cents) => [
    `charge ${cents}`,
    `transfer ${cents}`,
  ]);
  expect(await listMoneyMoves(server, fixture)).toEqual([
    ...rentMoves,
    'charge 45450',
    'refund 45450',
  ]);
});
