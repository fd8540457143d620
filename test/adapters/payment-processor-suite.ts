import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createSuiteHelpers,
  nonEmptyText,
  returnUrl,
  type PaymentProcessorFixture,
} from './payment-processor-fixture';
import { describeProcessorEvents } from './processor-events-suite';

const SIMULTANEOUS_CALL_COUNT = 5;

/** What the server relies on in any `PaymentProcessor`. */
export function describePaymentProcessor(name: string, fixture: PaymentProcessorFixture) {
  const { processor } = fixture;
  const {
    buildHolder,
    addInstrument,
    buildCharge,
    buildRequest,
    makePayment,
    waitForResult,
    listAmounts,
  } = createSuiteHelpers(fixture);

  describe(`${name}: setup`, () => {
    test('finds no payment method before the first setup', async () => {
      expect(await processor.findInstrument('payment_method', buildHolder())).toBeNull();
    });

    test.each(['card', 'bankAccount'] as const)(
      'finds an added %s, with a label',
      async (testInstrument) => {
        const { instrument } = await addInstrument(testInstrument, {
          ...buildHolder(),
          type: 'user',
        });
        expect(instrument).toEqual({ id: nonEmptyText, label: nonEmptyText });
      },
    );

    test('sends the holder to returnUrl', async () => {
      expect((await addInstrument('card')).destinationUrl).toContain(returnUrl);
    });

    test('finds the newest payment method', async () => {
      const first = await addInstrument('declinedCard');
      expect((await addInstrument('card', first.holder)).instrument.id).not.toBe(
        first.instrument.id,
      );
    });

    test('removes the payment methods, also a second time', async () => {
      const { holder } = await addInstrument('card');
      await processor.removePaymentMethods(holder);
      await processor.removePaymentMethods(holder);
      expect(await processor.findInstrument('payment_method', holder)).toBeNull();
    });

    test('keeps the payment method when a setup is abandoned', async () => {
      const { holder, instrument } = await addInstrument('card');
      const { processorId } = await processor.startSetup({
        type: 'payment_method',
        holder,
        returnUrl,
      });
      expect(await processor.findInstrument('payment_method', { ...holder, processorId })).toEqual(
        instrument,
      );
    });
  });

  describe.each(['charge', 'transfer', 'refund'] as const)(`${name}: %s`, (kind) => {
    test('succeeds with a reference', async () => {
      const result = await makePayment(kind, await buildRequest(kind));
      expect(result).toEqual({ status: 'succeeded', reference: nonEmptyText });
    });

    test('moves exactly amountCents', async () => {
      const request = await buildRequest(kind);
      await processor[kind](request);
      expect(await listAmounts(kind, request)).toEqual([request.amountCents]);
    });

    test('returns the same payment for a repeated idempotencyKey', async () => {
      const request = await buildRequest(kind);
      const firstResult = await makePayment(kind, request);
      expect(await processor[kind](request)).toEqual(firstResult);
    });

    test('returns the same payment after the processor has forgotten the idempotencyKey', async () => {
      const request = await buildRequest(kind);
      const firstResult = await makePayment(kind, request);
      await fixture.forgetIdempotencyKeys();
      expect(await processor[kind](request)).toEqual(firstResult);
      expect(await listAmounts(kind, request)).toHaveLength(1);
    });

    test('is found by an idempotencyKey that the processor has forgotten', async () => {
      const request = await buildRequest(kind);
      expect(await processor.findPayment(kind, request.idempotencyKey)).toBeNull();
      const result = await makePayment(kind, request);
      await fixture.forgetIdempotencyKeys();
      expect(await processor.findPayment(kind, request.idempotencyKey)).toEqual(result);
    });

    test('moves money once for simultaneous calls with one idempotencyKey', async () => {
      const request = await buildRequest(kind);
      await Promise.allSettled(
        Array.from({ length: SIMULTANEOUS_CALL_COUNT }, () => processor[kind](request)),
      );
      expect(await listAmounts(kind, request)).toHaveLength(1);
    });

    test('moves money again for a new idempotencyKey', async () => {
      const request = await buildRequest(kind);
      await processor[kind](request);
      await processor[kind]({ ...request, idempotencyKey: randomUUID() });
      expect(await listAmounts(kind, request)).toHaveLength(2);
    });
  });

  describe(`${name}: a charge`, () => {
    test.each([
      ['refund', 'transfer'],
      ['transfer', 'refund'],
    ] as const)(
      'that funded a full %s funds no %s, as after a restore',
      async (firstKind, kind) => {
        const request = { ...(await buildRequest('transfer')), amountCents: 950_00 };
        await makePayment(firstKind, request);
        expect(await processor[kind]({ ...request, idempotencyKey: randomUUID() })).toEqual({
          status: 'failed',
          failureReason: 'exceeds_charges',
        });
      },
    );

    test.each([{ amountCents: processor.minimumChargeCents }, { isPayerPresent: false }])(
      'succeeds with %o',
      async (fields) => {
        expect(await makePayment('charge', { ...(await buildCharge()), ...fields })).toMatchObject({
          status: 'succeeded',
        });
      },
    );

    test.each(['transfer', 'refund'] as const)('funds a %s of one cent', async (kind) => {
      const request = { ...(await buildRequest(kind)), amountCents: 1 };
      expect(await makePayment(kind, request)).toMatchObject({ status: 'succeeded' });
    });

    test('that is repeated on another card, as after a restore, returns the first payment', async () => {
      const request = await buildCharge();
      const firstResult = await makePayment('charge', request);
      const { instrument } = await addInstrument('approvalCard', request.payer);
      expect(await processor.charge({ ...request, paymentMethodId: instrument.id })).toEqual(
        firstResult,
      );
    });

    test('that is declined resolves as failed, and says why', async () => {
      const result = await makePayment('charge', await buildCharge('declinedCard'));
      expect(result).toEqual({ status: 'failed', failureReason: 'insufficient_funds' });
    });

    test('that is declined moves no money', async () => {
      const request = await buildCharge('declinedCard');
      await processor.charge(request);
      expect(await listAmounts('charge', request)).toEqual([]);
    });

    test('that was declined stays failed when it is repeated on a good card', async () => {
      const request = await buildCharge('declinedCard');
      const firstResult = await makePayment('charge', request);
      const { instrument } = await addInstrument('card', request.payer);
      await fixture.forgetIdempotencyKeys();
      expect(await processor.charge({ ...request, paymentMethodId: instrument.id })).toEqual(
        firstResult,
      );
    });

    test('is refundable after its card is removed', async () => {
      const charge = await buildCharge();
      const refund = await buildRequest('refund', charge);
      await processor.removePaymentMethods(charge.payer);
      expect(await makePayment('refund', refund)).toMatchObject({ status: 'succeeded' });
    });

    test("that was transferred is refundable after another payer's charge, as for a deposit", async () => {
      const transfer = await buildRequest('transfer');
      const { bookingId, sourceReference } = transfer;
      await makePayment('transfer', { ...transfer, amountCents: 950_00 });
      await makePayment('charge', { ...(await buildCharge()), bookingId, amountCents: 500_00 });
      const refund = {
        idempotencyKey: randomUUID(),
        bookingId,
        amountCents: 500_00,
        sourceReference,
      };
      expect(await makePayment('refund', refund)).toMatchObject({ status: 'succeeded' });
    });

    test('that has succeeded is not cancelled', async () => {
      const result = await makePayment('charge', await buildCharge());
      expect(await processor.cancelCharge(result.reference)).toEqual(result);
    });
  });

  describe(`${name}: a charge that needs approval`, () => {
    test.each([true, false])(
      'has an approvalUrl when isPayerPresent is %s',
      async (isPayerPresent) => {
        const { reference } = await processor.charge({
          ...(await buildCharge('approvalCard')),
          isPayerPresent,
        });
        expect(await processor.getPayment('charge', reference)).toEqual({
          status: 'needs_approval',
          reference,
          approvalUrl: nonEmptyText,
        });
      },
    );

    test('succeeds under the same reference once approved', async () => {
      const result = await processor.charge(await buildCharge('approvalCard'));
      await fixture.approveCharge(result.approvalUrl);
      expect(await waitForResult('charge', result)).toEqual({
        status: 'succeeded',
        reference: result.reference,
      });
    });

    test('sends the payer to returnUrl', async () => {
      const { approvalUrl } = await processor.charge(await buildCharge('approvalCard'));
      expect(await fixture.approveCharge(approvalUrl)).toContain(returnUrl);
    });

    test('fails when it is cancelled, also a second time', async () => {
      const { reference } = await processor.charge(await buildCharge('approvalCard'));
      await processor.cancelCharge(reference);
      expect(await processor.cancelCharge(reference)).toEqual({
        status: 'failed',
        failureReason: 'cancelled',
      });
    });

    test('moves no money when it is approved after its cancellation', async () => {
      const request = await buildCharge('approvalCard');
      const { reference, approvalUrl } = await processor.charge(request);
      await processor.cancelCharge(reference);
      await fixture.approveCharge(approvalUrl).catch(() => undefined);
      expect(await listAmounts('charge', request)).toEqual([]);
    });
  });

  describeProcessorEvents(name, fixture);
}
