import { getOtherRole, isClosedState, type Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DepositSection } from '@/components/deposit/DepositSection';
import { DisputeSection } from '@/components/dispute/DisputeSection';
import { ReversalNotice } from '@/components/payments/ReversalNotice';
import { ProposalCard } from '@/components/proposal/ProposalCard';
import { StayReviews } from '@/components/reviews/StayReviews';
import { SplitStayNotice } from '@/components/split-stay/SplitStayNotice';
import { AppText, Button, Card, Divider, Icon, ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';
import { maxTitleFontScale } from '@/theme/tokens';
import { listPlacedActions } from './action-placement';
import { BookingActionButtons } from './BookingActionButtons';
import { HistoryGroup, MoneyGroup, StayGroup } from './BookingDetailGroups';
import { BookingMenu } from './BookingMenu';
import { BookingPlaceRow } from './BookingPlaceRow';
import { BookingStatusBadge } from './BookingStatusBadge';
import { ClosedChatCard } from './ClosedChatCard';
import { Deadline } from './Deadline';
import { EscrowProgress } from './EscrowProgress';
import { PairNotice } from './PairNotice';
import { isApplicant } from './party-names';
import { PersonRow } from './PersonRow';
import { SimilarPlacesButton } from './SimilarPlacesButton';
import { useBookingActions } from './useBookingActions';

function StatusSummary({ booking }: { booking: Booking }): ReactElement {
  return (
    <View role="group" aria-label="Booking status" className="gap-4">
      <View aria-live="polite" collapsable={false} className="gap-2">
        <BookingStatusBadge status={booking.status} />
        <AppText variant="title" maxFontSizeMultiplier={maxTitleFontScale}>
          {booking.status.sentence}
        </AppText>
      </View>
      <EscrowProgress booking={booking} />
      <Deadline booking={booking} />
    </View>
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

function PlaceAndPerson({ booking }: { booking: Booking }): ReactElement {
  const { counterpart, address, note } = booking;
  return (
    <Card>
      <BookingPlaceRow
        booking={booking}
        onPress={() => router.push(`/listing/${booking.listingId}`)}
      />
      {address && (
        <View className="flex-row gap-2">
          <Icon name="location" size={18} color="accent" />
          <AppText selectable variant="label" className="flex-1 font-medium">
            {address}
          </AppText>
        </View>
      )}
      <Divider />
      <PersonRow
        person={counterpart}
        description={isApplicant(booking) ? 'Applicant' : `Your ${getOtherRole(booking.role)}`}
        onPress={() => router.push(`/person/${counterpart.id}`)}
      />
      {note ? <AppText color="muted">Note with the request: “{note}”</AppText> : null}
    </Card>
  );
}

export function BookingView({ booking }: { booking: Booking }): ReactElement {
  const { startAction, confirmSheet } = useBookingActions(booking);
  const isLive = !isClosedState(booking.state) && booking.stayEndedAt === null;

  return (
    <>
      <ScrollBody
        onRefresh={refreshBookingQueries}
        footer={
          listPlacedActions(booking.actions, 'button').length > 0 && (
            <BookingActionButtons booking={booking} size="regular" onAction={startAction} />
          )
        }
      >
        <StatusSummary booking={booking} />
        <Shortcuts booking={booking} />
        <ProposalCard booking={booking} />
        <SimilarPlacesButton booking={booking} />
        {isLive && booking.chatStatus !== 'open' && (
          <ClosedChatCard booking={booking} onAction={startAction} />
        )}
        <ReversalNotice booking={booking} />
        <PairNotice booking={booking} />
        <SplitStayNotice booking={booking} />
        <DisputeSection booking={booking} />
        <DepositSection booking={booking} />
        {booking.stayEndedAt && <StayReviews booking={booking} />}
        <PlaceAndPerson booking={booking} />
        <StayGroup booking={booking} />
        <MoneyGroup booking={booking} />
        <HistoryGroup booking={booking} />
        <BookingMenu booking={booking} onAction={startAction} />
      </ScrollBody>
      {confirmSheet}
    </>
  );
}
