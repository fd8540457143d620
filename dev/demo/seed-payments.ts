import type { PayerForm } from '@semestay/contract/bookings';
import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { listBookings } from '../../server/src/workflows/bookings/list-bookings';
import { createPayerLink } from '../../server/src/workflows/bookings/payers/payer-link';
import { submitPayerForm } from '../../server/src/workflows/bookings/payers/submit-payer-form';
import { startCharge } from '../../server/src/workflows/bookings/payments/charge-booking';
import { startUserSetup } from '../../server/src/workflows/bookings/processor/instruments';
import { planOutcome } from '../stand-ins/planned-outcomes';
import { findSetup, setInstrument } from '../stand-ins/processor/instrument-store';
import type { DemoState } from './demo-state';
import { seedSentAgreement, signWithProfileName } from './seed-bookings';

/** Does what the stand-in's page at `setupUrl` does, and returns the URL to which it leads. */
async function completeSetup(
  { database }: Context,
  setupUrl: string,
  instrumentId: string,
): Promise<string> {
  const setup = requireFound(await findSetup(database, setupUrl.replace(/^.*\//, '')));
  await setInstrument(database, setup.holderId, setup.type, instrumentId);
  return setup.returnUrl;
}

async function submitAsParent(
  context: Context,
  pageUrl: string,
  form: Omit<PayerForm, 'name' | 'email'>,
): Promise<string> {
  const token = String(new URL(pageUrl).searchParams.get('token'));
  const details = { name: 'Hiroshi Watanabe', email: 'hiroshi@semestay.example' };
  return (await submitPayerForm(context, token, { ...details, ...form })) ?? pageUrl;
}

async function seedCoveredRent({ context, users }: DemoState): Promise<void> {
  const userId = users.getId('Kenji');
  const { items } = await listBookings(context, userId, { limit: 50 });
  const stay = requireFound(items.find(({ state }) => state === 'paid_escrow'));
  const { url } = await createPayerLink(context, { userId, bookingId: stay.id });
  const payerUrl = await completeSetup(
    context,
    await submitAsParent(context, url, { intent: 'add_card' }),
    'mastercard',
  );
  await submitAsParent(context, payerUrl, {
    intent: 'cover_rent',
    coverCents: stay.totalRentCents,
  });
}

/** The dev console can let it succeed or fail. */
async function seedProcessingCharge(state: DemoState): Promise<void> {
  const { context } = state;
  const { tenant } = await seedSentAgreement(state, {
    tenantName: 'Noor',
    listingTitle: 'Garden studio',
    requestDay: -1,
    startDay: 110,
    endDay: 230,
  });
  await signWithProfileName(context, tenant);
  await planOutcome(context.database, 'charge', 'processing');
  await startCharge(context, tenant, {}, { client: 'phone' });
}

export async function seedPayments(state: DemoState): Promise<void> {
  const { context, users } = state;
  await seedCoveredRent(state);
  await seedProcessingCharge(state);
  const setup = await startUserSetup(context, users.getId('Ana'), 'payment_method', {});
  await completeSetup(context, setup.url, 'wallet');
}
