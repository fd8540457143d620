import type { Booking, ConsentStatus, VisibleLandlordAnswer } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { getCounterpartName } from '@/components/booking/party-names';
import { formatInstantInZone } from '@/lib/format-instant';
import type { Tone } from '@/theme/tones';

interface ConsentSummary {
  tone: Tone;
  title: string;
  /** Stands under the label "Landlord consent". */
  shortTitle: string;
  message: string;
}

const RISK = 'Most leases need it in writing, and without it a landlord may end a sublease.';

export function describeConsent(booking: Booking): ConsentSummary {
  const providerSays =
    booking.role === 'provider' ? 'You say' : `${getCounterpartName(booking)} says`;
  const summaries: Record<ConsentStatus, ConsentSummary> = {
    missing: {
      tone: 'caution',
      title: 'No landlord consent yet',
      shortTitle: 'Not given yet',
      message: RISK,
    },
    stated: {
      tone: 'caution',
      title: 'Landlord consent is not confirmed',
      shortTitle: 'Not confirmed',
      message: `${providerSays} that the landlord agreed, but the landlord has not answered here.`,
    },
    not_needed: {
      tone: 'neutral',
      title: 'Consent is said not to be needed',
      shortTitle: `${providerSays} none is needed`,
      message: `${providerSays} that this place needs no landlord’s consent.`,
    },
    approved: {
      tone: 'good',
      title: 'Landlord consent was given',
      shortTitle: 'Approved for these dates',
      message:
        'The answer is attached to the agreement’s PDF. Semestay has not checked who gave it.',
    },
    outdated: {
      tone: 'caution',
      title: 'The new dates need landlord consent',
      shortTitle: 'Needed for the new dates',
      message: 'The stay now includes days that the approval does not cover.',
    },
    declined: {
      tone: 'bad',
      title: 'Landlord consent was declined',
      shortTitle: 'Declined',
      message: RISK,
    },
  };
  return summaries[booking.landlordConsent.status];
}

export function describeAnswer(answer: VisibleLandlordAnswer, booking: Booking): string {
  const { typedName, outcome, email, startDate, endDate, answeredAt } = answer;
  const giver = booking.role === 'provider' ? 'you' : getCounterpartName(booking);
  const decision = `${typedName ? `“${typedName}”` : 'Someone'} ${outcome} ${formatDateRange(startDate, endDate)}.`;
  const time = formatInstantInZone(answeredAt, booking.timeZone);
  return `${decision} Answered ${time} from ${email}, an address that ${giver} gave.`;
}
