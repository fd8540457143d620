import type { Page } from '@playwright/test';
import { bookingActionRules, type Booking } from '@semestay/contract/bookings';
import { measureHiddenHeight } from '../screens/variants';
import {
  createBooking,
  createEndedStay,
  createStayInArrears,
  type BookingFixture,
} from '../support/bookings';
import { phoneViewport } from '../support/chromium';
import { arrivalInstructions } from '../support/move-in';
import { proposeTerms } from '../support/proposals';
import type { TestServer } from '../support/test-server';
import { expectBookingStatus, getGroup } from './booking-actions';
import { expect, test } from './fixtures';

/** In points, with the header and the pinned actions. One screenful is 844. */
const MAX_SCREEN_HEIGHT = 1100;

type CreateFixture = (server: TestServer) => Promise<BookingFixture>;

const plainStates = [
  'requested',
  'accepted',
  'agreement_sent',
  'signed',
  'disputed',
  'released',
  'refunded',
  'declined',
] as const;

const fixturesByState: Record<string, CreateFixture> = {
  ...Object.fromEntries(
    plainStates.map((state) => [state, (server: TestServer) => createBooking(server, { state })]),
  ),
  async 'move-in day'(server) {
    const stay = await createBooking(server, { state: 'paid_escrow', startDate: '2027-04-01' });
    await stay.provider.put(`${stay.path}/arrival-instructions`, arrivalInstructions);
    return stay;
  },
  async 'open offer'(server) {
    const stay = await createBooking(server);
    await proposeTerms(stay.tenant, stay.path, { rentCents: 900_00 });
    return stay;
  },
  async 'later arrival proposed'(server) {
    const stay = await createBooking(server, { state: 'paid_escrow' });
    await proposeTerms(stay.tenant, stay.path, { startDate: '2027-05-25' });
    return stay;
  },
  'rent overdue': createStayInArrears,
  async 'deductions listed'(server) {
    const stay = await createEndedStay(server);
    await stay.provider.post(`${stay.path}/deposit/return`, {
      deductions: [{ description: 'Broken desk lamp', amountCents: 45_50 }],
    });
    return stay;
  },
};

async function listRepeatedAmounts(page: Page) {
  const amounts: string[] =
    (await page.getByRole('main').innerText()).match(/\$[\d,]+\.\d\d/g) ?? [];
  return amounts.filter((amount, index) => amounts.indexOf(amount) !== index);
}

function listEssentialParts(page: Page, { mainAction, hasAgreement }: Booking) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  return [
    getGroup(page, 'Booking status'),
    ...(mainAction ? [getButton(bookingActionRules[mainAction].label)] : []),
    ...(hasAgreement ? [getButton('Agreement')] : []),
  ];
}

for (const [state, createFixture] of Object.entries(fixturesByState)) {
  test(`the booking screen is brief for both parties: ${state}`, async ({ server, openApp }) => {
    const fixture = await createFixture(server);

    for (const role of ['tenant', 'provider'] as const) {
      await test.step(role, async () => {
        const booking: Booking = await fixture[role].get(fixture.path);
        const page = await openApp(fixture[role], `/booking/${fixture.id}`);
        await expectBookingStatus(page, booking.status.sentence);
        if (booking.stayEndedAt) await page.getByText('Write a review').waitFor();

        for (const part of listEssentialParts(page, booking)) {
          await expect(part).toBeInViewport({ ratio: 1 });
        }
        expect(await listRepeatedAmounts(page)).toEqual([]);
        const screenHeight = phoneViewport.height + (await measureHiddenHeight(page));
        expect(screenHeight).toBeLessThanOrEqual(MAX_SCREEN_HEIGHT);
      });
    }
  });
}

test('receipts are in the first screenful of the rent screen', async ({ server, openApp }) => {
  const { id, tenant } = await createStayInArrears(server);
  const page = await openApp(tenant, `/booking/${id}/rent`);

  await expect(page.getByRole('button', { name: 'Receipts' })).toBeInViewport({ ratio: 1 });
});
