import type { AgreementDraft, Booking, SignatureInput } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { AgreementText, KeyTerms } from '@/components/agreement/AgreementText';
import { SignatureForm } from '@/components/agreement/SignatureForm';
import { useSignatureShortcut } from '@/components/agreement/useSignatureShortcut';
import { getCounterpartName } from '@/components/booking/party-names';
import { Button, Notice, ScrollBody } from '@/components/ui';

interface DraftSigningProps {
  booking: Booking;
  draft: AgreementDraft;
  onSign: (signature: SignatureInput) => Promise<unknown>;
  onEdit: () => void;
}

/** The proposer's last step: reading and signing the agreement that would replace the current one. */
export function DraftSigning({ booking, draft, onSign, onEdit }: DraftSigningProps): ReactElement {
  const { scrollRef, signatureAction } = useSignatureShortcut();
  return (
    <ScrollBody
      ref={scrollRef}
      footer={<Button label="Edit the proposal" variant="outline" size="small" onPress={onEdit} />}
    >
      <Notice
        title="New agreement"
        message={`Read it, then sign at the bottom. Your current agreement binds until ${getCounterpartName(booking)} has signed too.`}
      />
      <KeyTerms terms={draft.terms} />
      <Button {...signatureAction} variant="soft" size="small" />
      <AgreementText bodyText={draft.bodyText} />
      <SignatureForm
        agreement={draft}
        bookingState={booking.state}
        submitLabel="Sign and send"
        onSign={onSign}
      />
    </ScrollBody>
  );
}
