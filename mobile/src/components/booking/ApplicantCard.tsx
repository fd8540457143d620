import type { BookingSummary } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Button, Card, Divider, KeyValueRow } from '@/components/ui';
import { BookingMainAction } from './BookingNextAction';
import { BookingStatusBadge } from './BookingStatusBadge';
import { Deadline } from './Deadline';
import { PairNotice } from './PairNotice';
import { getCounterpartName } from './party-names';
import { PersonRow } from './PersonRow';

export function ApplicantCard({ booking }: { booking: BookingSummary }): ReactElement {
  const { counterpart, compatibility, note } = booking;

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
      <KeyValueRow label="Dates" value={formatDateRange(booking.startDate, booking.endDate)} />
      <KeyValueRow label="Total rent" value={formatMoney(booking.totalRentCents)} />
      <Divider />
      <BookingStatusBadge status={booking.status} />
      <Deadline booking={booking} />
      <BookingMainAction booking={booking} />
      <View className="-mb-2 -mt-1 flex-row flex-wrap">
        <Button
          label="Message"
          variant="ghost"
          size="small"
          className="grow"
          onPress={() => router.push(`/chat/${booking.threadId}`)}
        />
        <Button
          label="View booking"
          variant="ghost"
          size="small"
          className="grow"
          onPress={() => router.push(`/booking/${booking.id}`)}
        />
      </View>
    </Card>
  );
}
