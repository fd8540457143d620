import { formatCalendarDate, formatDateRange, type CalendarDate } from '@semestay/contract/core';
import { genderRestrictionLabels, type Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingRow } from '@/components/listing/ListingRow';
import { AppText, Badge, Icon } from '@/components/ui';

interface StayPartRowProps {
  part: {
    listing: Pick<
      Listing,
      'title' | 'photos' | 'priceCents' | 'spotsTotal' | 'countryCode' | 'restrictedToGender'
    >;
    startDate: CalendarDate;
    endDate: CalendarDate;
  };
}

export function StayPartRow({
  part: { listing, startDate, endDate },
}: StayPartRowProps): ReactElement {
  return (
    <ListingRow
      title={listing.title}
      photoUrl={listing.photos[0]}
      pricing={listing}
      description={formatDateRange(startDate, endDate)}
    >
      {listing.restrictedToGender && (
        <Badge tone="note" label={genderRestrictionLabels[listing.restrictedToGender]} />
      )}
    </ListingRow>
  );
}

interface MovingDayRowProps {
  date: CalendarDate;
  distance?: string;
}

export function MovingDayRow({ date, distance }: MovingDayRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-tile bg-accent-wash px-3 py-2">
      <Icon name="arrow-down" size={16} color="accent" />
      <AppText variant="label" color="accent" className="shrink">
        Move on {formatCalendarDate(date, 'EEE, MMM d')}
        {distance !== undefined && ` · ${distance}`}
      </AppText>
    </View>
  );
}
