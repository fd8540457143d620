import {
  bookingActionRules,
  describeProposal,
  type Booking,
  type Proposal,
  type ProposalAcceptance,
  type SignatureInput,
} from '@semestay/contract/bookings';
import { formatCalendarDate } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AgreementText } from '@/components/agreement/AgreementText';
import { ShareDraftButton } from '@/components/agreement/ShareDraftButton';
import { SignatureForm } from '@/components/agreement/SignatureForm';
import { useSignatureShortcut } from '@/components/agreement/useSignatureShortcut';
import {
  describeRemainingDatesChoice,
  type Confirmation,
} from '@/components/booking/booking-confirmations';
import { BookingConfirmSheet } from '@/components/booking/BookingConfirmSheet';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Button, ErrorNotice, Notice, ScrollBody, Section } from '@/components/ui';
import { acceptProposal, refreshBookingQueries, sendBookingCommand } from '@/lib/api/bookings';
import { buildProposedAgreementHtml } from '@/lib/documents/agreement-document';
import { EarlyEndNotice } from './EarlyEndNotice';
import { ProposalCard } from './ProposalCard';
import { RemainingRent } from './RemainingRent';

interface ProposalProps {
  booking: Booking;
  proposal: Proposal;
}

interface ProposalViewProps extends ProposalProps {
  onSign: (signature: SignatureInput) => Promise<unknown>;
}

async function confirmAcceptance(
  proposal: Proposal,
  acceptance: ProposalAcceptance,
): Promise<void> {
  await acceptProposal(proposal, acceptance);
  returnToBooking(proposal.bookingId);
}

function buildConfirmation({ booking, proposal }: ProposalProps): Confirmation {
  if (proposal.kind === 'early_end') {
    return {
      title: `End the stay on ${formatCalendarDate(proposal.endDate)}?`,
      message: 'Rent up to that day stays owed, and none is due for later days.',
      confirmLabel: 'Yes, end the stay',
      isDestructive: true,
      onConfirm: () => confirmAcceptance(proposal, {}),
    };
  }
  const { condition, option, isRequired } = describeRemainingDatesChoice(booking);
  const keepsDates =
    proposal.startDate === booking.startDate && proposal.endDate === booking.endDate;
  const effect =
    booking.state === 'requested'
      ? ' Accepting reserves the spot, and the agreement comes next.'
      : '';
  return {
    title: 'Accept the new terms?',
    message: `${condition}${describeProposal(proposal)}${effect}`,
    confirmLabel: 'Yes, accept',
    option: keepsDates ? option : undefined,
    onConfirm: (isOptionOn) =>
      confirmAcceptance(proposal, { letRemainingDates: isOptionOn || isRequired }),
  };
}

/** Declining or withdrawing, and proposing something else. */
function OtherAnswers({ booking, proposal }: ProposalProps): ReactElement {
  const isOwn = proposal.proposedBy === booking.role;
  const endpoint = isOwn
    ? 'POST /bookings/:id/proposals/:proposalId/withdraw'
    : 'POST /bookings/:id/proposals/:proposalId/decline';
  const dismissal = useMutation({
    mutationFn: () => sendBookingCommand(endpoint, { id: booking.id, proposalId: proposal.id }),
    onSuccess: () => returnToBooking(booking.id),
  });
  const dismissLabel = isOwn ? 'Withdraw' : 'Decline';

  return (
    <>
      <ErrorNotice error={dismissal.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={
            proposal.kind === 'early_end' ? bookingActionRules.dismiss_end.label : dismissLabel
          }
          variant="outline"
          size="small"
          className="grow"
          isLoading={dismissal.isPending}
          onPress={dismissal.mutate}
        />
        <Button
          label={isOwn ? 'Edit' : 'Counter-offer'}
          variant="outline"
          size="small"
          className="grow"
          onPress={() => router.replace(`/booking/${booking.id}/change`)}
        />
      </View>
    </>
  );
}

function describeNextStep({ booking, proposal }: ProposalProps): string {
  const name = getCounterpartName(booking);
  if (proposal.proposedBy === booking.role) return `Nothing changes unless ${name} agrees.`;
  return proposal.agreement
    ? `${name} has signed a new agreement on these terms. To accept, read it and sign at the bottom.`
    : `${name} proposes this. Nothing changes unless you agree.`;
}

export function ProposalView({ booking, proposal, onSign }: ProposalViewProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { scrollRef, signatureAction } = useSignatureShortcut();
  const { agreement, kind } = proposal;
  const canAccept = proposal.proposedBy !== booking.role;
  const teammate =
    booking.state === 'requested' && !booking.pair?.hasDroppedOut && booking.pair?.partner;

  const footer = (
    <>
      {canAccept && !agreement && (
        <Button
          label={
            kind === 'early_end' ? bookingActionRules.agree_to_end.label : 'Accept these terms'
          }
          onPress={() => setIsConfirming(true)}
        />
      )}
      <OtherAnswers booking={booking} proposal={proposal} />
    </>
  );

  return (
    <ScrollBody ref={scrollRef} footer={footer} onRefresh={refreshBookingQueries}>
      <AppText role="heading" variant="heading">
        {kind === 'early_end' ? 'End the stay early?' : 'New terms'}
      </AppText>
      <AppText color="muted">{describeNextStep({ booking, proposal })}</AppText>
      {teammate && (
        <Notice
          icon="people"
          message={`This also covers ${teammate.name}’s spot. Amounts are for one spot.`}
        />
      )}
      {kind === 'early_end' && <EarlyEndNotice booking={booking} endDate={proposal.endDate} />}
      <ProposalCard booking={booking} />
      {canAccept && agreement && <Button {...signatureAction} variant="soft" size="small" />}
      <RemainingRent booking={booking} terms={proposal} />
      {agreement && (
        <Section
          title="New agreement"
          description="The current one binds until you have both signed this."
        >
          <AgreementText bodyText={agreement.bodyText} />
          <ShareDraftButton buildHtml={() => buildProposedAgreementHtml(agreement)} />
          {canAccept && (
            <SignatureForm
              agreement={agreement}
              bookingState={booking.state}
              submitLabel="Sign and accept"
              onSign={onSign}
            />
          )}
        </Section>
      )}
      <BookingConfirmSheet
        confirmation={buildConfirmation({ booking, proposal })}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollBody>
  );
}
