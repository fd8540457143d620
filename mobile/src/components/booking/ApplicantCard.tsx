import type { BookingSummary } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney, type DateRange } from '@semestay/contract/core';
import { formatDateRanges } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { TermsComparison } from '@/components/proposal/TermsComparison';
import { AppText, Button, Card, DateBar, Divider, KeyValueRow } from '@/components/ui';
import { BookingMainAction } from './BookingNextAction';
import { BookingStatusBadge } from './BookingStatusBadge';
import { Deadline } from './Deadline';
import { PairNotice } from './PairNotice';
import { getCounterpartName } from './party-names';
import { PersonRow } from './PersonRow';

interface ApplicantCardProps {
  booking: BookingSummary;
  listedDates: DateRange;
  onActionStart: () => void;
}

export function ApplicantCard({
  booking,
  listedDates,
  onActionStart,
}: ApplicantCardProps): ReactElement {
  const { counterpart, compatibility, note, startDate, endDate, emptyDates } = booking;

  return (
    <Card role="group" aria-label={getCounterpartName(booking)}>
      <PersonRow
        person={counterpart}
        description={`Compatibility ${compatibility ?? '—'}`}
        hasBadgeIcons={false}
        onPress={() => router.push(`/person/${counterpart.id}`)}
      />
      <UserBadges badges={counterpart.badges} />
      {note ? <AppText>“{note}”</AppText> : null}
      <PairNotice booking={booking} />
      <KeyValueRow label="Dates" value={formatDateRange(startDate, endDate)} />
      {booking.state === 'requested' && (
        <DateBar
          scale={listedDates}
          segments={[{ from: startDate, to: endDate, tone: 'accent' }]}
        />
      )}
      {emptyDates.length > 0 && (
        <AppText variant="label" color="muted" className="font-regular">
          Would leave {formatDateRanges(emptyDates)} empty.
        </AppText>
      )}
      {booking.proposal ? (
        <TermsComparison booking={booking} terms={booking.proposal} />
      ) : (
        <KeyValueRow label="Total rent" value={formatMoney(booking.totalRentCents)} />
      )}
      <Divider />
      <BookingStatusBadge status={booking.status} />
      {!booking.mainAction && <AppText color="muted">{booking.status.sentence}</AppText>}
      <Deadline booking={booking} />
      <BookingMainAction booking={booking} onStart={onActionStart} />
      <View className="-mb-2 -mt-1 flex-row flex-wrap">
        <Button
          label="Message"
          variant="ghost"
          size="small"
          className="min-w-[45%] grow"
          onPress={() => router.push(`/chat/${booking.threadId}`)}
        />
        <Button
          label="View booking"
          variant="ghost"
          size="small"
          className="min-w-[45%] grow"
          onPress={() => router.push(`/booking/${booking.id}`)}
        />
      </View>
    </Card>
  );
}
