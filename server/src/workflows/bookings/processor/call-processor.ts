import { APPROVAL_TIMEOUT_HOURS, PROCESSING_TIMEOUT_DAYS } from '@semestay/contract/bookings';
import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';
import type { Context } from '../../../context';
import type {
  Holder,
  OpenPaymentResult,
  PaymentProcessor,
  PaymentResult,
} from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import { toHolder } from '../../../queries/payers';
import { assignInstrument } from '../../../queries/payment-progress';
import type { PendingPayment } from '../../../queries/payments';
import { buildPayerUrl } from '../payers/payer-tokens';
import { getRoleOfPayment } from '../payments/money-records';
import { buildReturnUrl } from '../return-url';
import { withVendorTimeout } from '../with-vendor-timeout';

const ATTEMPT_COUNT = 2;
/** A call that has not reached the processor after this long never will. */
const LOST_CALL_HOURS = 1;

const timeoutHoursByStatus = {
  needs_approval: APPROVAL_TIMEOUT_HOURS,
  processing: PROCESSING_TIMEOUT_DAYS * 24,
};

interface ProcessorCall {
  context: Context;
  processor: PaymentProcessor;
  booking: LockedBooking;
  payment: PendingPayment;
}

function getHolder({ payer, holder }: PendingPayment): Holder {
  return payer ? toHolder(payer) : holder;
}

function getApprovalReturnUrl({ context, booking, payment }: ProcessorCall): string {
  return payment.payer
    ? buildPayerUrl(context, payment.payer.id)
    : buildReturnUrl(context, `/booking/${booking.id}/payment`, payment.client ?? undefined);
}

async function findInstrumentId({
  context,
  processor,
  payment,
}: ProcessorCall): Promise<string | undefined> {
  if (payment.instrumentId) return payment.instrumentId;
  const type = payment.kind === 'charge' ? 'payment_method' : 'payout_account';
  const instrument = payment.isCancelRequested
    ? null
    : await withVendorTimeout(processor.findInstrument(type, getHolder(payment)));
  return assignInstrument(context.database, payment, instrument);
}

async function sendPayment(call: ProcessorCall): Promise<PaymentResult> {
  const { processor, booking, payment } = call;
  const request = {
    idempotencyKey: payment.id,
    bookingId: booking.id,
    amountCents: payment.amountCents,
  };
  if (payment.kind === 'refund') {
    const sourceReference = payment.source.reference;
    if (payment.isOffset) return { status: 'succeeded', reference: `${sourceReference} reversed` };
    return withVendorTimeout(processor.refund({ ...request, sourceReference }));
  }

  const instrumentId = await findInstrumentId(call);
  if (!instrumentId) {
    return {
      status: 'failed',
      failureReason: payment.isCancelRequested ? 'cancelled' : 'no_instrument',
    };
  }
  if (payment.kind === 'transfer') {
    const sourceReference = payment.source.reference;
    return withVendorTimeout(
      processor.transfer({ ...request, sourceReference, payoutAccountId: instrumentId }),
    );
  }
  return withVendorTimeout(
    processor.charge({
      ...request,
      payer: getHolder(payment),
      paymentMethodId: instrumentId,
      isPayerPresent: payment.client !== null,
      returnUrl: getApprovalReturnUrl(call),
    }),
  );
}

function isAbandoned({ context, payment }: ProcessorCall, { status }: OpenPaymentResult): boolean {
  const openHours = differenceInHours(context.clock.now(), payment.progressAt);
  return payment.progress === status && openHours >= timeoutHoursByStatus[status];
}

async function fetchResult(call: ProcessorCall): Promise<PaymentResult> {
  const { processor, payment } = call;
  const result = payment.reference
    ? await withVendorTimeout(processor.getPayment(payment.kind, payment.reference))
    : await sendPayment(call);
  if (result.status === 'succeeded' || result.status === 'failed') return result;
  const shouldCancel =
    payment.kind === 'charge' && (payment.isCancelRequested || isAbandoned(call, result));
  return shouldCancel ? withVendorTimeout(processor.cancelCharge(result.reference)) : result;
}

/** The first call may never have arrived, so a repeat could pay a suspended account. */
function wouldPaySuspendedUser({ booking, payment }: ProcessorCall): boolean {
  const isSuspended = booking.suspendedRoles.includes(getRoleOfPayment(booking, payment));
  return isSuspended && payment.kind !== 'charge' && !payment.reference;
}

async function findEarlierResult(call: ProcessorCall): Promise<PaymentResult | undefined> {
  const { context, processor, booking, payment } = call;
  const now = context.clock.now();
  const result = await withVendorTimeout(processor.findPayment(payment.kind, payment.id));
  if (result) return result;
  const lastCallAt = max([payment.progressAt, booking.pausedAt ?? now]);
  const isLost = differenceInHours(now, lastCallAt) >= LOST_CALL_HOURS;
  return isLost ? { status: 'failed', failureReason: 'cancelled' } : undefined;
}

/**
 * Sends `payment` or asks about it, and cancels a charge that is unwanted or abandoned.
 * Call it outside any transaction. Returns undefined when the result is unknown.
 */
export async function callProcessor(
  context: Context,
  booking: LockedBooking,
  payment: PendingPayment,
): Promise<PaymentResult | undefined> {
  const { paymentProcessor: processor, logger } = context;
  if (!processor) return undefined;
  const call = { context, processor, booking, payment };

  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt += 1) {
    try {
      return await (wouldPaySuspendedUser(call) ? findEarlierResult(call) : fetchResult(call));
    } catch (error) {
      logger.warn({ err: error, idempotencyKey: payment.id, attempt }, 'Processor gave no result');
    }
  }
  return undefined;
}
