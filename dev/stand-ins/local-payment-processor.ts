import type { Database } from '../../server/src/database/database';
import type { Queryable } from '../../server/src/database/queryable';
import type {
  PaymentProcessor,
  PaymentRequest,
  PaymentResult,
} from '../../server/src/ports/payment-processor';
import { consumePlannedOutcome } from './planned-outcomes';

type PaymentKind = 'charge' | 'transfer' | 'refund';

export interface ProcessorRecord {
  kind: PaymentKind;
  bookingId: string;
  amountCents: number;
}

interface PaymentRow {
  id: number;
  hasSucceeded: boolean;
}

const DECLINED_CENTS = 13;

async function findOrInsertPayment(
  transaction: Queryable,
  kind: PaymentKind,
  request: PaymentRequest,
): Promise<PaymentRow> {
  const { idempotencyKey, bookingId, userId, amountCents } = request;
  await transaction.execute('SELECT pg_advisory_xact_lock(hashtext($1), 0)', [idempotencyKey]);
  const earlierPayment = await transaction.queryOptionalRow<PaymentRow>(
    'SELECT id, has_succeeded FROM stand_ins.payments WHERE idempotency_key = $1',
    [idempotencyKey],
  );
  if (earlierPayment) return earlierPayment;

  const isDeclined = kind === 'charge' && amountCents % 100 === DECLINED_CENTS;
  const hasFailed = (await consumePlannedOutcome(transaction, kind)) === 'failure' || isDeclined;
  return transaction.queryRow(
    `INSERT INTO stand_ins.payments
       (idempotency_key, kind, booking_id, user_id, amount_cents, has_succeeded)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id, has_succeeded`,
    [idempotencyKey, kind, bookingId, userId, amountCents, !hasFailed],
  );
}

/** Moves no money. A charge fails when its cents end in 13. */
export function createLocalPaymentProcessor(database: Database): PaymentProcessor {
  async function processPayment(
    kind: PaymentKind,
    request: PaymentRequest,
  ): Promise<PaymentResult> {
    const payment = await database.runTransaction((transaction) =>
      findOrInsertPayment(transaction, kind, request),
    );
    return payment.hasSucceeded
      ? { status: 'succeeded', reference: `test_${kind}_${payment.id}` }
      : { status: 'failed', failureReason: 'declined' };
  }
  return {
    mode: 'test',
    charge: (request) => processPayment('charge', request),
    transfer: (request) => processPayment('transfer', request),
    refund: (request) => processPayment('refund', request),
  };
}

/** Every call that succeeded, oldest first. */
export function listProcessorRecords(database: Queryable): Promise<ProcessorRecord[]> {
  return database.queryRows(
    'SELECT kind, booking_id, amount_cents FROM stand_ins.payments WHERE has_succeeded ORDER BY id',
  );
}
