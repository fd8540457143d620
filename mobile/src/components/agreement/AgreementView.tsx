import {
  getOtherRole,
  isClosedState,
  type Agreement,
  type Booking,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingActionButtons } from '@/components/booking/BookingActionButtons';
import { Deadline } from '@/components/booking/Deadline';
import { SharePdfButton } from '@/components/booking/SharePdfButton';
import { useBookingActions } from '@/components/booking/useBookingActions';
import { ConsentWarning } from '@/components/move-in/LandlordConsent';
import { Notice, QueryState, ScrollBody, Section, SkeletonPage } from '@/components/ui';
import { useAgreement } from '@/lib/api/agreements';
import { refreshBookingQueries } from '@/lib/api/bookings';
import {
  AGREEMENT_TITLE,
  buildAgreementHtml,
  getSignature,
} from '@/lib/documents/agreement-document';
import { AgreementText, KeyTerms } from './AgreementText';
import { SignatureBlock } from './SignatureBlock';
import { SignatureForm } from './SignatureForm';

interface AgreementProps {
  agreement: Agreement;
  booking: Booking;
}

function SigningStatus({ agreement, booking }: AgreementProps): ReactElement {
  if (agreement.locked && !isClosedState(booking.state)) {
    return (
      <Notice
        tone="good"
        icon="lock-closed"
        title="Signed and locked"
        message="You have both signed. Nobody can change this agreement."
      />
    );
  }
  const message = booking.actions.includes('sign')
    ? 'Read the terms, then sign at the bottom.'
    : booking.status.sentence;
  return <Notice title={booking.status.label} message={message} />;
}

function Signatures({ agreement, booking }: AgreementProps): ReactElement {
  const { role, actions, timeZone } = booking;
  return (
    <Section title="Signatures">
      <SignatureBlock signature={getSignature(agreement, getOtherRole(role))} timeZone={timeZone} />
      {actions.includes('sign') ? (
        // A reissued text gets an empty form.
        <SignatureForm key={agreement.bodySha256} agreement={agreement} />
      ) : (
        <SignatureBlock signature={getSignature(agreement, role)} timeZone={timeZone} />
      )}
      {!agreement.locked && <Deadline booking={booking} />}
    </Section>
  );
}

function LockedAgreementActions({ agreement, booking }: AgreementProps): ReactElement {
  const { startAction } = useBookingActions(booking);
  return (
    <>
      {booking.mainAction === 'pay' && (
        <BookingActionButtons booking={booking} size="regular" onAction={startAction} />
      )}
      <SharePdfButton
        documentName={AGREEMENT_TITLE}
        buildHtml={() => buildAgreementHtml(agreement, booking)}
      />
    </>
  );
}

export function AgreementView({ booking }: { booking: Booking }): ReactElement {
  const query = useAgreement(booking.id);
  return (
    <QueryState query={query} skeleton={<SkeletonPage />}>
      {(agreement) => (
        <ScrollBody
          onRefresh={refreshBookingQueries}
          footer={
            agreement.locked && <LockedAgreementActions agreement={agreement} booking={booking} />
          }
        >
          <SigningStatus agreement={agreement} booking={booking} />
          <KeyTerms terms={agreement.terms}>
            <ConsentWarning booking={booking} />
          </KeyTerms>
          <AgreementText bodyText={agreement.bodyText} />
          <Signatures agreement={agreement} booking={booking} />
        </ScrollBody>
      )}
    </QueryState>
  );
}
