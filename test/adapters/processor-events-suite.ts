import { describe, expect, test } from 'vitest';
import {
  createSuiteHelpers,
  nonEmptyText,
  type PaymentProcessorFixture,
} from './payment-processor-fixture';

/** The part of `describePaymentProcessor` that is about `verifyEvents`. */
export function describeProcessorEvents(name: string, fixture: PaymentProcessorFixture) {
  const { processor } = fixture;
  const { buildCharge, buildRequest, makePayment, takeEvents } = createSuiteHelpers(fixture);

  describe(`${name}: events`, () => {
    async function approveNewCharge() {
      const { reference, approvalUrl } = await processor.charge(await buildCharge('approvalCard'));
      await fixture.approveCharge(approvalUrl);
      return reference;
    }

    test("a payment's change names its reference", async () => {
      const reference = await approveNewCharge();
      expect(await takeEvents()).toContainEqual({
        id: nonEmptyText,
        type: 'payment_changed',
        reference,
      });
    });

    test.each(['charge', 'transfer', 'refund'] as const)(
      'a reversal names its %s and its amount',
      async (kind) => {
        const request = await buildRequest(kind);
        const reference = await fixture.reversePayment(
          kind,
          async () => (await makePayment(kind, request)).reference,
        );
        const reversal = {
          reference: nonEmptyText,
          amountCents: request.amountCents,
          reason: nonEmptyText,
        };
        expect(await takeEvents()).toContainEqual({
          id: nonEmptyText,
          type: 'payment_reversed',
          reference,
          reversal,
        });
      },
    );

    test('a repeated event has the same id', async () => {
      await approveNewCharge();
      const [{ body, headers }] = fixture.takeEventRequests();
      expect(await processor.verifyEvents(body, headers)).toEqual(
        await processor.verifyEvents(body, headers),
      );
    });

    test('an altered body is rejected', async () => {
      await approveNewCharge();
      const [{ body, headers }] = fixture.takeEventRequests();
      await expect(processor.verifyEvents(Buffer.from(`${body} `), headers)).rejects.toThrow();
    });

    test('an unsigned body is rejected', async () => {
      await approveNewCharge();
      const [{ body }] = fixture.takeEventRequests();
      await expect(processor.verifyEvents(body, {})).rejects.toThrow();
    });
  });
}
