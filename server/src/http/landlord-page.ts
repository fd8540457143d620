import type { LandlordAnswer, Sublease } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import type { RefusalError } from '../refusal-error';
import type { LandlordQuestion } from '../workflows/bookings/move-in/answer-landlord-request';
import { html, type Html } from './pages/html';
import type { Page } from './pages/layout';
import { buildMessagePage, renderFacts } from './pages/parts';

/** An answer that was not recorded. The form shows again with what was typed. */
export interface RefusedAnswer {
  typedName: string;
  error: RefusalError;
}

const answerTimeFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

const expiredLinkPage = buildMessagePage({
  title: 'This link no longer works',
  text: 'It has expired or was replaced, or the sublease was called off. If your consent is still needed, ask your tenant for a new link.',
  status: 404,
});

function renderSublease({ tenantName, address, startDate, endDate }: Sublease): Html {
  return renderFacts({
    Subtenant: tenantName,
    Address: address,
    Dates: formatDateRange(startDate, endDate),
  });
}

function buildAnsweredPage(answer: LandlordAnswer, providerName: string): Page {
  const title = `You ${answer.outcome} this sublease`;
  return {
    title,
    content: html`<h1>${title}</h1>
      <p class="muted">
        Thank you. We have told <bdi>${providerName}</bdi> and <bdi>${answer.tenantName}</bdi>.
        There is nothing more to do.
      </p>
      ${renderSublease(answer)}
      <p class="muted">
        Answered ${answer.typedName && html`by <bdi>${answer.typedName}</bdi>`} on
        ${answerTimeFormat.format(new Date(answer.answeredAt))} UTC. Print this page to keep a
        record.
      </p>`,
  };
}

/** An answer is final, so the disabled default button keeps the Enter key from approving. */
function renderForm({ request, digest }: LandlordQuestion, refused?: RefusedAnswer): Html {
  const nameError = refused?.error.refusal.fields?.typedName;
  return html`<form method="post">
    <input type="hidden" name="digest" value="${digest}" />
    <div class="field">
      <label for="name">Your full name</label>
      <input
        id="name"
        name="typedName"
        value="${refused?.typedName}"
        autocomplete="name"
        required
        aria-describedby="name-hint"
        aria-invalid="${String(nameError !== undefined)}"
      />
      <p id="name-hint">
        ${nameError ?? 'Typing it and approving gives your written consent, for these dates only.'}
      </p>
    </div>
    <button disabled hidden></button>
    <button class="button" name="outcome" value="approved">Approve</button>
    <button class="button outline" name="outcome" value="declined" formnovalidate>Decline</button>
    <p class="muted">
      Your answer is final. Both of them see it with the name that you type, the time and the
      address ${request.email}, and it is attached to their agreement.
    </p>
  </form>`;
}

export function buildLandlordPage(question?: LandlordQuestion, refused?: RefusedAnswer): Page {
  if (!question) return expiredLinkPage;
  const { request, providerName, sublease } = question;
  if (request.answer) return buildAnsweredPage(request.answer, providerName);

  const title = 'Do you consent to this sublease?';
  const changeNotice = html`<p class="notice caution" role="alert">
    The details changed after you opened this page. Check them, then answer again.
  </p>`;
  return {
    title,
    status: refused?.error.status,
    content: html`<h1>${title}</h1>
      <p class="muted">
        <bdi>${providerName}</bdi> named you as their landlord, and would like to sublet to this
        person.
      </p>
      ${refused?.error.status === 409 && changeNotice} ${renderSublease(sublease)}
      ${renderForm(question, refused)}`,
  };
}
