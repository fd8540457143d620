import { formatMoney } from '@semestay/contract/core';
import escapeHtml from 'escape-html';
import {
  callKinds,
  outcomesByCallKind,
  type CallKind,
  type PlannedOutcome,
} from '../stand-ins/planned-outcomes';
import type { ProcessorRecord, StoredPayment } from '../stand-ins/processor/payment-store';
import { renderList } from './render-list';

export interface ProcessorState {
  payments: ProcessorRecord[];
  openPayments: StoredPayment[];
}

const labelsByOutcome: Record<PlannedOutcome, string> = {
  failure: 'fail',
  approval: 'need approval',
  processing: 'stay processing',
  reversal: 'be reversed',
};

function renderButton(label: string, command: string, body: object, successText: string): string {
  const json = escapeHtml(JSON.stringify(body));
  return `<button data-path="/processor/${command}" data-body="${json}" data-success="${successText}">${label}</button>`;
}

function renderPlanButtons(kind: CallKind): string {
  const buttons = outcomesByCallKind[kind].map((outcome) => {
    const label = labelsByOutcome[outcome];
    return renderButton(
      label,
      'plan-next',
      { kind, outcome },
      `The next ${kind} call will ${label}.`,
    );
  });
  return `<p class="hint">Make the next ${kind} call</p><div class="buttons">${buttons.join('')}</div>`;
}

function renderPaymentRow({ kind, bookingId, amountCents }: ProcessorRecord): string {
  return `<div class="row">
    <span><span class="badge">${kind}</span> <span class="hint">booking ${bookingId.slice(0, 8)}</span></span>
    <strong>${formatMoney(amountCents)}</strong>
  </div>`;
}

function renderOpenPayment(payment: StoredPayment): string {
  const { reference } = payment;
  return `<li>${renderPaymentRow(payment)}<div class="buttons">
    ${renderButton('Let it succeed', 'settle', { reference, status: 'succeeded' }, 'The payment succeeded.')}
    ${renderButton('Let it fail', 'settle', { reference, status: 'failed' }, 'The payment failed.')}
  </div></li>`;
}

export function renderPaymentSection({ payments, openPayments }: ProcessorState): string {
  const completedRows = payments
    .toReversed()
    .map((payment) => `<li>${renderPaymentRow(payment)}</li>`);
  return `<section>
    <h2>Payments</h2>
    <p class="hint">Every account starts with a test card and a test bank account. A charge fails when its cents end in 13.</p>
    ${callKinds.map(renderPlanButtons).join('')}
    <label class="hint" for="contact">For the account with this email or phone number</label>
    <input id="contact" autocomplete="off">
    <div class="buttons">
      ${renderButton('Remove card', 'remove', { type: 'payment_method' }, 'The card is removed.')}
      ${renderButton('Remove bank account', 'remove', { type: 'payout_account' }, 'The bank account is removed.')}
    </div>
    <div id="payments" data-refresh>
      ${renderList([...openPayments.map(renderOpenPayment), ...completedRows], 'No money has moved yet.')}
    </div>
  </section>`;
}
