import {
  bookingEndpoints,
  getOtherRole,
  isClosedState,
  type Agreement,
  type Booking,
} from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingActionButtons } from '@/components/booking/BookingActionButtons';
import { Deadline } from '@/components/booking/Deadline';
import { SharePdfButton } from '@/components/booking/SharePdfButton';
import { useBookingActions } from '@/components/booking/useBookingActions';
import { ConsentWarning } from '@/components/move-in/LandlordConsent';
import { Button, Notice, QueryState, ScrollBody, Section, SkeletonPage } from '@/components/ui';
import { useAgreement } from '@/lib/api/agreements';
import { refreshBookingQueries, sendBookingCommand } from '@/lib/api/bookings';
import {
  AGREEMENT_TITLE,
  buildAgreementHtml,
  describeReplacement,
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
  if (agreement.replacedAt) {
    return (
      <Notice
        tone="neutral"
        icon="archive"
        title="No longer in force"
        message={describeReplacement(agreement.replacedAt, booking.timeZone)}
      />
    );
  }
  if (agreement.locked && !isClosedState(booking.state)) {
    return (
      <Notice
        tone="good"
        icon="lock-closed"
        title="Signed and locked"
        message="You have both signed. Nobody can edit this agreement."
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
        <SignatureForm
          key={agreement.bodySha256}
          agreement={agreement}
          submitLabel="Sign agreement"
          onSign={(signature) =>
            sendBookingCommand(bookingEndpoints.signAgreement, { id: booking.id }, signature)
          }
        />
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

export function AgreementView({
  booking,
  version,
}: {
  booking: Booking;
  version?: string;
}): ReactElement {
  const query = useAgreement(booking.id, version);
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
          {!agreement.locked && (
            <SharePdfButton
              label="Share draft as PDF"
              documentName={`${AGREEMENT_TITLE} draft`}
              buildHtml={() => buildAgreementHtml(agreement, booking)}
            />
          )}
          <Signatures agreement={agreement} booking={booking} />
          {agreement.version > 1 && (
            <Button
              label="Previous agreement"
              icon="archive-outline"
              variant="ghost"
              size="small"
              onPress={() =>
                router.push(`/booking/${booking.id}/agreement?version=${agreement.version - 1}`)
              }
            />
          )}
        </ScrollBody>
      )}
    </QueryState>
  );
}
