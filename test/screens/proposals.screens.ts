import type { Page } from '@playwright/test';
import { pressButton } from '../journeys/account-actions';
import { pickDate } from '../journeys/app-actions';
import { payAtCheckout } from '../journeys/booking-actions';
import { submitSignature } from '../journeys/signature-actions';
import { createBooking, createEndedStay, createStayInArrears } from '../support/bookings';
import { createListing } from '../support/listings';
import { proposeTerms } from '../support/proposals';
import { callSupportFunction } from '../support/runbook';
import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { openAs } from './screen-fixtures';

async function createOffer(server: TestServer) {
  const fixture = await createBooking(server);
  await proposeTerms(fixture.tenant, fixture.path, { rentCents: 900_00, endDate: '2027-08-31' });
  return fixture;
}

async function createLateArrival(server: TestServer) {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  await proposeTerms(fixture.tenant, fixture.path, { startDate: '2027-05-25' });
  return fixture;
}

async function createPausedBooking(server: TestServer) {
  const fixture = await createBooking(server, { state: 'paid_escrow', startDate: '2027-04-01' });
  await callSupportFunction(server, 'suspend_account', fixture.provider.id);
  return fixture;
}

async function createReturnedDeposit(server: TestServer) {
  const stay = await createEndedStay(server);
  await stay.provider.post(`${stay.path}/deposit/return`);
  return stay;
}

async function pickLateMoveIn(page: Page) {
  await pressButton(page, /^Move-in/);
  await pickDate(page.getByRole('dialog'), '2027-05-25');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

defineScreens([
  {
    name: 'request-offer',
    async setup(server) {
      const listing = await createListing(await createUser(server));
      return { user: await createUser(server), path: `/listing/${listing.id}/request` };
    },
    async steps(page) {
      await page.getByRole('switch', { name: 'Make an offer' }).click();
      await page.getByLabel('Deposit, in USD').fill('400');
    },
  },
  { name: 'proposal-offer', setup: openAs('provider', '/booking/:id/proposal', createOffer) },
  {
    name: 'proposal-chat',
    async setup(server) {
      const { provider, booking } = await createOffer(server);
      return { user: provider, path: `/chat/${booking.threadId}` };
    },
  },
  { name: 'proposal-booking', setup: openAs('provider', '/booking/:id', createLateArrival) },
  {
    name: 'proposal-agreement',
    setup: openAs('provider', '/booking/:id/proposal', createLateArrival),
  },
  {
    name: 'proposal-signed',
    setup: openAs('provider', '/booking/:id/proposal', createLateArrival),
    async steps(page) {
      await submitSignature(page, { name: 'Maya Chen' }, 'Sign and accept');
      await page.getByText('What happens next').waitFor();
    },
  },
  {
    name: 'proposal-form',
    setup: openAs('tenant', '/booking/:id/change', { state: 'paid_escrow' }),
    steps: pickLateMoveIn,
  },
  {
    name: 'proposal-date-sheet',
    setup: openAs('tenant', '/booking/:id/change', { state: 'paid_escrow' }),
    steps: (page) => pressButton(page, /^Move-in/),
  },
  {
    name: 'proposal-draft',
    setup: openAs('tenant', '/booking/:id/change', { state: 'paid_escrow' }),
    async steps(page) {
      await pickLateMoveIn(page);
      await pressButton(page, 'Review new agreement');
      await page.getByText('Key terms').waitFor();
    },
  },
  { name: 'booking-paused', setup: openAs('tenant', '/booking/:id', createPausedBooking) },
  {
    name: 'overdue-checkout',
    setup: openAs('tenant', '/booking/:id/checkout', createStayInArrears),
  },
  {
    name: 'stays-after-rent',
    setup: openAs('tenant', '/booking/:id/checkout', createStayInArrears),
    steps: payAtCheckout,
  },
  { name: 'overdue-waiver', setup: openAs('provider', '/booking/:id/waive', createStayInArrears) },
  {
    name: 'payouts-deposits',
    setup: openAs('provider', '/payouts', createReturnedDeposit),
    steps: (page) => page.getByRole('tab', { name: 'Deposits' }).click(),
  },
]);
