import {
  CONDITION_PHOTO_DAYS,
  type Booking,
  type ConditionPhase,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Card, Section } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';
import { PhotoThumbnails } from './PhotoThumbnails';
import { RoomPhotoUploader } from './RoomPhotoUploader';

const contentByPhase = {
  move_in: {
    title: 'Move-in',
    description: `Photos can be added for ${CONDITION_PHOTO_DAYS} days from move-in day.`,
  },
  move_out: {
    title: 'Move-out',
    description: `Photos can be added from ${CONDITION_PHOTO_DAYS} days before the last day until the deposit is settled.`,
  },
};

function groupUrlsByCaption(
  booking: Booking,
  phase: ConditionPhase,
): [caption: string, urls: string[]][] {
  const urlsByCaption = new Map<string, string[]>();
  for (const photo of booking.conditionPhotos) {
    if (photo.phase !== phase) continue;
    const author = photo.addedBy === booking.role ? 'you' : getCounterpartName(booking);
    const caption = `Added by ${author} on ${formatInstantInZone(photo.at, booking.timeZone)}`;
    urlsByCaption.set(caption, [...(urlsByCaption.get(caption) ?? []), photo.url]);
  }
  return [...urlsByCaption];
}

export function RoomPhotoSection({
  booking,
  phase,
}: {
  booking: Booking;
  phase: ConditionPhase;
}): ReactElement {
  const groups = groupUrlsByCaption(booking, phase);
  const canAddPhotos = booking.actions.includes(`add_${phase}_photos`);

  return (
    <Section {...contentByPhase[phase]}>
      {groups.map(([caption, urls]) => (
        <View key={caption} className="gap-2">
          <PhotoThumbnails urls={urls} />
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </View>
      ))}
      {canAddPhotos && <RoomPhotoUploader bookingId={booking.id} phase={phase} />}
      {!canAddPhotos && groups.length === 0 && (
        <Card variant="raised">
          <AppText color="muted" className="text-center">
            No photos
          </AppText>
        </Card>
      )}
    </Section>
  );
}
