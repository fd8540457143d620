import { Router } from 'express';
import type { Queryable } from '../../../server/src/database/queryable';
import { requireFound } from '../../../server/src/refusal-error';
import { setCheckOutcome } from '../local-identity-verifier';
import { parseChoice, renderChoicePage } from './choice-page';

const labelsByChoice = {
  verified: 'Pass the check',
  failed: 'Fail the check',
  pending: 'Finish later',
  expired: 'Let the check expire',
};

export function createVerifierPages(database: Queryable): Router {
  const router = Router();
  router.get('/identity/:checkId', (_request, response) => {
    response.send(
      renderChoicePage({
        vendor: 'Test verifier',
        title: 'Check your ID',
        text: 'A real verifier asks for a photo ID and a selfie here. This one takes no document.',
        labelsByChoice,
      }),
    );
  });
  router.post('/identity/:checkId', async (request, response) => {
    const outcome = parseChoice(request, labelsByChoice);
    const check = requireFound(await setCheckOutcome(database, request.params.checkId, outcome));
    response.redirect(303, check.returnUrl);
  });
  return router;
}
