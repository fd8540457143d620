import type { BookingSummary } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Button, Card, Divider, IconButton, KeyValueRow } from '@/components/ui';
import { BookingMainAction } from './BookingNextAction';
import { BookingStatusBadge } from './BookingStatusBadge';
import { Deadline } from './Deadline';
import { PairNotice } from './PairNotice';
import { getCounterpartName } from './party-names';
import { PersonRow } from './PersonRow';

export function ApplicantCard({ booking }: { booking: BookingSummary }): ReactElement {
  const { counterpart, compatibility, note } = booking;
  const name = getCounterpartName(booking);

  return (
    <Card role="group" aria-label={name}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PersonRow
            person={counterpart}
            description={`Compatibility ${compatibility ?? '—'}`}
            onPress={() => router.push(`/person/${counterpart.id}`)}
          />
        </View>
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${name}`}
          size="small"
          onPress={() => router.push(`/chat/${booking.threadId}`)}
        />
      </View>
      <UserBadges badges={counterpart.badges} />
      {note ? <AppText>“{note}”</AppText> : null}
      <PairNotice booking={booking} />
      <KeyValueRow label="Dates" value={formatDateRange(booking.startDate, booking.endDate)} />
      <KeyValueRow label="Total rent" value={formatMoney(booking.totalRentCents)} />
      <Divider />
      <BookingStatusBadge status={booking.status} />
      <Deadline booking={booking} />
      <BookingMainAction booking={booking} />
      <Button
        label="View booking"
        variant="ghost"
        size="small"
        className="-mb-2 -mt-1"
        onPress={() => router.push(`/booking/${booking.id}`)}
      />
    </Card>
  );
}
