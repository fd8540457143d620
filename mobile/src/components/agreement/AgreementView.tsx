import {
  getOtherRole,
  isClosedState,
  isUnpaidState,
  type Agreement,
  type Booking,
  type SignatureInput,
} from '@semestay/contract/bookings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BookingActionButtons } from '@/components/booking/BookingActionButtons';
import { returnToBooking } from '@/components/booking/BookingScreen';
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
import { ShareDraftButton } from './ShareDraftButton';
import { SignatureBlock } from './SignatureBlock';
import { SignatureForm } from './SignatureForm';
import { SigningSuccess } from './SigningSuccess';
import { useSignatureShortcut } from './useSignatureShortcut';

interface AgreementProps {
  agreement: Agreement;
  booking: Booking;
}

interface SigningProps extends AgreementProps {
  onSign: (signature: SignatureInput) => Promise<unknown>;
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

function Signatures({ agreement, booking, onSign }: SigningProps): ReactElement {
  const { role, actions, timeZone } = booking;
  return (
    <Section title="Signatures">
      <SignatureBlock signature={getSignature(agreement, getOtherRole(role))} timeZone={timeZone} />
      {actions.includes('sign') ? (
        // A reissued text gets an empty form.
        <SignatureForm
          key={agreement.bodySha256}
          agreement={agreement}
          bookingState={booking.state}
          submitLabel="Sign agreement"
          onSign={onSign}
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

function DocumentBody({ agreement, booking, onSign }: SigningProps): ReactElement {
  const { scrollRef, signatureAction } = useSignatureShortcut();
  return (
    <ScrollBody
      ref={scrollRef}
      onRefresh={refreshBookingQueries}
      footer={
        agreement.locked && <LockedAgreementActions agreement={agreement} booking={booking} />
      }
    >
      <SigningStatus agreement={agreement} booking={booking} />
      <KeyTerms terms={agreement.terms} />
      <ConsentWarning booking={booking} />
      {booking.actions.includes('sign') && (
        <Button {...signatureAction} variant="soft" size="small" />
      )}
      <AgreementText bodyText={agreement.bodyText} />
      {!agreement.locked && (
        <ShareDraftButton buildHtml={() => buildAgreementHtml(agreement, booking)} />
      )}
      <Signatures agreement={agreement} booking={booking} onSign={onSign} />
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
  );
}

function SuccessBody({
  agreement,
  booking,
  onRead,
}: AgreementProps & { onRead: () => void }): ReactElement {
  const footer =
    booking.mainAction === 'pay' ? (
      <LockedAgreementActions agreement={agreement} booking={booking} />
    ) : (
      <Button label="View booking" onPress={() => returnToBooking(booking.id)} />
    );
  return (
    <ScrollBody footer={footer} className="justify-center gap-2">
      <SigningSuccess booking={booking} />
      <Button label="Read the agreement" variant="ghost" size="small" onPress={onRead} />
    </ScrollBody>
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
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The booking decides, so that a signature whose answer was lost also ends in success.
  const hasJustSigned =
    hasSubmitted && isUnpaidState(booking.state) && !booking.actions.includes('sign');

  function submitSignature(signature: SignatureInput): Promise<unknown> {
    setHasSubmitted(true);
    return sendBookingCommand('POST /bookings/:id/agreement/sign', { id: booking.id }, signature);
  }

  return (
    <QueryState query={query} skeleton={<SkeletonPage />}>
      {(agreement) =>
        hasJustSigned ? (
          <SuccessBody
            agreement={agreement}
            booking={booking}
            onRead={() => setHasSubmitted(false)}
          />
        ) : (
          <DocumentBody agreement={agreement} booking={booking} onSign={submitSignature} />
        )
      }
    </QueryState>
  );
}
