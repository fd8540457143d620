import type { PaymentFailureReason } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { Router } from 'express';
import type { Queryable } from '../../../server/src/database/queryable';
import type { InstrumentType } from '../../../server/src/ports/payment-processor';
import { requireFound } from '../../../server/src/refusal-error';
import { findSetup, setInstrument, testInstruments } from '../processor/instrument-store';
import { findPaymentByKey } from '../processor/payment-store';
import { parseChoice, renderChoicePage } from './choice-page';

/** Ends an open payment and sends its event. It succeeds unless there is a `failureReason`. */
export type SettlePayment = (
  reference: string,
  failureReason?: PaymentFailureReason,
) => Promise<void>;

const setupTexts: Record<InstrumentType, { title: string; text: string }> = {
  payment_method: {
    title: 'Add a card or wallet',
    text: 'No real money moves. The card ending 3155 always needs approval, and the one ending 9995 is always declined.',
  },
  payout_account: { title: 'Add a payout account', text: 'No real money moves.' },
};

const approvalLabels = { approve: 'Approve', reject: 'Reject', leave: 'Decide later' };

function getSetupLabels(type: InstrumentType): Record<string, string> {
  return { ...testInstruments[type], leave: 'Go back' };
}

export function createProcessorPages(database: Queryable, settlePayment: SettlePayment): Router {
  const router = Router();
  router.get('/setup/:id', async (request, response) => {
    const { type } = requireFound(await findSetup(database, request.params.id));
    const labelsByChoice = getSetupLabels(type);
    response.send(
      renderChoicePage({ vendor: 'Test processor', ...setupTexts[type], labelsByChoice }),
    );
  });
  router.post('/setup/:id', async (request, response) => {
    const { holderId, type, returnUrl } = requireFound(
      await findSetup(database, request.params.id),
    );
    const choice = parseChoice(request, getSetupLabels(type));
    if (choice !== 'leave') await setInstrument(database, holderId, type, choice);
    response.redirect(303, returnUrl);
  });

  router.get('/approve/:key', async (request, response) => {
    const { amountCents } = requireFound(await findPaymentByKey(database, request.params.key));
    response.send(
      renderChoicePage({
        vendor: 'Test bank',
        title: `Pay ${formatMoney(amountCents)} to Semestay?`,
        text: 'A real bank asks for a code or its own app here.',
        labelsByChoice: approvalLabels,
      }),
    );
  });
  router.post('/approve/:key', async (request, response) => {
    const { reference, returnUrl } = requireFound(
      await findPaymentByKey(database, request.params.key),
    );
    const choice = parseChoice(request, approvalLabels);
    if (choice === 'approve') await settlePayment(reference);
    if (choice === 'reject') await settlePayment(reference, 'not_approved');
    response.redirect(303, returnUrl);
  });
  return router;
}
