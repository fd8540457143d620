import type { Page } from '@playwright/test';
import { getField } from '../journeys/account-actions';
import { pickDate } from '../journeys/app-actions';
import { chooseFromBookingMenu, payAtCheckout } from '../journeys/booking-actions';
import { createBooking, createEndedStay } from '../support/bookings';
import { createListing, uploadPhoto } from '../support/listings';
import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_NAME, LONG_TITLE, openAs, openAsNewUser } from './screen-fixtures';

function pressButton(name: string | RegExp) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

async function openRequest(server: TestServer) {
  const provider = await createUser(server);
  const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
  return { user: await createUser(server), path: `/listing/${listing.id}/request` };
}

async function openApplicants(server: TestServer) {
  const provider = await createUser(server, { quiz: Array(8).fill(3) });
  const listing = await createListing(provider, { title: LONG_TITLE, spotsTotal: 3 });
  await createBooking(server, { provider, listing });
  const student = await createUser(server, {
    name: LONG_NAME,
    confirmedSchool: 'University of Michigan',
    quiz: Array(8).fill(4),
  });
  await student.post('/bookings', {
    listingId: listing.id,
    startDate: '2027-06-01',
    endDate: '2027-12-20',
    note: 'I’m on exchange for the summer and fall. Tidy, and mostly at the library.',
  });
  return { user: provider, path: `/listing/${listing.id}/applicants` };
}

async function createDispute(server: TestServer) {
  const fixture = await createBooking(server, { state: 'paid_escrow', startDate: '2027-04-01' });
  const photos = [await uploadPhoto(fixture.tenant), await uploadPhoto(fixture.tenant)];
  await fixture.tenant.post(`${fixture.path}/condition-photos`, { phase: 'move_in', photos });
  await fixture.tenant.post(`${fixture.path}/dispute`, {
    reason: 'not_as_described',
    details: 'The room has no window.',
    photos,
  });
  return fixture;
}

async function createDeductions(server: TestServer) {
  const fixture = await createEndedStay(server);
  await fixture.provider.post(`${fixture.path}/deposit/return`, {
    deductions: [{ description: 'Broken desk lamp', amountCents: 45_50 }],
  });
  return fixture;
}

