import { isClosedState, type Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FailedDepositInstrument } from '@/components/payments/BookingInstruments';
import { ReversalNotice } from '@/components/payments/ReversalNotice';
import { ProposalCard } from '@/components/proposal/ProposalCard';
import { StayReviews } from '@/components/reviews/StayReviews';
import { SplitStayNotice } from '@/components/split-stay/SplitStayNotice';
import { AppText, Button, Card, ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';
import { maxTitleFontScale } from '@/theme/tokens';
import { tones } from '@/theme/tones';
import { listPlacedActions } from './action-placement';
import { BookingActionButtons } from './BookingActionButtons';
import { ManagementGroup, StayGroup } from './BookingDetailGroups';
import { BookingPlaceRow } from './BookingPlaceRow';
import { BookingStatusBadge } from './BookingStatusBadge';
import { ClosedChatNotice } from './ClosedChatNotice';
import { Deadline } from './Deadline';
import { EscrowProgress } from './EscrowProgress';
import { PairNotice } from './PairNotice';
import { SimilarPlacesButton } from './SimilarPlacesButton';
import { useBookingActions } from './useBookingActions';

function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const { status } = booking;
  return (
    <Card
      role="group"
      aria-label="Booking status"
      variant="raised"
      className={tones[status.tone].washClass}
    >
      <View aria-live="polite" collapsable={false} className="gap-1.5">
        <BookingStatusBadge status={status} className="px-0 py-0" />
        <AppText variant="title" maxFontSizeMultiplier={maxTitleFontScale}>
          {status.sentence}
        </AppText>
      </View>
      <EscrowProgress booking={booking} />
      <Deadline booking={booking} />
    </Card>
  );
}

const shortcutProps = { variant: 'soft', size: 'small', className: 'min-w-[45%] grow' } as const;

function Shortcuts({ booking }: { booking: Booking }): ReactElement | null {
  const { id, threadId, hasAgreement, chatStatus } = booking;
  if (!hasAgreement && chatStatus !== 'open') return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasAgreement && (
        <Button
          {...shortcutProps}
          label="Agreement"
          icon="document-text"
          onPress={() => router.push(`/booking/${id}/agreement`)}
        />
      )}
      {chatStatus === 'open' && (
        <Button
          {...shortcutProps}
          label="Message"
          icon="chatbubble"
          onPress={() => router.push(`/chat/${threadId}`)}
        />
      )}
    </View>
  );
}

export function BookingView({ booking }: { booking: Booking }): ReactElement {
  const { startAction, confirmSheet } = useBookingActions(booking);
  const isLive = !isClosedState(booking.state) && booking.stayEndedAt === null;

  return (
    <>
      <ScrollBody
        className="gap-3"
        onRefresh={refreshBookingQueries}
        footer={
          listPlacedActions(booking.actions, 'button').length > 0 && (
            <BookingActionButtons booking={booking} size="regular" onAction={startAction} />
          )
        }
      >
        <BookingPlaceRow
          booking={booking}
          address={booking.address}
          onPress={() => router.push(`/listing/${booking.listingId}`)}
        />
        <StatusCard booking={booking} />
        <SimilarPlacesButton booking={booking} />
        <Shortcuts booking={booking} />
        <ProposalCard booking={booking} />
        {isLive && booking.chatStatus !== 'open' && <ClosedChatNotice booking={booking} />}
        <ReversalNotice booking={booking} />
        <PairNotice booking={booking} />
        <SplitStayNotice booking={booking} />
        <FailedDepositInstrument booking={booking} />
        {booking.stayEndedAt && <StayReviews booking={booking} />}
        <StayGroup booking={booking} />
        <ManagementGroup booking={booking} onAction={startAction} />
      </ScrollBody>
      {confirmSheet}
    </>
  );
}
