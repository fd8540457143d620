import {
  bookingRefusals,
  payerDetailsSchema,
  rentReferenceSchema,
  type PayerForm,
} from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import {
  insertPayer,
  savePayerProcessorId,
  toHolder,
  type Payer,
  type PayerAccess,
} from '../../../queries/payers';
import { getPaymentStatus } from '../../../queries/payments';
import { parseInput, RefusalError, requireFound } from '../../../refusal-error';
import { consumeQuota } from '../../operations/quotas';
import { startCharge } from '../payments/charge-booking';
import { fetchInstrument, requireProcessor, startSetup } from '../processor/instruments';
import { changePayer } from './payer-link';
import { buildPayerUrl, resolvePayerToken } from './payer-tokens';
import { startRentCover, stopRentCover } from './rent-cover';

/** The page needs no account, so this bounds card testing and mail. */
function countAttempt(context: Context, { bookingId }: PayerAccess): Promise<void> {
  return consumeQuota(context, context.database, {
    name: 'payerAttemptsPerBookingPerDay',
    noun: 'tries for this booking',
    subjectIds: [bookingId],
  });
}

function requirePayer({ payer }: PayerAccess): Payer {
  if (!payer) throw new RefusalError(coreRefusals.wrongParty, { message: 'Add your card first.' });
  return payer;
}

async function addCard(context: Context, access: PayerAccess, form: PayerForm): Promise<string> {
  const details = access.payer ?? parseInput(payerDetailsSchema, form);
  await countAttempt(context, access);
  const payer =
    access.payer ?? (await insertPayer(context.database, access, details, context.clock.now()));
  const returnUrl = buildPayerUrl(context, payer.id);
  const { url, processorId } = await startSetup(context, {
    type: 'payment_method',
    holder: toHolder(payer),
    returnUrl,
  });
  await savePayerProcessorId(context.database, payer.id, processorId);
  return url;
}

async function coverRent(
  context: Context,
  access: PayerAccess,
  token: string,
  coverCents = 0,
): Promise<void> {
  const payer = requirePayer(access);
  const { label } = await fetchInstrument(context, 'payment_method', toHolder(payer));
  if (!label)
    throw new RefusalError(bookingRefusals.wrongState, { message: 'Add your card first.' });
  await countAttempt(context, access);
  await changePayer(context, access.bookingId, async (change) => {
    // Read again under the lock, after any simultaneous revocation.
    requireFound(await resolvePayerToken(context, change.transaction, token));
    await startRentCover(change, payer, coverCents);
  });
}

/** A `wrongState` refusal quotes the booking's status, which is worded for the tenant. */
function rethrowForPayer(error: unknown): never {
  const { wrongState } = bookingRefusals;
  if (error instanceof RefusalError && error.refusal.reason === wrongState.reason) {
    throw new RefusalError(wrongState, {
      message: 'That payment is no longer due, so nothing was charged.',
    });
  }
  throw error;
}

async function payAmountDue(
  context: Context,
  access: PayerAccess,
  token: string,
  form: PayerForm,
): Promise<void> {
  const payer = requirePayer(access);
  const rent = parseInput(rentReferenceSchema, form);
  requireProcessor(context);
  await countAttempt(context, access);
  const key = { bookingId: access.bookingId, userId: access.tenantId };
  const paymentId = await startCharge(context, key, rent, {
    client: 'web',
    payerId: payer.id,
  }).catch(rethrowForPayer);
  const { status, payerId } = await getPaymentStatus(context.database, paymentId);
  if (form.coverCents && status !== 'failed')
    await coverRent(context, access, token, form.coverCents);
  if (payerId !== payer.id) {
    throw new RefusalError(bookingRefusals.wrongState, {
      message: 'Someone else started that payment first, so your card was not charged for it.',
    });
  }
}

/** Returns the processor's page when the payer goes there next. */
export async function submitPayerForm(
  context: Context,
  token: string,
  form: PayerForm,
): Promise<string | void> {
  const access = requireFound(await resolvePayerToken(context, context.database, token));
  switch (form.intent) {
    case 'add_card':
      return addCard(context, access, form);
    case 'pay':
      return payAmountDue(context, access, token, form);
    case 'cover_rent':
      return coverRent(context, access, token, form.coverCents);
    // The shared link can stop too, because a payer may have kept only that one.
    case 'stop_cover':
      return changePayer(context, access.bookingId, stopRentCover);
  }
}
