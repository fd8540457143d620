import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentKind } from '@semestay/contract/bookings';
import { expect } from 'vitest';
import type {
  ChargeRequest,
  Holder,
  InstrumentType,
  PaymentProcessor,
  PaymentResult,
} from '../../server/src/ports/payment-processor';

export type TestInstrument = 'card' | 'declinedCard' | 'approvalCard' | 'bankAccount';

/** Drives a vendor's test mode. */
export interface PaymentProcessorFixture {
  processor: PaymentProcessor;
  /** Adds `instrument` on the setup page, and returns the URL to which that page leads. */
  completeSetup(url: string, instrument: TestInstrument): Promise<string>;
  /** Approves a charge on its page, and returns the URL to which that page leads. */
  approveCharge(url: string): Promise<string>;
  /** Resolves once no payment is processing. */
  settlePayments(): unknown;
  /** Has the vendor forget its idempotency keys, as most do after a day. */
  forgetIdempotencyKeys(): unknown;
  /** Has the bank reverse the payment that `makePayment` makes. Returns that payment's reference. */
  reversePayment(kind: PaymentKind, makePayment: () => Promise<string>): Promise<string>;
  /** The event requests that the vendor has sent since the last call. */
  takeEventRequests(): { body: Buffer; headers: IncomingHttpHeaders }[];
  /** The money that moved for a booking, according to the vendor's own record. */
  listMovements(bookingId: string): Promise<{ kind: string; amountCents: number }[]>;
}

export const nonEmptyText = expect.stringMatching(/\S/);
export const returnUrl = 'https://semestay.example/return?path=/payouts';

export function createSuiteHelpers(fixture: PaymentProcessorFixture) {
  const { processor } = fixture;
  const buildHolder = (): Holder => ({ id: randomUUID(), type: 'guest', processorId: null });

  async function addInstrument(testInstrument: TestInstrument, knownHolder = buildHolder()) {
    const type: InstrumentType =
      testInstrument === 'bankAccount' ? 'payout_account' : 'payment_method';
    const { url, processorId } = await processor.startSetup({
      type,
      holder: knownHolder,
      returnUrl,
    });
    const destinationUrl = await fixture.completeSetup(url, testInstrument);
    const holder = { ...knownHolder, processorId };
    return { holder, destinationUrl, instrument: await processor.findInstrument(type, holder) };
  }

  async function buildCharge(card: TestInstrument = 'card'): Promise<ChargeRequest> {
    const { holder, instrument } = await addInstrument(card);
    return {
      idempotencyKey: randomUUID(),
      bookingId: randomUUID(),
      amountCents: 950_00,
      payer: holder,
      paymentMethodId: instrument.id,
      isPayerPresent: true,
      returnUrl,
    };
  }

  async function waitForResult(kind: PaymentKind, result: PaymentResult) {
    await fixture.settlePayments();
    return result.status === 'failed' ? result : processor.getPayment(kind, result.reference);
  }

  const makePayment = async (kind: PaymentKind, request) =>
    waitForResult(kind, await processor[kind](request));

  /** A transfer or refund moves part of an earlier charge. */
  async function buildRequest(kind: PaymentKind, knownCharge?: ChargeRequest) {
    const charge = knownCharge ?? (await buildCharge());
    if (kind === 'charge') return charge;
    const { reference: sourceReference } = await makePayment('charge', charge);
    const request = {
      idempotencyKey: randomUUID(),
      bookingId: charge.bookingId,
      amountCents: 183_87,
      sourceReference,
    };
    if (kind === 'refund') return request;
    const { instrument } = await addInstrument('bankAccount', { ...buildHolder(), type: 'user' });
    return { ...request, payoutAccountId: instrument.id };
  }

  async function listAmounts(kind: PaymentKind, { bookingId }) {
    await fixture.settlePayments();
    const movements = await fixture.listMovements(bookingId);
    return movements
      .filter((movement) => movement.kind === kind)
      .map(({ amountCents }) => amountCents);
  }

  async function takeEvents() {
    const requests = fixture.takeEventRequests();
    return (
      await Promise.all(requests.map(({ body, headers }) => processor.verifyEvents(body, headers)))
    ).flat();
  }

  return {
    buildHolder,
    addInstrument,
    buildCharge,
    buildRequest,
    makePayment,
    waitForResult,
    listAmounts,
    takeEvents,
  };
}
