import {
  bookingRefusals,
  type InstrumentSetup,
  type SavedInstrument,
} from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../../context';
import type {
  Holder,
  InstrumentType,
  PaymentProcessor,
  SetupRequest,
} from '../../../ports/payment-processor';
import {
  claimPayoutAccountPolls,
  clearMissingPayoutAccount,
  getUserHolder,
  saveUserProcessorId,
} from '../../../queries/instruments';
import { RefusalError } from '../../../refusal-error';
import { consumeQuota } from '../../operations/quotas';
import { buildReturnUrl } from '../return-url';
import { advanceBookingToNow } from '../steps/advance-booking';
import { callVendorOrRefuse } from '../with-vendor-timeout';

export function requireProcessor(context: Context): PaymentProcessor {
  if (!context.paymentProcessor) throw new RefusalError(coreRefusals.paymentsNotSetUp);
  return context.paymentProcessor;
}

export async function fetchInstrument(
  context: Context,
  type: InstrumentType,
  holder: Holder,
): Promise<SavedInstrument> {
  const call = requireProcessor(context).findInstrument(type, holder);
  const instrument = await callVendorOrRefuse(context, call, bookingRefusals.processorUnavailable);
  return { label: instrument?.label ?? null };
}

export function startSetup(
  context: Context,
  request: SetupRequest,
): ReturnType<PaymentProcessor['startSetup']> {
  const call = requireProcessor(context).startSetup(request);
  return callVendorOrRefuse(context, call, bookingRefusals.processorUnavailable);
}

export async function startUserSetup(
  context: Context,
  userId: string,
  type: InstrumentType,
  request: InstrumentSetup,
): Promise<{ url: string }> {
  const { database } = context;
  await consumeQuota(context, database, {
    name: 'instrumentSetupsPerDay',
    noun: 'changes of card or payout account',
    subjectIds: [userId],
  });
  const holder = await getUserHolder(database, userId, type);
  const returnUrl = buildReturnUrl(
    context,
    request.returnPath ?? '/settings/payments',
    request.client,
  );
  const { url, processorId } = await startSetup(context, { type, holder, returnUrl });
  const isStored = await saveUserProcessorId(database, holder, type, processorId);
  return isStored ? { url } : startUserSetup(context, userId, type, request);
}

export async function getPaymentMethod(context: Context, userId: string): Promise<SavedInstrument> {
  const holder = await getUserHolder(context.database, userId, 'payment_method');
  return fetchInstrument(context, 'payment_method', holder);
}

/** Also pays the payouts that were held for want of an account. */
export async function getPayoutAccount(context: Context, userId: string): Promise<SavedInstrument> {
  const holder = await getUserHolder(context.database, userId, 'payout_account');
  const account = await fetchInstrument(context, 'payout_account', holder);
  if (account.label === null) return account;
  for (const booking of await clearMissingPayoutAccount(context.database, userId)) {
    await advanceBookingToNow(context, booking.id);
  }
  return account;
}

/** For background work. When the processor gives no answer, the next poll asks again. */
export async function pollPayoutAccount(context: Context, userId: string): Promise<void> {
  await getPayoutAccount(context, userId).catch((error: unknown) => {
    if (!(error instanceof RefusalError)) throw error;
  });
}

/** Finds a new payout account even when the app does not ask and the processor sends no event. */
export async function sweepMissingPayoutAccounts(
  context: Context,
  stopSignal: AbortSignal,
): Promise<void> {
  const now = context.clock.now();
  const runTask = context.vendorTasks.createRunner(stopSignal);
  for (const { userId } of await claimPayoutAccountPolls(context.database, now, addHours(now, 1))) {
    await runTask(`payout-account:${userId}`, () => pollPayoutAccount(context, userId));
  }
}
