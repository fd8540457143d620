import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { PaymentProcessor, PaymentRequest } from '../../server/src/ports/payment-processor';

interface PaymentProcessorFixture {
  processor: PaymentProcessor;
  /** A user who can be both charged and paid in the vendor's test mode. */
  userId: string;
  /** The fields that make the vendor decline a charge. */
  declinedCharge: Partial<PaymentRequest>;
  /** The money that moved for a booking, according to the vendor's own record. */
  listMovements(bookingId: string): Promise<{ kind: string; amountCents: number }[]>;
}

const SIMULTANEOUS_CALL_COUNT = 5;

/** What the server relies on in any `PaymentProcessor`. */
export function describePaymentProcessor(name: string, fixture: PaymentProcessorFixture) {
  const { processor, userId, declinedCharge, listMovements } = fixture;

  function buildRequest(overrides?: Partial<PaymentRequest>): PaymentRequest {
    return {
      idempotencyKey: randomUUID(),
      bookingId: randomUUID(),
      userId,
      amountCents: 183_87,
      ...overrides,
    };
  }

  describe.each(['charge', 'transfer', 'refund'] as const)(`${name}: %s`, (kind) => {
    /** The server transfers or refunds only money that it has charged for the same booking. */
    async function prepareRequest() {
      const { bookingId } = buildRequest();
      if (kind !== 'charge')
        await processor.charge(buildRequest({ bookingId, amountCents: 950_00 }));
      return buildRequest({ bookingId });
    }

    async function listAmounts({ bookingId }: PaymentRequest) {
      const movements = await listMovements(bookingId);
      return movements
        .filter((movement) => movement.kind === kind)
        .map((movement) => movement.amountCents);
    }

    test('succeeds with a reference', async () => {
      const result = await processor[kind](await prepareRequest());
      expect(result).toEqual({ status: 'succeeded', reference: expect.stringMatching(/\S/) });
    });

    test('moves exactly amountCents', async () => {
      const request = await prepareRequest();
      await processor[kind](request);
      expect(await listAmounts(request)).toEqual([request.amountCents]);
    });

    test('returns the first result for a repeated idempotencyKey', async () => {
      const request = await prepareRequest();
      const firstResult = await processor[kind](request);
      expect(await processor[kind](request)).toEqual(firstResult);
    });

    test('moves money once for simultaneous calls with one idempotencyKey', async () => {
      const request = await prepareRequest();
      await Promise.allSettled(
        Array.from({ length: SIMULTANEOUS_CALL_COUNT }, () => processor[kind](request)),
      );
      expect(await listAmounts(request)).toHaveLength(1);
    });

    test('moves money again for a new idempotencyKey', async () => {
      const request = await prepareRequest();
      await processor[kind](request);
      await processor[kind]({ ...request, idempotencyKey: randomUUID() });
      expect(await listAmounts(request)).toHaveLength(2);
    });
  });

  describe(`${name}: a declined charge`, () => {
    test('resolves as failed, with a failureReason', async () => {
      const result = await processor.charge(buildRequest(declinedCharge));
      expect(result).toEqual({ status: 'failed', failureReason: expect.stringMatching(/\S/) });
    });

    test('moves no money', async () => {
      const request = buildRequest(declinedCharge);
      await processor.charge(request);
      expect(await listMovements(request.bookingId)).toEqual([]);
    });
  });
}