defineScreens([
  { name: 'stays-empty', setup: openAsNewUser('/stays') },
  { name: 'payouts-empty', setup: openAsNewUser('/payouts') },
  {
    name: 'request',
    hasQueryStates: true,
    setup: openRequest,
    steps: async (page) => {
      await pickDate(page, '2027-05-15');
      await pickDate(page, '2027-08-20');
    },
  },
  { name: 'applicants', hasQueryStates: true, setup: openApplicants },
  {
    name: 'applicants-empty',
    setup: openApplicants,
    steps: (page) => page.getByRole('tab', { name: 'Accepted' }).click(),
  },
  {
    name: 'agreement',
    hasQueryStates: true,
    setup: openAs('tenant', '/booking/:id/agreement', { state: 'agreement_sent' }),
  },
  {
    name: 'agreement-signed',
    setup: openAs('tenant', '/booking/:id/agreement', { state: 'agreement_sent' }),
    async steps(page) {
      await getField(page, 'Your full name').fill("Robin O'Test");
      await page.getByRole('checkbox', { name: 'I agree' }).click();
      await pressButton('Sign agreement')(page);
      await page.getByText('What happens next').waitFor();
    },
  },
  {
    name: 'agreement-locked',
    setup: openAs('tenant', '/booking/:id/agreement', { state: 'signed' }),
  },
  { name: 'checkout', setup: openAs('tenant', '/booking/:id/checkout', { state: 'signed' }) },
  {
    name: 'checkout-payment-sheet',
    setup: openAs('tenant', '/booking/:id/checkout', { state: 'signed' }),
    steps: pressButton(/^Pay /),
  },
  {
    name: 'stays-after-payment',
    setup: openAs('tenant', '/booking/:id/checkout', { state: 'signed' }),
    steps: payAtCheckout,
  },
  {
    name: 'move-in-sheet',
    setup: openAs('tenant', '/booking/:id', { state: 'paid_escrow', startDate: '2027-04-01' }),
    steps: pressButton('Confirm move-in'),
  },
  { name: 'moved-in', setup: openAs('tenant', '/booking/:id/moved-in', { state: 'released' }) },
  {
    name: 'stays',
    hasQueryStates: true,
    setup: openAs('tenant', '/stays', {
      state: 'paid_escrow',
      startDate: '2027-04-01',
      listingOverrides: { title: LONG_TITLE },
    }),
  },
  { name: 'booking-requested', setup: openAs('provider', '/booking/:id', { state: 'requested' }) },
  {
    name: 'booking-unavailable-step',
    setup: openAs('tenant', '/booking/:id/checkout', { state: 'paid_escrow' }),
  },
  {
    name: 'booking-escrow',
    hasQueryStates: true,
    setup: openAs('tenant', '/booking/:id', { state: 'paid_escrow', startDate: '2027-04-01' }),
  },
  {
    name: 'booking-cancel-sheet',
    setup: openAs('tenant', '/booking/:id', { state: 'paid_escrow' }),
    async steps(page) {
      await chooseFromBookingMenu(page, 'Cancel booking');
      await page.getByText('Yes, cancel booking').waitFor();
    },
  },
  {
    name: 'booking-menu',
    setup: openAs('tenant', '/booking/:id', { state: 'paid_escrow' }),
    steps: pressButton(/or get help$/),
  },
  {
    name: 'booking-timeline',
    setup: openAs('tenant', '/booking/:id', { state: 'released' }),
    steps: pressButton('Timeline'),
  },
  {
    name: 'booking-dispute',
    setup: openAs('provider', '/booking/:id', createDispute),
    steps: pressButton(/^Problem report/),
  },
  { name: 'rent', setup: openAs('tenant', '/booking/:id/rent', { state: 'released' }) },
  {
    name: 'report-problem',
    setup: openAs('tenant', '/booking/:id/report', {
      state: 'paid_escrow',
      startDate: '2027-04-01',
    }),
  },
  { name: 'dispute-reply', setup: openAs('provider', '/booking/:id/reply', createDispute) },
  { name: 'room-photos', setup: openAs('provider', '/booking/:id/photos', createDispute) },
  {
    name: 'room-photos-upload',
    setup: openAs('tenant', '/booking/:id/photos', { state: 'released' }),
  },
  { name: 'end-stay', setup: openAs('tenant', '/booking/:id/end', { state: 'released' }) },
  { name: 'receipts', setup: openAs('tenant', '/booking/:id/receipts', { state: 'released' }) },
  {
    name: 'payouts',
    hasQueryStates: true,
    setup: openAs('provider', '/payouts', { state: 'released' }),
  },
  {
    name: 'payouts-held',
    setup: openAs('provider', '/payouts', { state: 'released', isProviderVerified: false }),
  },
  // These move the clock, so they come last.
  {
    name: 'deposit-return',
    setup: openAs('provider', '/booking/:id/deposit', createEndedStay),
    steps: pressButton('Add a deduction'),
  },
  {
    name: 'deposit-return-sheet',
    setup: openAs('provider', '/booking/:id/deposit', createEndedStay),
    steps: pressButton('Return it in full'),
  },
  { name: 'deposit-deductions', setup: openAs('tenant', '/booking/:id/deposit', createDeductions) },
  {
    name: 'deposit-contest-sheet',
    setup: openAs('tenant', '/booking/:id/deposit', createDeductions),
    steps: pressButton('Contest deductions'),
  },
  { name: 'booking-ended', setup: openAs('provider', '/booking/:id', createDeductions) },
  {
    name: 'review',
    setup: openAs('tenant', '/booking/:id/review', createEndedStay),
    steps: (page) => page.getByRole('radio', { name: '4 of 5 stars' }).click(),
  },
]);
