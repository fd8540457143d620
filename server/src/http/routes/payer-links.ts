import { payerLinkEndpoints as endpoints } from '@semestay/contract/bookings';
import type { Response } from 'express';
import { RefusalError } from '../../refusal-error';
import { createPayerLink, revokePayerLink } from '../../workflows/bookings/payers/payer-link';
import { findPayerView } from '../../workflows/bookings/payers/payer-view';
import { submitPayerForm } from '../../workflows/bookings/payers/submit-payer-form';
import { sendPage } from '../pages/layout';
import { buildMessagePage, renderLinkButton } from '../pages/parts';
import { buildPayerPage } from '../payer-page/build-payer-page';
import { defineRoute, type Route } from '../route';

/** Not a redirect: the content security policy stops a form from redirecting to another origin. */
function forwardToProcessor(response: Response, url: string): void {
  response.setHeader('Refresh', `0; url=${url}`);
  const text = 'You enter your card on our payment processor’s page.';
  sendPage(
    response,
    buildMessagePage({ title: 'One moment', text, action: renderLinkButton(url, 'Continue') }),
  );
}

export const payerLinkRoutes: Route[] = [
  defineRoute(endpoints.createPayerLink, (context, { userId, params }) =>
    createPayerLink(context, { userId, bookingId: params.id }),
  ),
  defineRoute(endpoints.revokePayerLink, (context, { userId, params }) =>
    revokePayerLink(context, { userId, bookingId: params.id }),
  ),
  defineRoute(endpoints.getPayerPage, async (context, { query, response }) => {
    sendPage(response, buildPayerPage(await findPayerView(context, query.token)));
  }),
  defineRoute(
    endpoints.submitPayerForm,
    async (context, { query: { token }, body: form, response }) => {
      try {
        const processorUrl = await submitPayerForm(context, token, form);
        if (processorUrl) forwardToProcessor(response, processorUrl);
        else response.redirect(303, `?${new URLSearchParams({ token })}`);
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        sendPage(response, buildPayerPage(await findPayerView(context, token), { form, error }));
      }
    },
  ),
];
