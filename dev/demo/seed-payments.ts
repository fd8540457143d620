import type { PayerForm } from '@semestay/contract/bookings';
import type { Context } from '../../server/src/context';
import { insertReversal } from '../../server/src/queries/payment-reversals';
import { requireFound } from '../../server/src/refusal-error';
import { getBooking } from '../../server/src/workflows/bookings/get-booking';
import { createPayerLink } from '../../server/src/workflows/bookings/payers/payer-link';
import { submitPayerForm } from '../../server/src/workflows/bookings/payers/submit-payer-form';
import { startCharge } from '../../server/src/workflows/bookings/payments/charge-booking';
import { startUserSetup } from '../../server/src/workflows/bookings/processor/instruments';
import { advanceBookingToNow } from '../../server/src/workflows/bookings/steps/advance-booking';
import { planOutcome } from '../stand-ins/planned-outcomes';
import { findSetup, setInstrument } from '../stand-ins/processor/instrument-store';
import { markPaymentReversed } from '../stand-ins/processor/payment-store';
import { bookingPlans } from './booking-plans';
import {
  scheduleBookingStep,
  schedulePaidBooking,
  scheduleRunningStay,
  scheduleSentAgreement,
  signWithProfileName,
  type DemoBooking,
} from './booking-steps';
import type { DemoState } from './demo-state';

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

async function seedCoveredRent(context: Context, { tenant }: DemoBooking): Promise<void> {
  const stay = await getBooking(context, tenant);
  const { url } = await createPayerLink(context, tenant);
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
async function seedProcessingCharge(context: Context, { tenant }: DemoBooking): Promise<void> {
  await signWithProfileName(context, tenant);
  await planOutcome(context.database, 'charge', 'processing');
  await startCharge(context, tenant, {}, { client: 'phone' });
}

async function seedChargeback(context: Context, { tenant }: DemoBooking): Promise<void> {
  const { database } = context;
  const { id, reference, amountCents } = await database.queryRow<{
    id: string;
    reference: string;
    amountCents: number;
  }>('SELECT id, reference, amount_cents FROM payments WHERE booking_id = $1', [tenant.bookingId]);
  await markPaymentReversed(database, reference);
  await insertReversal(database, id, {
    reference: `${reference}_reversal`,
    amountCents,
    reason: 'The cardholder does not recognize the charge',
  });
  await advanceBookingToNow(context, tenant.bookingId);
}

export function schedulePayments(state: DemoState): void {
  const { arriving, reversed, processing, payoutHeld } = bookingPlans;
  // Caleb has neither verified his identity nor added a payout account.
  state.timeline.scheduleStep(payoutHeld.requestDay, ({ database }) =>
    setInstrument(database, state.users.getId('Caleb'), 'payout_account', null),
  );
  scheduleRunningStay(state, payoutHeld);
  scheduleBookingStep(state, arriving, -4, seedCoveredRent);
  schedulePaidBooking(state, reversed);
  scheduleBookingStep(state, reversed, -0.7, seedChargeback);
  scheduleSentAgreement(state, processing);
  scheduleBookingStep(state, processing, 0, seedProcessingCharge);
  state.timeline.scheduleStep(0, async (context) => {
    const setup = await startUserSetup(context, state.users.getId('Ana'), 'payment_method', {});
    await completeSetup(context, setup.url, 'wallet');
  });
}
