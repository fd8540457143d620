import type { Booking, VisibleLandlordAnswer } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { formatInstantInZone } from '../format-instant';
import type { DocumentSection } from './document-html';

const UNSIGNED_NOTE = 'Shown once both parties have signed';

function buildAnswerSection(answer: VisibleLandlordAnswer, timeZone: string): DocumentSection {
  const { outcome, typedName, answeredAt } = answer;
  return {
    heading: `Request for landlord consent: ${outcome}`,
    text: 'Answered through a link mailed to an address that the provider gave for the landlord. Semestay has not checked who reads that address.',
    rows: [
      ['Typed name', typedName || 'None given'],
      ['Link sent to', answer.email],
      ['Answered at', `${formatInstantInZone(answeredAt, timeZone)} (${answeredAt})`],
      ['Tenant', answer.tenantName ?? UNSIGNED_NOTE],
      ['Address', answer.address ?? UNSIGNED_NOTE],
      ['Dates', formatDateRange(answer.startDate, answer.endDate)],
    ],
  };
}

/** The landlord's answers, which follow the signatures of an agreement. */
export function buildConsentSections({ landlordConsent, timeZone }: Booking): DocumentSection[] {
  const sections = landlordConsent.answers.map((answer) => buildAnswerSection(answer, timeZone));
  if (landlordConsent.status !== 'outdated') return sections;
  const text = 'The stay now includes days that no approval above covers.';
  return [...sections, { heading: 'A new approval is needed', text }];
}
