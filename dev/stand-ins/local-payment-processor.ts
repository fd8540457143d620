import type { PaymentKind } from '@semestay/contract/bookings';
import type { Database } from '../../server/src/database/database';
import type { Queryable } from '../../server/src/database/queryable';
import type {
  ChargeRequest,
  PaymentProcessor,
  PaymentRequest,
  PaymentResult,
  RefundRequest,
} from '../../server/src/ports/payment-processor';
import { consumePlannedOutcome, type PlannedOutcome } from './planned-outcomes';
import { sendPaymentEvent, verifyEvents } from './processor/events';
import { findInstrument, insertSetup, setInstrument } from './processor/instrument-store';
import {
  closePayment,
  findBalanceCents,
  findPaymentByKey,
  getPayment,
  insertPayment,
  markPaymentReversed,
  type PaymentState,
  type StoredPayment,
} from './processor/payment-store';

const DECLINED_CENTS = 13;

export interface ProcessorUrls {
  /** Where the stand-in's own pages are served. */
  pagesUrl: string;
  /** The server's route for events. */
  eventUrl: string;
}

type AnyRequest = PaymentRequest & Partial<ChargeRequest & RefundRequest>;

async function exceedsCharges(
  transaction: Queryable,
  { sourceReference, amountCents }: AnyRequest,
): Promise<boolean> {
  if (!sourceReference) return false;
  return amountCents > ((await findBalanceCents(transaction, sourceReference)) ?? Infinity);
}

function getInitialState(
  kind: PaymentKind,
  request: AnyRequest,
  plan?: PlannedOutcome,
): PaymentState {
  const { amountCents, paymentMethodId } = request;
  if (plan === 'failure') return { failureReason: 'declined' };
  if (kind === 'charge' && amountCents % 100 === DECLINED_CENTS)
    return { failureReason: 'declined' };
  if (paymentMethodId === 'always_declined') return { failureReason: 'insufficient_funds' };
  if (plan === 'approval' || paymentMethodId === 'always_needs_approval')
    return { openStatus: 'needs_approval' };
  return plan === 'processing' ? { openStatus: 'processing' } : {};
}

/** Moves no money. On the default card, a charge fails only when its cents end in 13. */
export function createLocalPaymentProcessor(
  database: Database,
  { pagesUrl, eventUrl }: ProcessorUrls,
): PaymentProcessor {
  function toResult({
    reference,
    idempotencyKey,
    openStatus,
    failureReason,
  }: StoredPayment): PaymentResult {
    if (failureReason) return { status: 'failed', failureReason };
    if (openStatus !== 'needs_approval') return { status: openStatus ?? 'succeeded', reference };
    return { status: openStatus, reference, approvalUrl: `${pagesUrl}/approve/${idempotencyKey}` };
  }

  async function reversePayment({ reference, amountCents }: StoredPayment): Promise<void> {
    await markPaymentReversed(database, reference);
    const reversal = {
      reference: `${reference}_reversal`,
      amountCents,
      reason: 'Planned in the dev console',
    };
    await sendPaymentEvent(eventUrl, reference, reversal);
  }

  async function processPayment(kind: PaymentKind, request: AnyRequest): Promise<PaymentResult> {
    const { payment, plan } = await database.runTransaction(async (transaction) => {
      await transaction.execute('SELECT pg_advisory_xact_lock(hashtext($1), 0)', [
        request.bookingId,
      ]);
      const earlierPayment = await findPaymentByKey(transaction, request.idempotencyKey);
      if (earlierPayment) return { payment: earlierPayment };
      const plan = await consumePlannedOutcome(transaction, kind);
      const state: PaymentState = (await exceedsCharges(transaction, request))
        ? { failureReason: 'exceeds_charges' }
        : getInitialState(kind, request, plan);
      return { payment: await insertPayment(transaction, kind, request, state), plan };
    });
    if (plan === 'reversal' && !payment.failureReason) await reversePayment(payment);
    return toResult(payment);
  }

  return {
    mode: 'test',
    minimumChargeCents: 50,
    async startSetup(request) {
      const setup = await insertSetup(database, request);
      return {
        url: `${pagesUrl}/setup/${setup.id}`,
        processorId: `test_holder_${request.holder.id}`,
      };
    },
    findInstrument: (type, holder) => findInstrument(database, type, holder),
    removePaymentMethods: (holder) => setInstrument(database, holder.id, 'payment_method', null),
    charge: (request) => processPayment('charge', request),
    transfer: (request) => processPayment('transfer', request),
    refund: (request) => processPayment('refund', request),
    getPayment: async (_kind, reference) => toResult(await getPayment(database, reference)),
    async findPayment(_kind, idempotencyKey) {
      const payment = await findPaymentByKey(database, idempotencyKey);
      return payment ? toResult(payment) : null;
    },
    async cancelCharge(reference) {
      await closePayment(database, reference, 'cancelled');
      return toResult(await getPayment(database, reference));
    },
    verifyEvents,
  };
}
