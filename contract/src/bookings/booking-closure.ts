import { COUNTERPART, wordForRole, type PartyText } from './party-text';
import type { BookingRole } from './transitions';

/** Why a booking ended before its stay. A role or `support` is the actor who cancelled it. */
export const closureCauses = [
  'tenant',
  'provider',
  'support',
  'account_suspended',
  'taken_down',
  'declined',
  'not_answered',
  'offer_not_answered',
  'archived',
  'dates_moved',
  'filled',
  'reserved',
  'not_sent',
  'not_signed',
  'not_signed_by_tenant',
  'not_signed_by_provider',
  'not_paid',
] as const;
export type ClosureCause = (typeof closureCauses)[number];

interface Closure {
  state: 'declined' | 'cancelled';
  /** The event's title. */
  title: string;
  /** The status label, where it is not `title`. */
  label?: string;
  text: PartyText;
}

const cancellation = { state: 'cancelled', title: 'Booking cancelled' } as const;
const unavailability = { state: 'declined', title: 'No longer available' } as const;
const lapse = { state: 'cancelled', title: 'Booking lapsed' } as const;

function describeMissedStep(role: BookingRole, step: string): PartyText {
  return wordForRole(
    role,
    `You did not ${step} in time.`,
    `${COUNTERPART} did not ${step} in time.`,
  );
}

export const closures: Record<ClosureCause, Closure> = {
  tenant: {
    ...cancellation,
    text: { tenant: 'You cancelled.', provider: `${COUNTERPART} cancelled.` },
  },
  provider: {
    ...cancellation,
    text: { tenant: `${COUNTERPART} cancelled.`, provider: 'You cancelled.' },
  },
  support: { ...cancellation, text: 'Semestay support cancelled this booking.' },
  account_suspended: {
    ...cancellation,
    text: 'Semestay support suspended an account on this booking, so it cannot go ahead. Never send money outside the app.',
  },
  taken_down: {
    ...cancellation,
    text: {
      tenant: 'Semestay support took this listing down. Never send money outside the app.',
      provider: 'Semestay support took your listing down.',
    },
  },
  declined: {
    state: 'declined',
    title: 'Request declined',
    label: 'Not accepted',
    text: {
      tenant: `${COUNTERPART} did not accept your request.`,
      provider: `You declined ${COUNTERPART}’s request.`,
    },
  },
  not_answered: {
    state: 'declined',
    title: 'Request expired',
    text: describeMissedStep('provider', 'answer the request'),
  },
  offer_not_answered: {
    state: 'declined',
    title: 'Request expired',
    text: describeMissedStep('tenant', 'answer the counter-offer'),
  },
  archived: {
    ...unavailability,
    text: {
      tenant: `${COUNTERPART} is no longer offering this place.`,
      provider: `The listing was archived, so ${COUNTERPART}’s request is declined.`,
    },
  },
  dates_moved: {
    ...unavailability,
    text: {
      tenant: `${COUNTERPART} changed the dates of this place, and they no longer cover yours.`,
      provider: `Your new dates do not cover ${COUNTERPART}’s request, so it is declined.`,
    },
  },
  filled: {
    ...unavailability,
    text: {
      tenant: 'Others have booked this place, so it has no room on your dates.',
      provider: `The place is filled on ${COUNTERPART}’s dates, so the request is declined.`,
    },
  },
  reserved: {
    ...unavailability,
    text: 'The spots stayed reserved for others until this request expired.',
  },
  not_sent: {
    ...lapse,
    label: 'Agreement not sent',
    text: {
      tenant: `The agreement was not sent in time by ${COUNTERPART}.`,
      provider: `The agreement was not sent to ${COUNTERPART} in time.`,
    },
  },
  not_signed: { ...lapse, text: 'The agreement was not signed in time by either of you.' },
  not_signed_by_tenant: { ...lapse, text: describeMissedStep('tenant', 'sign the agreement') },
  not_signed_by_provider: { ...lapse, text: describeMissedStep('provider', 'sign the agreement') },
  not_paid: { ...lapse, text: describeMissedStep('tenant', 'make the first payment') },
};

/** Who ended the other half of a pair, and how. `providerName` starts a sentence. */
export function describePartnerClosure(
  cause: ClosureCause,
  { partnerName, providerName }: { partnerName: string; providerName: string },
): string {
  switch (cause) {
    case 'tenant':
      return `${partnerName} dropped out.`;
    case 'provider':
      return `${providerName} cancelled ${partnerName}’s booking.`;
    case 'support':
    case 'account_suspended':
    case 'taken_down':
      return `Semestay support cancelled ${partnerName}’s booking.`;
    case 'not_sent':
      return `${providerName} did not send ${partnerName}’s agreement in time.`;
    case 'not_signed':
      return `${providerName} and ${partnerName} did not sign their agreement in time.`;
    case 'not_signed_by_tenant':
      return `${partnerName} did not sign in time.`;
    case 'not_signed_by_provider':
      return `${providerName} did not sign ${partnerName}’s agreement in time.`;
    case 'not_paid':
      return `${partnerName} did not pay in time.`;
    default:
      return `${partnerName}’s request was not accepted.`;
  }
}
