import {
  isClosedState,
  parseAgreementText,
  type Agreement,
  type Booking,
  type BookingRole,
} from '@semestay/contract/bookings';
import { formatInstantInZone } from '../format-instant';
import { buildConsentSections } from './consent-sections';
import { buildDocumentHtml, type DocumentSection } from './document-html';

export const AGREEMENT_TITLE = 'Rental agreement';

export interface Signature {
  role: BookingRole;
  accountId: string;
  partyName: string;
  signedName: string | null;
  signedAt: string | null;
}

export function getSignature(agreement: Agreement, role: BookingRole): Signature {
  return {
    role,
    accountId: agreement[`${role}Id`],
    partyName: agreement.terms[`${role}Name`],
    signedName: agreement[`${role}SignedName`],
    signedAt: agreement[`${role}SignedAt`],
  };
}

function buildSignatureSection(
  agreement: Agreement,
  role: BookingRole,
  timeZone: string,
): DocumentSection {
  const { accountId, signedName, signedAt } = getSignature(agreement, role);
  const heading = `Electronic signature of the ${role}`;
  if (!signedName || !signedAt) return { heading, text: 'Not signed.' };
  return {
    heading,
    rows: [
      ['Typed name', signedName],
      ['Signed at', `${formatInstantInZone(signedAt, timeZone)} (${signedAt})`],
      ['Account', accountId],
      ['SHA-256 of the text', agreement.bodySha256],
    ],
  };
}

export function describeReplacement(replacedAt: string, timeZone: string): string {
  return `A new agreement replaced this one on ${formatInstantInZone(replacedAt, timeZone)}.`;
}

const draftSection = {
  heading: `${AGREEMENT_TITLE} (draft)`,
  text: 'This is a draft. It binds nobody until both parties have signed it in Semestay.',
};

function buildTitleSection(
  { replacedAt, locked }: Agreement,
  { state, status, timeZone }: Booking,
): DocumentSection {
  if (replacedAt)
    return {
      heading: `${AGREEMENT_TITLE} (replaced)`,
      text: describeReplacement(replacedAt, timeZone),
    };
  if (!isClosedState(state)) return locked ? { heading: AGREEMENT_TITLE } : draftSection;
  return {
    heading: `${AGREEMENT_TITLE} (cancelled)`,
    text: `This agreement is cancelled and no longer in force. ${status.sentence}`,
  };
}

export function buildAgreementHtml(agreement: Agreement, booking: Booking): string {
  const { timeZone } = booking;
  return buildDocumentHtml(`Semestay agreement, ${agreement.terms.listingTitle}`, [
    buildTitleSection(agreement, booking),
    ...parseAgreementText(agreement.bodyText),
    buildSignatureSection(agreement, 'tenant', timeZone),
    buildSignatureSection(agreement, 'provider', timeZone),
    ...buildConsentSections(booking),
  ]);
}
