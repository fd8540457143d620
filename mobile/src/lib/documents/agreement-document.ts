import {
  bookingRoles,
  isClosedState,
  parseAgreementText,
  type Agreement,
  type AgreementDraft,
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

/** Why an agreement is not in force. */
interface Caveat {
  label: string;
  text: string;
}

const draftCaveat = {
  label: 'draft',
  text: 'This is a draft. It binds nobody until both parties have signed it in Semestay.',
};

function findCaveat(
  { replacedAt, locked }: Agreement,
  { state, status, timeZone }: Booking,
): Caveat | undefined {
  if (replacedAt) return { label: 'replaced', text: describeReplacement(replacedAt, timeZone) };
  if (!isClosedState(state)) return locked ? undefined : draftCaveat;
  return {
    label: 'cancelled',
    text: `This agreement is cancelled and no longer in force. ${status.sentence}`,
  };
}

/** `caveat` marks every page. It is also in the headings, because iOS may print a watermark only once. */
function buildMarkedHtml(
  { terms, bodyText }: AgreementDraft,
  caveat: Caveat | undefined,
  signatures: DocumentSection[] = [],
  attachments: DocumentSection[] = [],
): string {
  const markSection = (section: DocumentSection): DocumentSection =>
    caveat ? { ...section, heading: `${section.heading} (${caveat.label})` } : section;
  const sections = [
    markSection({ heading: AGREEMENT_TITLE, text: caveat?.text }),
    ...parseAgreementText(bodyText),
    ...signatures.map(markSection),
    ...attachments,
  ];
  return buildDocumentHtml(`Semestay agreement, ${terms.listingTitle}`, sections, caveat?.label);
}

export function buildAgreementHtml(agreement: Agreement, booking: Booking): string {
  return buildMarkedHtml(
    agreement,
    findCaveat(agreement, booking),
    bookingRoles.map((role) => buildSignatureSection(agreement, role, booking.timeZone)),
    buildConsentSections(booking),
  );
}

export function buildProposedAgreementHtml(draft: AgreementDraft): string {
  return buildMarkedHtml(draft, draftCaveat);
}
