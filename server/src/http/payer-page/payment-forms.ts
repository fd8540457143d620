import {
  explainPaymentFailure,
  listLaterRent,
  sumAmounts,
  type AmountDue,
  type LatestCharge,
  type PayerForm,
} from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { RefusalError } from '../../refusal-error';
import type {
  PayerBooking,
  PayerState,
  PayerView,
} from '../../workflows/bookings/payers/payer-view';
import { formatDeadline } from '../../workflows/bookings/steps/record-event';
import { html, type Html } from '../pages/html';
import { renderFacts, renderLinkButton } from '../pages/parts';

/** A form that was not accepted. The page shows again with what was typed. */
export interface RefusedForm {
  form: PayerForm;
  error: RefusalError;
}

function renderIntentButton(intent: PayerForm['intent'], label: string, style = ''): Html {
  return html`<button class="button ${style}" name="intent" value="${intent}">${label}</button>`;
}

function renderField(
  name: 'name' | 'email',
  label: string,
  hint: string,
  refused?: RefusedForm,
): Html {
  const error = refused?.error.refusal.fields?.[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${name === 'email' ? 'email' : 'text'}"
      autocomplete="${name}"
      value="${refused?.form[name]}"
      required
      aria-describedby="${name}-hint"
      aria-invalid="${String(error !== undefined)}"
    />
    <p id="${name}-hint">${error ?? hint}</p>
  </div>`;
}

function renderChargeResult({
  status,
  amountCents,
  approvalUrl,
  failureReason,
}: LatestCharge): Html {
  const amount = formatMoney(amountCents);
  if (failureReason) {
    return html`<p class="notice bad">
      Your payment of ${amount} did not go through. ${explainPaymentFailure(failureReason)}
    </p>`;
  }
  if (approvalUrl) {
    return html`<p class="notice caution">
        Your bank needs you to approve the payment of ${amount}.
      </p>
      ${renderLinkButton(approvalUrl, 'Approve with your bank')}`;
  }
  return status === 'succeeded'
    ? html`<p class="notice">
        Thank you. Your payment of ${amount} went through, and we have mailed you the receipt.
      </p>`
    : html`<p class="notice caution">
        Your payment of ${amount} is in progress. We’ll mail you the result, so don’t pay again.
      </p>`;
}

function renderAmountDue(
  { state, deadline, timeZone }: PayerBooking,
  { dueDate, rentCents, joinedRentCents, depositCents, amountCents }: AmountDue,
): Html {
  const rentLabel = state === 'signed' ? 'First month' : `Rent due ${formatCalendarDate(dueDate)}`;
  const parts = {
    [rentLabel]: formatMoney(rentCents - joinedRentCents),
    ...(joinedRentCents > 0 && { 'Later rent, paid early': formatMoney(joinedRentCents) }),
    ...(state === 'signed' && { Deposit: formatMoney(depositCents) }),
  };
  return html`<h2>Due now</h2>
    ${renderFacts({ ...parts, Fees: formatMoney(0), 'Total in USD': formatMoney(amountCents) })}
    ${state === 'signed' && deadline && html`<p>${formatDeadline(deadline, timeZone)}</p>`}`;
}

function describeNothingDue({ state, pendingChargeCents, amountDue }: PayerBooking): string {
  if (pendingChargeCents > 0)
    return `A payment of ${formatMoney(pendingChargeCents)} is in progress, so nothing more is due now.`;
  if (amountDue) return 'Payments for this booking are paused.';
  return state === 'paid_escrow'
    ? 'The first payment is in escrow. Nothing is due right now.'
    : 'Nothing is due right now.';
}

/** The later rent that this visitor could agree to. It is zero when they already cover all of it. */
function getCoverableCents({ booking, rentCover, payer }: PayerView): number {
  const laterCents = sumAmounts(listLaterRent(booking, booking.today));
  const coveredCents = payer?.isCovering ? (rentCover?.remainingCents ?? 0) : 0;
  return laterCents > coveredCents ? laterCents : 0;
}

function renderCardForm(
  { methodLabel }: PayerState,
  amountDue: AmountDue | null,
  coverCents: number,
): Html {
  if (!methodLabel)
    return html`<form method="post">${renderIntentButton('add_card', 'Add a card')}</form>`;
  const terms = `each later rent to this card on its due date, up to ${formatMoney(coverCents)} in all. You can stop at any time.`;
  const payControls =
    amountDue &&
    html`<input type="hidden" name="dueDate" value="${amountDue.dueDate}" />
      <input type="hidden" name="amountCents" value="${amountDue.amountCents}" />
      ${
        coverCents > 0 &&
        html`<label class="choice"
          ><input type="checkbox" name="coverCents" value="${coverCents}" /> Also charge
          ${terms}</label
        >`
      }
      ${renderIntentButton('pay', `Pay ${formatMoney(amountDue.amountCents)}`)}`;
  const coverControls =
    coverCents > 0 &&
    html`<input type="hidden" name="coverCents" value="${coverCents}" />
      <p>We can charge ${terms}</p>
      ${renderIntentButton('cover_rent', 'Cover later rent')}`;
  return html`<form method="post">
    ${renderFacts({ 'Your card': methodLabel })} ${payControls ?? coverControls}
    ${renderIntentButton('add_card', 'Use another card', 'outline')}
  </form>`;
}

function renderDetailsForm(amountDue: AmountDue | null, refused?: RefusedForm): Html {
  return html`<form method="post">
    ${renderField('name', 'Your name', 'It appears on the receipts.', refused)}
    ${renderField('email', 'Your email', 'For your receipts. You need no account.', refused)}
    ${renderIntentButton('add_card', amountDue ? 'Continue to payment' : 'Add a card for later rent')}
    <p class="muted">
      You enter your card on our payment processor’s page. Nothing is charged until you confirm.
    </p>
  </form>`;
}

export function renderPayerNotices({ booking, rentCover, payer }: PayerView): Html {
  const stopForm =
    rentCover &&
    html`<form method="post">
      <p>
        Later rent is charged to
        ${payer?.isCovering ? 'your' : html`<bdi>${rentCover.payer.name}</bdi>’s`} card on each due
        date, up to ${formatMoney(rentCover.remainingCents)} more.
      </p>
      ${renderIntentButton('stop_cover', 'Stop covering rent', 'outline')}
    </form>`;
  const charge = payer?.latestCharge;
  // A failure stops mattering once that amount has been paid another way.
  const isOutdated = charge?.status === 'failed' && !booking.amountDue?.hasFailed;
  return html`${charge && !isOutdated && renderChargeResult(charge)}${stopForm}`;
}

export function renderPaymentForms(view: PayerView, refused?: RefusedForm): Html {
  const { booking, payer } = view;
  if (booking.state === 'requested' || booking.state === 'accepted') {
    return html`<p class="notice caution">
      You can pay here once both have signed the agreement.
    </p>`;
  }
  const amountDue = booking.actions.includes('pay') ? booking.amountDue : null;
  const coverCents = getCoverableCents(view);
  const summary = amountDue
    ? renderAmountDue(booking, amountDue)
    : html`<p>${describeNothingDue(booking)}</p>`;
  if (payer) return html`${summary}${renderCardForm(payer, amountDue, coverCents)}`;
  return html`${summary}${(amountDue !== null || coverCents > 0) && renderDetailsForm(amountDue, refused)}`;
}
