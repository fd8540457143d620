import { pressButton } from '../journeys/account-actions';
import { createBooking } from '../support/bookings';
import { createCheapBooking } from '../support/minimum-charge';
import {
  createOpenCharge,
  createPayer,
  removeInstrument,
  settleOpenPayments,
} from '../support/payments';
import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';
import { addInstrument } from '../support/vendor-pages';
import { defineScreens } from './define-screens';
import { openAs, openAsNewUser } from './screen-fixtures';

async function createFailedCharge(server: TestServer) {
  const fixture = await createOpenCharge(server, 'processing');
  await settleOpenPayments(server, fixture, 'insufficient_funds');
  return fixture;
}

defineScreens([
  { name: 'identity-consent', setup: openAsNewUser('/identity') },
  {
    name: 'identity-unfinished',
    setup: async (server) => {
      const user = await createUser(server);
      await server.planNext('identity', 'approval');
      await user.post('/identity/start');
      return { user, path: '/payouts' };
    },
  },
  {
    name: 'payment-settings',
    setup: async (server) => {
      const user = await createUser(server);
      await removeInstrument(server, user, 'payout_account');
      return { user, path: '/settings/payments' };
    },
  },
  {
    name: 'payment-declined',
    setup: async (server) => {
      const { id, tenant } = await createBooking(server, { state: 'signed' });
      await addInstrument(tenant, 'payment-method', 'always_declined');
      return { user: tenant, path: `/booking/${id}/checkout` };
    },
    steps: async (page) => {
      await pressButton(page, /^Pay /);
      await pressButton(page, 'Confirm payment');
      await page.getByText('Payment declined').waitFor();
    },
  },
  {
    name: 'payment-approval',
    setup: async (server) => {
      const { id, tenant } = await createOpenCharge(server, 'approval');
      return { user: tenant, path: `/booking/${id}/payment` };
    },
  },
  {
    name: 'payment-processing',
    setup: openAs('tenant', '/booking/:id/payment', (server) =>
      createOpenCharge(server, 'processing'),
    ),
  },
  { name: 'payment-failed', setup: openAs('tenant', '/booking/:id/payment', createFailedCharge) },
  {
    name: 'checkout-after-failure',
    setup: openAs('tenant', '/booking/:id/checkout', createFailedCharge),
  },
  {
    name: 'checkout-joined-rent',
    setup: openAs('tenant', '/booking/:id/checkout', (server) =>
      createCheapBooking(server, 'signed', '2027-05-01'),
    ),
  },
  {
    name: 'payer-link',
    setup: async (server) => {
      const stay = await createBooking(server, { state: 'released' });
      await (await createPayer(stay)).submitForm({ intent: 'cover_rent', coverCents: 1900_00 });
      return { user: stay.tenant, path: `/booking/${stay.id}/payer` };
    },
  },
  ...Object.entries({ 'page-payer': 'sharedUrl', 'page-payer-confirm': 'url' }).map(
    ([name, urlName]) => ({
      name,
      setup: async (server) => {
        const payer = await createPayer(await createBooking(server, { state: 'signed' }));
        return { user: null, path: payer[urlName], isPublicPage: true };
      },
    }),
  ),
]);
