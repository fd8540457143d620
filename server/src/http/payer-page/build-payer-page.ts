import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentView, PayerView } from '../../workflows/bookings/payers/payer-view';
import { html } from '../pages/html';
import type { Page } from '../pages/layout';
import { buildMessagePage } from '../pages/parts';
import { renderPayerNotices, renderPaymentForms, type RefusedForm } from './payment-forms';
import {
  renderAgreement,
  renderConsentWarning,
  renderEscrowPromise,
  renderSchedule,
  renderStay,
} from './stay-sections';

const styles = `
h2 { margin-top: 8px; }
h3 { margin-top: 16px; font-size: 1rem; }
summary { padding: 12px 0; color: var(--accent); font-weight: 700; cursor: pointer; }
.choice { display: flex; gap: 12px; min-height: 44px; }
.choice input { flex: none; width: 24px; height: 24px; accent-color: var(--accent); }`;

const endedLinkPage = buildMessagePage({
  title: 'This link no longer works',
  text:
    'It was turned off, or the booking has nothing left to pay. ' +
    'Nothing more is charged through it. ' +
    'We mail a receipt for each payment, and any refund still goes back to the card that paid.',
  status: 404,
});

function buildFinalPaymentPage(
  { finalPaymentCents }: FinalPaymentView,
  refused?: RefusedForm,
): Page {
  return buildMessagePage({
    title: 'Thank you',
    text:
      `Your payment of ${formatMoney(finalPaymentCents)} went through, and we have mailed you the receipt. ` +
      'This stay has nothing left to pay, so nothing more is charged to your card.',
    status: refused?.error.status,
  });
}

export function buildPayerPage(
  view: PayerView | FinalPaymentView | undefined,
  refused?: RefusedForm,
): Page {
  if (!view) return endedLinkPage;
  if ('finalPaymentCents' in view) return buildFinalPaymentPage(view, refused);
  const introduction = [renderStay(view), renderConsentWarning(view), renderEscrowPromise(view)];
  const forms = renderPaymentForms(view, refused);
  return {
    // A chat's link preview shows the title, so it names nobody.
    title: 'Pay for a stay',
    status: refused?.error.status,
    styles,
    content: html`<h1>Pay for <bdi>${view.tenantName}</bdi>’s stay</h1>
      ${refused && html`<p class="notice bad" role="alert">${refused.error.message}</p>`}
      ${[
        renderPayerNotices(view),
        // Someone who is back from the processor's page has yet to confirm, so that comes first.
        view.payer ? [forms, introduction] : [introduction, forms],
        renderSchedule(view.booking),
        renderAgreement(view),
      ]}`,
  };
}
