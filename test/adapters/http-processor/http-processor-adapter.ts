import { createHmac, timingSafeEqual } from 'node:crypto';
import type {
  PaymentProcessor,
  PaymentRequest,
  PaymentResult,
  ProcessorEvent,
} from '../../../server/src/ports/payment-processor';
import { MINIMUM_CHARGE } from './start-http-processor';

const reasonsByCode = {
  no_funds: 'insufficient_funds',
  too_small: 'amount_too_small',
  voided: 'cancelled',
};

function toResult({ id: reference, state, code, challenge_url: approvalUrl }): PaymentResult {
  if (state === 'rejected')
    return { status: 'failed', failureReason: reasonsByCode[code] ?? 'declined' };
  if (state === 'challenged') return { status: 'needs_approval', reference, approvalUrl };
  return { status: state === 'settled' ? 'succeeded' : 'processing', reference };
}

function toEvents({ id, topic, object }): ProcessorEvent[] {
  if (topic === 'payment.updated') return [{ id, type: 'payment_changed', reference: object.id }];
  if (topic === 'profile.updated')
    return [{ id, type: 'payout_account_changed', reference: object.id }];
  if (topic !== 'dispute.opened') return [];
  const reversal = { reference: object.id, amountCents: object.amount, reason: object.reason };
  return [{ id, type: 'payment_reversed', reference: object.payment, reversal }];
}

/** All that connects Semestay to the HTTP processor. It keeps no state. */
export function createHttpProcessorAdapter(
  apiUrl: string,
  signingSecret: string,
): PaymentProcessor {
  async function callApi(path: string, body?: object, headers = {}) {
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path} returned ${response.status}`);
    return response.json();
  }

  /** The processor forgets idempotency keys, but not a payment's tag. */
  async function findPayment(idempotencyKey: string) {
    const [payment] = await callApi(`/payments?tag=${idempotencyKey}`);
    return payment ? toResult(payment) : null;
  }

  async function createPayment(
    { idempotencyKey, bookingId, amountCents }: PaymentRequest,
    fields: object,
  ) {
    const body = { ...fields, tag: idempotencyKey, group: bookingId, amount: amountCents };
    return (
      (await findPayment(idempotencyKey)) ??
      toResult(await callApi('/payments', body, { 'Idempotency-Key': idempotencyKey }))
    );
  }

  /** The processor would let one charge be both transferred and refunded in full. */
  async function spendCharge(request: PaymentRequest, fields: object): Promise<PaymentResult> {
    const payments = await callApi(`/groups/${request.bookingId}`);
    const balance = payments
      .filter(({ state, tag }) => state !== 'rejected' && tag !== request.idempotencyKey)
      .reduce((total, { type, amount }) => total + (type === 'charge' ? amount : -amount), 0);
    if (request.amountCents > balance)
      return { status: 'failed', failureReason: 'exceeds_charges' };
    return createPayment(request, fields);
  }

  return {
    mode: 'test',
    minimumChargeCents: MINIMUM_CHARGE,

    async startSetup({ holder, returnUrl }) {
      const processorId = holder.processorId ?? (await callApi('/profiles', {})).id;
      const { url } = await callApi('/sessions', { profile: processorId, return_url: returnUrl });
      return { url, processorId };
    },
    async findInstrument(type, { processorId }) {
      const instrument = processorId && (await callApi(`/profiles/${processorId}`)).instrument;
      const noun = type === 'payment_method' ? 'Card' : 'Account';
      return instrument ? { id: instrument.id, label: `${noun} ending ${instrument.last4}` } : null;
    },
    removePaymentMethods: ({ processorId }) => callApi(`/profiles/${processorId}/detach`, {}),

    charge: (request) =>
      createPayment(request, {
        type: 'charge',
        profile: request.payer.processorId,
        instrument: request.paymentMethodId,
        unattended: !request.isPayerPresent,
        return_url: request.returnUrl,
      }),
    transfer: (request) =>
      spendCharge(request, {
        type: 'transfer',
        source: request.sourceReference,
        instrument: request.payoutAccountId,
      }),
    refund: (request) => spendCharge(request, { type: 'refund', source: request.sourceReference }),
    getPayment: async (_kind, reference) => toResult(await callApi(`/payments/${reference}`)),
    findPayment: (_kind, idempotencyKey) => findPayment(idempotencyKey),
    cancelCharge: async (reference) => toResult(await callApi(`/payments/${reference}/void`, {})),

    async verifyEvents(body, headers) {
      const signature = createHmac('sha256', signingSecret).update(body).digest();
      if (!timingSafeEqual(signature, Buffer.from(String(headers.signature), 'hex')))
        throw new Error('Wrong signature');
      return toEvents(JSON.parse(body.toString()));
    },
  };
}
