import {
  DISPUTE_WINDOW_HOURS,
  explainJoinedRent,
  isConsentMissing,
  listScheduledRent,
  parseAgreementText,
  summarizeRentSchedule,
} from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import type { PayerBooking, PayerView } from '../../workflows/bookings/payers/payer-view';
import { html, type Html } from '../pages/html';
import { renderFacts } from '../pages/parts';

const suffixesByStatus = { paid: ', paid', waived: ', waived', due: '' };

export function renderStay({ tenantName, booking }: PayerView): Html {
  const { listing, counterpart, startDate, endDate } = booking;
  return renderFacts({
    For: tenantName,
    Place: `${listing.title}, ${listing.city}`,
    Provider: `${getDisplayName(counterpart.name)}${counterpart.badges.idVerified ? ' (ID verified)' : ''}`,
    Dates: formatDateRange(startDate, endDate),
  });
}

export function renderConsentWarning({ booking }: PayerView): Html | false {
  const isAboutToPay = booking.state === 'accepted' || booking.state === 'signed';
  return (
    isAboutToPay &&
    isConsentMissing(booking.landlordConsent) &&
    html`<p class="notice caution">
      <strong>We have no landlord’s consent for these dates.</strong> Most leases need it in
      writing, and without it a landlord may end a sublease.
    </p>`
  );
}

export function renderEscrowPromise({ tenantName, booking }: PayerView): Html | false {
  const isReleased = booking.state === 'released' || booking.stayEndedAt !== null;
  return (
    !isReleased &&
    html`<p class="notice">
      <strong>You’re protected.</strong> Semestay holds the first payment in escrow until
      <bdi>${tenantName}</bdi> confirms moving in. They have ${DISPUTE_WINDOW_HOURS} hours from the
      start date to report a problem: ${DISPUTE_WINDOW_HOURS} hours of silence counts as
      confirmation. Any refund of what you pay, the deposit included, goes back to your card.
    </p>`
  );
}

export function renderSchedule(booking: PayerBooking): Html {
  const { depositCents, totalRentCents } = booking;
  const schedule = listScheduledRent(booking);
  const note = explainJoinedRent(booking);
  const rentRows = Object.entries(suffixesByStatus).flatMap(([status, suffix]) =>
    summarizeRentSchedule(schedule.filter((rent) => rent.status === status)).map(
      ({ label, amountCents, paymentCount }) => [
        label,
        `${paymentCount > 1 ? `${paymentCount} × ` : ''}${formatMoney(amountCents)}${suffix}`,
      ],
    ),
  );
  return html`<h2>Rent schedule</h2>
    ${renderFacts({
      ...Object.fromEntries(rentRows),
      'Total rent': formatMoney(totalRentCents),
      'Refundable deposit': formatMoney(depositCents),
    })}
    ${note && html`<p class="muted">${note}</p>`}`;
}

export function renderAgreement({ agreement, booking }: PayerView): Html {
  if (!agreement)
    return html`<p class="muted">
      The agreement appears here once ${booking.counterpart.name || 'the provider'} has sent it.
    </p>`;
  const sections = parseAgreementText(agreement.bodyText).map(
    ({ heading, text }) =>
      html`<h3>${heading}</h3>
        <p class="text">${text}</p>`,
  );
  return html`<h2>Rental agreement</h2>
    <details>
      <summary>
        ${agreement.locked ? 'Read the signed agreement' : 'Read the draft, not yet signed by both'}
      </summary>
      ${sections}
    </details>`;
}
