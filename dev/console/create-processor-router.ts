import { coreRefusals } from '@semestay/contract/core';
import { Router } from 'express';
import { z } from 'zod';
import { findCredentialsByContact } from '../../server/src/queries/credentials';
import { parseInput, RefusalError } from '../../server/src/refusal-error';
import { callKinds, outcomesByCallKind, planOutcome } from '../stand-ins/planned-outcomes';
import { setInstrument } from '../stand-ins/processor/instrument-store';
import { listOpenPayments, listProcessorRecords } from '../stand-ins/processor/payment-store';
import type { StandIns } from '../stand-ins/start-stand-ins';

const kindSchema = z.object({ kind: z.enum(callKinds) });
const settlementSchema = z.object({
  reference: z.string(),
  status: z.enum(['succeeded', 'failed']),
});
const removalSchema = z.object({
  contact: z.string().trim().toLowerCase(),
  type: z.enum(['payment_method', 'payout_account']),
});

export function createProcessorRouter({ database, settlePayment }: StandIns): Router {
  const router = Router();
  router.get('/', async (_request, response) => {
    response.json({ items: await listProcessorRecords(database) });
  });
  router.get('/open', async (_request, response) => {
    response.json({ items: await listOpenPayments(database) });
  });
  router.post('/fail-next', async (request, response) => {
    const { kind } = parseInput(kindSchema, request.body);
    await planOutcome(database, kind, 'failure');
    response.json({ kind });
  });
  router.post('/plan-next', async (request, response) => {
    const { kind } = parseInput(kindSchema, request.body);
    const { outcome } = parseInput(
      z.object({ outcome: z.enum(outcomesByCallKind[kind]) }),
      request.body,
    );
    await planOutcome(database, kind, outcome);
    response.json({ kind, outcome });
  });
  router.post('/settle', async (request, response) => {
    const { reference, status } = parseInput(settlementSchema, request.body);
    await settlePayment(reference, status === 'failed' ? 'declined' : undefined);
    response.json({ reference });
  });
  router.post('/remove', async (request, response) => {
    const { contact, type } = parseInput(removalSchema, request.body);
    const account = await findCredentialsByContact(database, contact);
    if (!account) {
      const message = `No account has the email or phone number "${contact}".`;
      throw new RefusalError(coreRefusals.notFound, { message });
    }
    await setInstrument(database, account.userId, type, null);
    response.json({ contact, type });
  });
  return router;
}
